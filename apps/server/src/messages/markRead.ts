import { and, eq, lt, sql } from 'drizzle-orm';
import { inTransaction, type Context } from '../platform/context';
import { clearAlert } from './alerts';
import { members, messages } from './tables';

export function markRead(
  outer: Context,
  uid: string,
  conversationId: string,
  upTo: number
): Promise<void> {
  // Subtracted, not counted afresh, so that a message arriving now stays unread.
  const newlyRead = sql`(select count(*) from ${messages}
    where ${messages.conversationId} = ${conversationId}
      and ${messages.number} between ${members.readNumber} + 1 and ${upTo}
      and ${messages.senderUid} is distinct from ${uid})`;
  return inTransaction(outer, async ctx => {
    const [side] = await ctx.db
      .update(members)
      .set({
        readNumber: upTo,
        unreadCount: sql`${members.unreadCount} - ${newlyRead}`,
      })
      .where(
        and(
          eq(members.conversationId, conversationId),
          eq(members.uid, uid),
          lt(members.readNumber, upTo)
        )
      )
      .returning({ unreadCount: members.unreadCount });
    if (side?.unreadCount === 0) await clearAlert(ctx, uid, conversationId);
  });
}
