import {
  END_BEFORE_START,
  endsBeforeStart,
  type AdjustmentInput,
  type RecordInput,
  type RecordPatch,
  type ServiceRecord,
} from '@trayecto/domain/career/record';
import { eq } from 'drizzle-orm';
import type { Db } from '../../platform/database/types';
import { conflict, found, invalid, type ApiError } from '../../platform/errors';
import { serviceRecords, type RecordRow } from '../tables';
import {
  manualRow,
  ownRecord,
  requireRoomFor,
  toRecord,
  withHistoryLock,
} from './store';

const readOnly = (): ApiError =>
  conflict(
    'READ_ONLY',
    'Este registro viene del portal: solo puedes cambiar su nota.'
  );

export async function findRecord(
  db: Db,
  uid: string,
  id: string
): Promise<ServiceRecord> {
  return toRecord(
    found(await db.select().from(serviceRecords).where(ownRecord(uid, id)))
  );
}

export async function addRecord(
  db: Db,
  uid: string,
  input: RecordInput
): Promise<ServiceRecord> {
  requireRoomFor(
    (await db.$count(serviceRecords, eq(serviceRecords.uid, uid))) + 1
  );
  const row = manualRow(uid, input);
  await db.insert(serviceRecords).values(row);
  return toRecord(row);
}

function changeRecord(
  db: Db,
  uid: string,
  id: string,
  changesTo: (record: ServiceRecord) => Partial<RecordRow>
): Promise<ServiceRecord> {
  return withHistoryLock(db, uid, async tx => {
    const record = await findRecord(tx, uid, id);
    const changes = changesTo(record);
    if (endsBeforeStart({ ...record, ...changes }))
      throw invalid('endDate', END_BEFORE_START);
    if (Object.keys(changes).length > 0)
      await tx.update(serviceRecords).set(changes).where(ownRecord(uid, id));
    return { ...record, ...changes };
  });
}

export function editRecord(
  db: Db,
  uid: string,
  id: string,
  patch: RecordPatch
): Promise<ServiceRecord> {
  return changeRecord(db, uid, id, record => {
    if (
      record.source === 'sync' &&
      Object.keys(patch).some(field => field !== 'note')
    )
      throw readOnly();
    const movesEnd =
      patch.endDate !== undefined && patch.endDate !== record.endDate;
    const voidsAdjustment =
      (patch.type ?? record.type) !== 'service_period' ||
      (movesEnd && record.adjustment === 'closed');
    return voidsAdjustment ? { ...patch, adjustment: null } : patch;
  });
}

/** The one way to correct a synced period. It can be undone, and syncs respect it. */
export function adjustRecord(
  db: Db,
  uid: string,
  id: string,
  input: AdjustmentInput
): Promise<ServiceRecord> {
  return changeRecord(db, uid, id, record => {
    if (record.type !== 'service_period')
      throw conflict(
        'NOT_A_PERIOD',
        'Solo los periodos de servicio cuentan en el total.'
      );
    const endDate = record.adjustment === 'closed' ? null : record.endDate;
    if (input.action === 'undo') return { endDate, adjustment: null };
    if (input.action === 'leave_out')
      return { endDate, adjustment: 'left_out' };
    if (endDate)
      throw conflict('NOT_OPEN', 'Este periodo ya tiene fecha de fin.');
    return { endDate: input.endDate, adjustment: 'closed' };
  });
}

export function deleteRecord(db: Db, uid: string, id: string): Promise<void> {
  return withHistoryLock(db, uid, async tx => {
    if ((await findRecord(tx, uid, id)).source === 'sync') throw readOnly();
    await tx.delete(serviceRecords).where(ownRecord(uid, id));
  });
}
