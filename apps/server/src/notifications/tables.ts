import type { NotificationKind } from '@trayecto/domain/notifications/schemas';
import { sql } from 'drizzle-orm';
import {
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
} from 'drizzle-orm/pg-core';
import { owner } from '../accounts/tables';
import { instant } from '../platform/database/columns';

/** Its row lock makes a teacher's numbers commit in order, so polls miss none. */
export const notificationCounters = pgTable('notification_counters', {
  uid: owner().primaryKey(),
  lastNumber: integer().notNull(),
});

export const notifications = pgTable(
  'notifications',
  {
    uid: owner(),
    number: integer().notNull(),
    kind: text().$type<NotificationKind>().notNull(),
    title: text().notNull(),
    targetId: text(),
    dedupeHash: text(),
    createdAt: instant().notNull(),
  },
  table => [
    primaryKey({ columns: [table.uid, table.number] }),
    uniqueIndex('notifications_once')
      .on(table.uid, table.dedupeHash)
      .where(sql`${table.dedupeHash} is not null`),
  ]
);
