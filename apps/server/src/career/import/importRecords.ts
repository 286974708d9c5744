import type {
  ImportedRecord,
  ImportQuery,
  ImportResult,
} from '@trayecto/domain/career/import';
import type { Db } from '../../platform/database/types';
import { invalid } from '../../platform/errors';
import { distinctRecords } from '../reading/distinct';
import type { ReadRecord, Table } from '../reading/grid';
import {
  identityByName,
  identityOf,
  mayBeSame,
  type Facts,
} from '../reading/identity';
import { pairUp } from '../reading/pairUp';
import {
  loadHistory,
  manualRow,
  requireRoomFor,
  saveRows,
  withHistoryLock,
} from '../records/store';
import type { RecordRow } from '../tables';

const SAME_RECORD: ((record: Facts) => string)[] = [
  record => `${identityOf(record)}|${record.specialty}|${record.endDate}`,
  record => `${identityOf(record)}|${record.endDate}`,
  record => `${identityByName(record)}|${record.endDate}`,
  record => `${identityOf(record)}|${record.specialty}`,
  identityOf,
  identityByName,
];

/** The row to write for a file's record, given the one already present. */
function decide(
  uid: string,
  record: ReadRecord,
  present: RecordRow | undefined
): { outcome: ImportedRecord['outcome']; row?: RecordRow } {
  const { endDate, leftOut, type } = record;
  // An older file, in which the period was still open, never reopens it.
  if (present && (!endDate || endDate === present.endDate))
    return { outcome: 'skipped' };
  if (present?.source === 'manual') {
    const adjustment =
      present.adjustment === 'closed' ? null : present.adjustment;
    return { outcome: 'updated', row: { ...present, endDate, adjustment } };
  }
  if (present?.endDate && endDate! < present.endDate)
    return { outcome: 'skipped' };
  // A synced record cannot change, so an end that it lacks is kept beside it.
  const adjustment = leftOut && type === 'service_period' ? 'left_out' : null;
  return { outcome: 'added', row: { ...manualRow(uid, record), adjustment } };
}

export async function importRecords(
  db: Db,
  uid: string,
  tables: Table[],
  { dryRun, types: chosen }: ImportQuery
): Promise<ImportResult> {
  const read = distinctRecords([tables]);
  const readTypes = [...new Set(read.map(record => record.type))];
  if (chosen && chosen.length !== readTypes.length)
    throw invalid('types', 'Elige un tipo para cada tabla del archivo.');
  const types = chosen ?? readTypes;
  const rows = read.map(record => {
    const table = readTypes.indexOf(record.type);
    return { ...record, table, type: types[table]! };
  });

  return withHistoryLock(db, uid, async tx => {
    const history = await loadHistory(tx, uid);
    const pairs = pairUp(rows, history, SAME_RECORD, mayBeSame);
    const records = rows.map(row => ({
      ...row,
      ...decide(uid, row, pairs.get(row)),
    }));
    const count = (outcome: ImportedRecord['outcome']): number =>
      records.filter(record => record.outcome === outcome).length;
    requireRoomFor(history.length + count('added'));
    if (!dryRun)
      await saveRows(
        tx,
        records.flatMap(({ row }) => row ?? [])
      );
    return {
      records,
      added: count('added'),
      updated: count('updated'),
      skipped: count('skipped'),
      tables: types.map((type, table) => ({
        type,
        count: rows.filter(row => row.table === table).length,
      })),
    };
  });
}
