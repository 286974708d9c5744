import type { Unread } from '@trayecto/domain/messages/conversation';
import { sql } from 'drizzle-orm';
import { batched } from '../platform/database/batched';
import { givenList, prepared } from '../platform/database/prepared';
import { members } from './tables';

const sumUnread = prepared(db =>
  db
    .select({
      unreadCount: sql<number>`(
        select coalesce(sum(unread_count), 0)::int from ${members}
        where uid = asked.teacher and unread_count > 0)`,
    })
    .from(
      sql`unnest(${givenList('uids', 'uuid')}) with ordinality as asked (teacher, turn)`
    )
    .orderBy(sql`turn`)
    .prepare('unread_messages')
);

export const countUnread = batched<string, Unread>((db, uids) =>
  sumUnread(db).execute({ uids })
);
