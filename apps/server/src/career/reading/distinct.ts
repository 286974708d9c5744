import type { ReadRecord, Table } from './grid';
import { identityOf, squash } from './identity';

const agree = (a: string | null, b: string | null): boolean =>
  !a || !b || squash(a) === squash(b);

/**
 * The records of several listings (a page with its "next" pages, or a file).
 * Identical rows within a listing are real, such as two half posts; a row that
 * another listing shows too is the same row seen twice.
 */
export function distinctRecords(listings: readonly Table[][]): ReadRecord[] {
  const known = new Map<string, ReadRecord[]>();
  const distinct: ReadRecord[] = [];
  for (const listing of listings) {
    const tables = new Map(
      listing.map(({ records }) => [JSON.stringify(records), records])
    );
    const added: [string, ReadRecord][] = [];
    const claimed = new Set<ReadRecord>();
    for (const record of [...tables.values()].flat()) {
      const key = `${identityOf(record)}|${record.endDate}`;
      const twin = known
        .get(key)
        ?.find(
          other =>
            !claimed.has(other) &&
            agree(other.specialty, record.specialty) &&
            agree(other.sourceId, record.sourceId)
        );
      if (!twin) {
        added.push([key, { ...record }]);
        continue;
      }
      claimed.add(twin);
      twin.specialty ||= record.specialty;
      twin.locality ??= record.locality;
      twin.sourceId ??= record.sourceId;
    }
    for (const [key, record] of added) {
      if (!known.get(key)?.push(record)) known.set(key, [record]);
      distinct.push(record);
    }
  }
  return distinct;
}
