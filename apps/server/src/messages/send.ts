import type { Message, MessageInput } from '@trayecto/domain/messages/message';
import { and, eq, sql } from 'drizzle-orm';
import { holdAccounts } from '../accounts/locks';
import { blockedBetween } from '../moderation/blocks';
import { inTransaction, type Context } from '../platform/context';
import { found } from '../platform/errors';
import { enforceLimit } from '../platform/limits';
import { raiseAlert } from './alerts';
import { blocked, memberGone } from './errors';
import { MESSAGES } from './limits';
import { conversations, members, messages } from './tables';
import { toMessage } from './thread';

export interface Sent {
  message: Message;
  isNew: boolean;
}

/** Stores the next message, and says how many the other member now has unread. */
async function append(
  { db, clock }: Context,
  values: Omit<typeof messages.$inferInsert, 'sentAt'>
): Promise<{ message: Message; unreadCount: number }> {
  const { conversationId, number, senderUid } = values;
  const sentAt = clock.now();
  const stored = await db
    .insert(messages)
    .values({ ...values, sentAt })
    .returning();
  await db
    .update(conversations)
    .set({ lastNumber: number })
    .where(eq(conversations.id, conversationId));
  const sides = await db
    .update(members)
    .set({
      isInUse: true,
      lastMessageAt: sentAt,
      unreadCount: sql`${members.unreadCount} + (${members.uid} <> ${senderUid})::int`,
    })
    .where(eq(members.conversationId, conversationId))
    .returning({ uid: members.uid, unreadCount: members.unreadCount });
  const { unreadCount } = found(sides.filter(side => side.uid !== senderUid));
  return { message: toMessage(found(stored)), unreadCount };
}

export function sendMessage(
  outer: Context,
  uid: string,
  conversationId: string,
  { clientId, text }: MessageInput
): Promise<Sent> {
  const isTheirSide = and(
    eq(members.conversationId, conversationId),
    eq(members.uid, uid)
  );
  return inTransaction(outer, async ctx => {
    await holdAccounts(
      ctx.db,
      sql`select uid from ${members} where conversation_id = ${conversationId}`
    );
    const { conversation } = found(
      await ctx.db
        .select({ conversation: conversations })
        .from(conversations)
        .innerJoin(members, isTheirSide)
        .where(eq(conversations.id, conversationId))
        .for('no key update', { of: conversations })
    );
    // A statement of its own, so that it sees what the lock's last holder did.
    const { otherUid, isBlocked, earlier } = found(
      await ctx.db
        .select({
          otherUid: members.otherUid,
          isBlocked: blockedBetween(members.uid, members.otherUid),
          earlier: messages,
        })
        .from(members)
        .leftJoin(
          messages,
          and(
            eq(messages.senderUid, uid),
            eq(messages.clientId, clientId),
            eq(messages.conversationId, conversationId)
          )
        )
        .where(isTheirSide)
    );
    if (earlier) return { message: toMessage(earlier), isNew: false };
    if (!otherUid) throw memberGone();
    if (isBlocked) throw blocked();
    await enforceLimit(ctx, MESSAGES, uid);

    const { message, unreadCount } = await append(ctx, {
      conversationId,
      number: conversation.lastNumber + 1,
      senderUid: uid,
      clientId,
      text,
    });
    if (unreadCount === 1) await raiseAlert(ctx, otherUid, conversation);
    return { message, isNew: true };
  });
}
