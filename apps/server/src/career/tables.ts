import type { RecordType, ServiceRecord } from '@trayecto/domain/career/record';
import type {
  SyncChange,
  SyncErrorCode,
  SyncRun,
  SyncStage,
} from '@trayecto/domain/career/sync';
import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/pg-core';
import { owner } from '../accounts/tables';
import { day, id, instant } from '../platform/database/columns';

export const serviceRecords = pgTable(
  'service_records',
  {
    id: id(),
    uid: owner(),
    type: text().$type<RecordType>().notNull(),
    schoolName: text().notNull(),
    locality: text(),
    specialty: text().notNull(),
    startDate: day().notNull(),
    endDate: day(),
    source: text().$type<ServiceRecord['source']>().notNull(),
    externalRef: text(),
    note: text(),
    missingSince: day(),
    adjustment: text().$type<NonNullable<ServiceRecord['adjustment']>>(),
  },
  table => [
    index('service_records_by_start').on(table.uid, table.startDate, table.id),
    check(
      'service_records_in_order',
      sql`${table.endDate} >= ${table.startDate}`
    ),
  ]
);
export type RecordRow = typeof serviceRecords.$inferSelect;

export const syncRuns = pgTable(
  'sync_runs',
  {
    id: id(),
    uid: owner(),
    startedAt: instant().notNull(),
    finishedAt: instant(),
    /** Pushed forward by the process that runs it. Once past, that process is dead. */
    leaseUntil: instant().notNull(),
    status: text().$type<SyncRun['status']>().notNull(),
    stage: text().$type<SyncStage>().notNull(),
    added: integer().notNull().default(0),
    updated: integer().notNull().default(0),
    missing: integer().notNull().default(0),
    errorCode: text().$type<SyncErrorCode>(),
    changes: jsonb().$type<SyncChange[]>().notNull().default([]),
  },
  table => [
    index('sync_runs_by_start').on(table.uid, table.startedAt, table.id),
    uniqueIndex('sync_runs_one_at_a_time')
      .on(table.uid)
      .where(sql`${table.status} = 'running'`),
  ]
);
export type RunRow = typeof syncRuns.$inferSelect;
