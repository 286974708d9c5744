import type { Message, MessageInput } from '@trayecto/domain/messages/message';
import { and, eq, sql } from 'drizzle-orm';
import { selectToHold } from '../accounts/locks';
import { blockedBetween } from '../moderation/blocks';
import { inTransaction, type Context } from '../platform/context';
import { prepared } from '../platform/database/prepared';
import { found } from '../platform/errors';
import { enforceLimit } from '../platform/limits';
import { raiseAlert } from './alerts';
import { append } from './append';
import { blocked, memberGone } from './errors';
import { MESSAGES } from './limits';
import { conversations, members, messages } from './tables';
import { isTheirSide, toMessage } from './thread';

export interface Sent {
  message: Message;
  isNew: boolean;
}

const given = sql.placeholder;

const holdMembers = prepared(db =>
  selectToHold(
    db,
    sql`select uid from ${members} where conversation_id = ${given('id')}`
  ).prepare('hold_members')
);

const lockConversation = prepared(db => {
  const { id, contextType, lastNumber } = conversations;
  return db
    .select({ id, contextType, lastNumber })
    .from(conversations)
    .innerJoin(members, isTheirSide)
    .where(eq(id, given('id')))
    .for('no key update', { of: conversations })
    .prepare('lock_conversation');
});

const readSide = prepared(db =>
  db
    .select({
      otherUid: members.otherUid,
      isBlocked: blockedBetween(members.uid, members.otherUid),
      earlier: messages,
    })
    .from(members)
    .leftJoin(
      messages,
      and(
        eq(messages.senderUid, given('uid')),
        eq(messages.clientId, given('clientId')),
        eq(messages.conversationId, given('id'))
      )
    )
    .where(isTheirSide)
    .prepare('sending_side')
);

export function sendMessage(
  outer: Context,
  uid: string,
  id: string,
  { clientId, text }: MessageInput
): Promise<Sent> {
  return inTransaction(outer, async ctx => {
    await holdMembers(ctx.db).execute({ id });
    const conversation = found(
      await lockConversation(ctx.db).execute({ id, uid })
    );
    // A statement of its own, so that it sees what the lock's last holder did.
    const { otherUid, isBlocked, earlier } = found(
      await readSide(ctx.db).execute({ id, uid, clientId })
    );
    if (earlier) return { message: toMessage(earlier), isNew: false };
    if (!otherUid) throw memberGone();
    if (isBlocked) throw blocked();
    await enforceLimit(ctx, MESSAGES, uid);

    const { message, unreadCount } = await append(ctx, {
      conversationId: conversation.id,
      number: conversation.lastNumber + 1,
      senderUid: uid,
      clientId: clientId.toLowerCase(),
      text,
    });
    if (unreadCount === 1) await raiseAlert(ctx, otherUid, conversation);
    return { message, isNew: true };
  });
}
