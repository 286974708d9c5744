import type { Page } from '@trayecto/domain/common/schemas';
import { z } from '@trayecto/domain/common/zod';
import type {
  Notification,
  NotificationQuery,
} from '@trayecto/domain/notifications/schemas';
import { lt } from 'drizzle-orm';
import { DAY_MS } from '../platform/clock';
import { cursorOf } from '../platform/cursor';
import type { Db } from '../platform/database/types';
import type { Job } from '../platform/jobs';
import { newerThan, olderThan } from './readers';
import { notifications } from './tables';

const KEPT_DAYS = 90;
const PAST_THE_NEWEST = 2 ** 31 - 1;

const cursor = cursorOf(z.int32());

export async function listNotifications(
  db: Db,
  teacherUid: string,
  { after, limit, ...query }: NotificationQuery
): Promise<Page<Notification>> {
  const items = await (after ? newerThan : olderThan)(db, {
    uid: teacherUid,
    from: cursor.read(query.cursor) ?? Number(after ?? PAST_THE_NEWEST),
    rows: limit + 1,
  });
  return cursor.page(items, limit, item => Number(item.id));
}

export async function allNotifications(
  db: Db,
  teacherUid: string
): Promise<Notification[]> {
  const page = await listNotifications(db, teacherUid, {
    limit: PAST_THE_NEWEST - 1,
  });
  return page.items;
}

export const pruneNotifications: Job = {
  name: 'prune-notifications',
  cron: '20 4 * * *',
  run: ({ db, clock }) =>
    db
      .delete(notifications)
      .where(lt(notifications.createdAt, clock.fromNow(-KEPT_DAYS * DAY_MS))),
};
