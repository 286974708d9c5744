import type {
  ReportStatus,
  TargetType,
} from '@trayecto/domain/moderation/report';
import { sql } from 'drizzle-orm';
import {
  index,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { accounts, owner } from '../accounts/tables';
import { id, instant } from '../platform/database/columns';

export const blocks = pgTable(
  'blocks',
  { uid: owner(), blockedUid: owner(), createdAt: instant().notNull() },
  table => [
    primaryKey({ columns: [table.uid, table.blockedUid] }),
    index('blocks_by_blocked').on(table.blockedUid, table.uid),
  ]
);

/** A report goes with its author's account, and outlives its reporter's. */
export const reports = pgTable(
  'reports',
  {
    id: id(),
    reporterUid: uuid().references(() => accounts.uid, {
      onDelete: 'set null',
    }),
    authorUid: owner(),
    targetType: text().$type<TargetType>().notNull(),
    targetId: uuid().notNull(),
    snapshot: text().notNull(),
    reason: text(),
    status: text().$type<ReportStatus>().notNull().default('open'),
    createdAt: instant().notNull(),
  },
  table => [
    index('reports_by_reporter').on(table.reporterUid),
    index('reports_by_author').on(table.authorUid),
    index('reports_by_age').on(table.createdAt, table.id),
    index('reports_by_status').on(table.status, table.createdAt, table.id),
    uniqueIndex('reports_one_open')
      .on(table.targetId, table.reporterUid)
      .where(sql`${table.status} = 'open'`),
  ]
);
