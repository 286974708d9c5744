import { isDay } from '@trayecto/domain/common/day';
import type { Page } from '@trayecto/domain/common/schemas';
import { z } from '@trayecto/domain/common/zod';
import { invalid } from './errors';

/** An ISO instant in a cursor, within the years that PostgreSQL takes. */
export const instantKey = z.iso
  .datetime()
  .refine(text => isDay(text.slice(0, 10)));

export interface Cursor<Key> {
  /** The sort key after which a page starts; null for the first page. */
  read(cursor: string | undefined): Key | null;
  /** Takes `limit + 1` rows: the extra one only shows that more follow. */
  page<Row>(rows: Row[], limit: number, keyOf: (row: Row) => Key): Page<Row>;
}

/** Keyset paging. `keySchema` must admit only values that the query can take. */
export function cursorOf<Key>(keySchema: z.ZodType<Key>): Cursor<Key> {
  return {
    read(cursor) {
      if (!cursor) return null;
      try {
        const json = Buffer.from(cursor, 'base64url').toString();
        return keySchema.parse(JSON.parse(json));
      } catch {
        throw invalid('cursor', 'La página pedida no es válida.');
      }
    },
    page(rows, limit, keyOf) {
      const items = rows.slice(0, limit);
      const last = rows.length > limit ? items.at(-1) : undefined;
      return {
        items,
        nextCursor: last
          ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url')
          : null,
      };
    },
  };
}
