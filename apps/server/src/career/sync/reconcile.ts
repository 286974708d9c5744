import type { SyncChange } from '@trayecto/domain/career/sync';
import type { Day } from '@trayecto/domain/common/day';
import { digest } from '../../platform/digest';
import type { ReadRecord } from '../reading/grid';
import { identityOf } from '../reading/identity';
import { pairUp } from '../reading/pairUp';
import { manualRow } from '../records/store';
import type { RecordRow } from '../tables';

export interface Change {
  kind: SyncChange['kind'];
  row: RecordRow;
}

const FACTS = [
  'type',
  'schoolName',
  'locality',
  'specialty',
  'startDate',
  'endDate',
] as const;

/** Rows that share a reference, such as two half posts, are `ref`, `ref~2`… */
const baseOf = (ref: string): string => ref.replace(/~\d+$/, '');

const referenceOf = (record: ReadRecord): string =>
  record.sourceId?.replaceAll('~', '-') ??
  digest(identityOf(record)).slice(0, 22);

/** The stored record with what the portal now says, keeping the teacher's own parts. */
function refreshed(stored: RecordRow, fresh: RecordRow): RecordRow {
  const isClosed = stored.adjustment === 'closed';
  const staysClosed =
    isClosed && !fresh.endDate && stored.endDate! >= fresh.startDate;
  return {
    ...fresh,
    id: stored.id,
    externalRef: stored.externalRef,
    note: stored.note,
    endDate: staysClosed ? stored.endDate : fresh.endDate,
    adjustment: isClosed && !staysClosed ? null : stored.adjustment,
  };
}

/** What must be written for the synced records to match the portal's. */
export function reconcile(
  uid: string,
  stored: readonly RecordRow[],
  portal: readonly ReadRecord[],
  today: Day
): Change[] {
  const rows = portal.map<RecordRow>(record => ({
    ...manualRow(uid, { ...record, note: null }),
    source: 'sync',
    externalRef: referenceOf(record),
  }));
  const reference = (row: RecordRow): string =>
    `${row.type}|${baseOf(row.externalRef!)}`;
  const pairs = pairUp(rows, stored, [
    row =>
      `${reference(row)}|${row.startDate}|${row.schoolName}|${row.specialty}|${row.endDate}`,
    // Ids that turn out to be positions, or that come and go, must not move a note.
    row => `${identityOf(row)}|${row.specialty}|${row.endDate}`,
    row => `${reference(row)}|${identityOf(row)}|${row.specialty}`,
    row => `${identityOf(row)}|${row.specialty}`,
    row => `${reference(row)}|${row.startDate}`,
    reference,
  ]);

  const taken = new Set(stored.map(row => row.externalRef));
  const copies = new Map<string, number>();
  function unusedReference(base: string): string {
    let copy = copies.get(base) ?? 1;
    const numbered = (): string => (copy === 1 ? base : `${base}~${copy}`);
    while (taken.has(numbered())) copy++;
    copies.set(base, copy + 1);
    return numbered();
  }

  const changes = rows.flatMap<Change>(fresh => {
    const before = pairs.get(fresh);
    if (!before)
      return {
        kind: 'added',
        row: { ...fresh, externalRef: unusedReference(fresh.externalRef!) },
      };
    const row = refreshed(before, fresh);
    if (
      FACTS.some(fact => row[fact] !== before[fact]) ||
      row.adjustment !== before.adjustment
    )
      return { kind: 'updated', row };
    return before.missingSince ? { kind: 'returned', row } : [];
  });
  const shown = new Set(pairs.values());
  for (const row of stored)
    if (!shown.has(row) && !row.missingSince)
      changes.push({ kind: 'missing', row: { ...row, missingSince: today } });
  return changes;
}
