import type { ReadRecord, Table } from './grid';
import { identityByName, identityOf, mayBeSame } from './identity';
import { pairUp } from './pairUp';

/**
 * The records of several listings (a page with its "next" pages, or a file).
 * Identical rows within a listing are real, such as two half posts; a row that
 * another listing shows too is the same row seen twice.
 */
export function distinctRecords(listings: readonly Table[][]): ReadRecord[] {
  const distinct: ReadRecord[] = [];
  for (const listing of listings) {
    const tables = new Map(
      listing.map(({ records }) => [JSON.stringify(records), records])
    );
    const records = [...tables.values()].flat();
    const twins = pairUp(
      records,
      distinct,
      [
        record =>
          `${identityOf(record)}|${record.endDate}|${record.specialty}|${record.sourceId}`,
        record => `${identityOf(record)}|${record.endDate}`,
        record => `${identityByName(record)}|${record.endDate}`,
      ],
      (a, b) =>
        mayBeSame(a, b) &&
        (!a.sourceId || !b.sourceId || a.sourceId === b.sourceId)
    );
    for (const record of records) {
      const twin = twins.get(record);
      if (!twin) distinct.push({ ...record });
      else {
        twin.specialty ||= record.specialty;
        twin.locality ??= record.locality;
        twin.sourceId ??= record.sourceId;
      }
    }
  }
  return distinct;
}
