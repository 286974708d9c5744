import type { Page } from '@trayecto/domain/common/schemas';
import { z } from '@trayecto/domain/common/zod';
import type {
  Notification,
  NotificationQuery,
} from '@trayecto/domain/notifications/schemas';
import { and, asc, desc, eq, gt, lt, sql } from 'drizzle-orm';
import { DAY_MS } from '../platform/clock';
import { cursorOf } from '../platform/cursor';
import { prepared } from '../platform/database/prepared';
import type { Db } from '../platform/database/types';
import type { Job } from '../platform/jobs';
import { notifications } from './tables';

const KEPT_DAYS = 90;
const PAST_THE_NEWEST = 2 ** 31 - 1;

const cursor = cursorOf(z.int32());

const { uid, number, kind, title, targetId, createdAt } = notifications;
const FIELDS = { number, kind, title, targetId, createdAt };
const isTheirs = eq(uid, sql.placeholder('uid'));

const olderThan = prepared(db =>
  db
    .select(FIELDS)
    .from(notifications)
    .where(and(isTheirs, lt(number, sql.placeholder('from'))))
    .orderBy(desc(number))
    .limit(sql.placeholder('rows'))
    .prepare('older_notifications')
);

const newerThan = prepared(db =>
  db
    .select(FIELDS)
    .from(notifications)
    .where(and(isTheirs, gt(number, sql.placeholder('from'))))
    .orderBy(asc(number))
    .limit(sql.placeholder('rows'))
    .prepare('newer_notifications')
);

export async function listNotifications(
  db: Db,
  teacherUid: string,
  { after, limit, ...query }: NotificationQuery
): Promise<Page<Notification>> {
  const rows = await (after ? newerThan : olderThan)(db).execute({
    uid: teacherUid,
    from: cursor.read(query.cursor) ?? Number(after ?? PAST_THE_NEWEST),
    rows: limit + 1,
  });
  const items = rows.map(({ number: id, ...row }) => ({
    ...row,
    id: String(id),
    createdAt: row.createdAt.toISOString(),
  }));
  return cursor.page(items, limit, item => Number(item.id));
}

export async function allNotifications(
  db: Db,
  teacherUid: string
): Promise<Notification[]> {
  const page = await listNotifications(db, teacherUid, {
    limit: PAST_THE_NEWEST,
  });
  return page.items;
}

export const pruneNotifications: Job = {
  name: 'prune-notifications',
  cron: '20 4 * * *',
  run: ({ db, clock }) =>
    db
      .delete(notifications)
      .where(lt(createdAt, clock.fromNow(-KEPT_DAYS * DAY_MS))),
};
