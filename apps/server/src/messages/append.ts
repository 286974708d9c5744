import type { Message } from '@trayecto/domain/messages/message';
import { sql } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { prepared } from '../platform/database/prepared';
import { found } from '../platform/errors';
import { conversations, members, messages } from './tables';
import { toMessage } from './thread';

type NewMessage = Omit<typeof messages.$inferSelect, 'id' | 'sentAt'>;

const given = sql.placeholder;

const store = prepared(db => {
  const conversation = given('conversationId');
  const sender = given('senderUid');
  const stored = db.$with('stored', {}).as(sql`
    insert into ${messages} (conversation_id, number, sender_uid, client_id, text, sent_at)
    values (${conversation}, ${given('number')}, ${sender}, ${given('clientId')},
      ${given('text')}, ${given('sentAt')})
    returning id`);
  const counted = db.$with('counted', {}).as(sql`
    update ${conversations} set last_number = ${given('number')} where id = ${conversation}`);
  const sides = db.$with('sides', {}).as(sql`
    update ${members} set is_in_use = true, last_message_at = ${given('sentAt')},
      unread_count = unread_count + (uid <> ${sender})::int
    where conversation_id = ${conversation}
    returning uid, unread_count`);
  return db
    .with(stored, counted, sides)
    .select({ id: sql<string>`id`, unreadCount: sql<number>`unread_count` })
    .from(sql`stored, sides`)
    .where(sql`uid <> ${sender}`)
    .prepare('append_message');
});

/** Stores the next message, and says how many the other member now has unread. */
export async function append(
  { db, clock }: Context,
  values: NewMessage
): Promise<{ message: Message; unreadCount: number }> {
  const sentAt = clock.now();
  const { id, unreadCount } = found(
    await store(db).execute({ ...values, sentAt: sentAt.toISOString() })
  );
  return { message: toMessage({ ...values, id, sentAt }), unreadCount };
}
