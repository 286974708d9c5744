import type { ServiceRecord } from '@trayecto/domain/career/record';
import { fold } from '@trayecto/domain/common/text';

export type Facts = Pick<
  ServiceRecord,
  'type' | 'schoolName' | 'locality' | 'specialty' | 'startDate' | 'endDate'
>;

/** Survives changes of case, accents, dots and line wrapping. */
export const squash = (text: string): string =>
  fold(text).replace(/[^\p{L}\p{N}]/gu, '');

/** What does not change about a record: never its end, nor its position. */
export function identityOf({ type, startDate, schoolName }: Facts): string {
  const school = /\b\d{8}\b/.exec(schoolName)?.[0] ?? squash(schoolName);
  return `${type}|${startDate}|${school}`;
}

/**
 * Pairs rows with stored records, one to one. Each key is tried on what the
 * keys before it left over, so the strictest comes first; null pairs nothing.
 */
export function pairUp<Row, Stored>(
  rows: readonly Row[],
  stored: readonly Stored[],
  keys: ((item: Row | Stored) => string | null)[]
): Map<Row, Stored> {
  const pairs = new Map<Row, Stored>();
  const free = new Set(stored);
  for (const keyOf of keys) {
    if (free.size === 0 || pairs.size === rows.length) break;
    const byKey = new Map<string | null, Stored[]>();
    for (const item of free) {
      const key = keyOf(item);
      if (key !== null && !byKey.get(key)?.push(item)) byKey.set(key, [item]);
    }
    for (const row of rows) {
      const match = pairs.has(row) ? undefined : byKey.get(keyOf(row))?.pop();
      if (!match) continue;
      pairs.set(row, match);
      free.delete(match);
    }
  }
  return pairs;
}
