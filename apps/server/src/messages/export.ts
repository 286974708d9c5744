import { asc, eq, sql } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { objectJson, RawJson } from '../platform/json';
import { present, selectSides } from './sides';
import type { Subjects } from './subject';
import { members, messages } from './tables';

/** Each thread's messages as JSON. Joining text takes half the time of `json_agg`. */
async function threadsOf(
  { db }: Context,
  uid: string
): Promise<Map<string, string>> {
  const { rows } = await db.execute<{ id: string; json: string }>(sql`
    select conversation_id as id, (
      select coalesce(string_agg(
        '{"id":"' || id::text || case when sender_uid = ${uid}
          then '","isMine":true,"text":' else '","isMine":false,"text":' end
        || to_json(text)::text || ',"sentAt":"'
        || to_char(sent_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS') || 'Z"}',
        ','), '')
      from (select id, sender_uid, text, sent_at from ${messages}
        where conversation_id = side.conversation_id order by number) as thread
    ) as json
    from ${members} as side where uid = ${uid}`);
  return new Map(rows.map(({ id, json }) => [id, json]));
}

export async function exportConversations(
  ctx: Context,
  subjects: Subjects,
  uid: string
): Promise<RawJson> {
  const [threads, conversations] = await Promise.all([
    threadsOf(ctx, uid),
    selectSides(ctx.db)
      .where(eq(members.uid, uid))
      .orderBy(asc(members.lastMessageAt))
      .then(sides => present(ctx, subjects, uid, sides)),
  ]);
  const written = conversations.map(conversation =>
    objectJson({
      id: conversation.id,
      contextType: conversation.contextType,
      contextId: conversation.contextId,
      subject: conversation.subject?.title ?? null,
      with: conversation.other.name,
      lastMessageAt: conversation.lastMessageAt,
      unreadCount: conversation.unreadCount,
      messages: new RawJson(`[${threads.get(conversation.id) ?? ''}]`),
    })
  );
  return new RawJson(`[${written.join(',')}]`);
}
