import { randomUUID } from 'node:crypto';
import {
  MAX_RECORDS_PER_TEACHER,
  type RecordInput,
  type ServiceRecord,
} from '@trayecto/domain/career/record';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import { holdAccounts } from '../../accounts/locks';
import { lockName } from '../../platform/database/locks';
import { prepared } from '../../platform/database/prepared';
import type { Db } from '../../platform/database/types';
import { offeredValues } from '../../platform/database/upsert';
import { conflict } from '../../platform/errors';
import { spanishDay } from '../../platform/writtenDates';
import { serviceRecords, type RecordRow } from '../tables';

export const NEWEST_FIRST = [
  desc(serviceRecords.startDate),
  desc(serviceRecords.id),
];

export const ownRecord = (uid: string, id: string): SQL | undefined =>
  and(eq(serviceRecords.uid, uid), eq(serviceRecords.id, id));

export function toRecord(row: RecordRow): ServiceRecord {
  return {
    ...row,
    missingNote:
      row.missingSince &&
      `El portal ya no muestra este registro desde el ${spanishDay(row.missingSince)}.`,
  };
}

const historyQuery = prepared(db =>
  db
    .select()
    .from(serviceRecords)
    .where(eq(serviceRecords.uid, sql.placeholder('uid')))
    .orderBy(...NEWEST_FIRST)
    .prepare('career_history')
);

export async function loadHistory(
  db: Db,
  uid: string
): Promise<ServiceRecord[]> {
  return (await historyQuery(db).execute({ uid })).map(toRecord);
}

/** A transaction in which nothing else writes this teacher's records. */
export function withHistoryLock<Result>(
  db: Db,
  uid: string,
  work: (tx: Db) => Promise<Result>
): Promise<Result> {
  return db.transaction(async tx => {
    await holdAccounts(tx, [uid]);
    await lockName(tx, `career ${uid}`);
    return work(tx);
  });
}

export function requireRoomFor(count: number): void {
  if (count > MAX_RECORDS_PER_TEACHER)
    throw conflict(
      'HISTORY_FULL',
      'Tu historial ha llegado al máximo de registros. Borra alguno para añadir más.'
    );
}

export function manualRow(uid: string, input: RecordInput): RecordRow {
  return {
    id: randomUUID(),
    uid,
    type: input.type,
    schoolName: input.schoolName,
    locality: input.locality ?? null,
    specialty: input.specialty,
    startDate: input.startDate,
    endDate: input.endDate ?? null,
    source: 'manual',
    externalRef: null,
    note: input.note ?? null,
    missingSince: null,
    adjustment: null,
  };
}

/** Inserts or updates any number of rows with one statement and one parameter. */
export async function saveRows(tx: Db, rows: RecordRow[]): Promise<void> {
  if (rows.length === 0) return;
  await tx
    .insert(serviceRecords)
    .select(
      sql`select * from json_to_recordset(${JSON.stringify(rows)}::text::json) as given(
        id uuid, uid uuid, type text, "schoolName" text, locality text,
        specialty text, "startDate" date, "endDate" date, source text,
        "externalRef" text, note text, "missingSince" date, adjustment text)`
    )
    .onConflictDoUpdate({
      target: serviceRecords.id,
      set: offeredValues(serviceRecords, ['id', 'uid', 'source', 'note']),
    });
}
