import { and, eq, inArray, ne, notExists, or } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { resetLimit } from '../platform/limits';
import { MESSAGES, NEW_CONVERSATIONS } from './limits';
import { conversations, members, messages } from './tables';

/** Leaves the other member the thread's words, and nothing that leads to the account. */
export async function leaveConversations(
  ctx: Context,
  uid: string
): Promise<void> {
  const { db } = ctx;
  const isTheirs = inArray(
    conversations.id,
    db
      .select({ id: members.conversationId })
      .from(members)
      .where(eq(members.uid, uid))
  );
  // Locks them too: of two members who leave at once, the second sees it is alone.
  await db
    .update(conversations)
    .set({ contextId: null, pairKey: null })
    .where(isTheirs);
  const isAlone = notExists(
    db
      .select()
      .from(members)
      .where(
        and(eq(members.conversationId, conversations.id), ne(members.uid, uid))
      )
  );
  await db
    .delete(conversations)
    .where(and(isTheirs, or(isAlone, eq(conversations.lastNumber, 0))));
  await db
    .update(messages)
    .set({ senderUid: null, clientId: null })
    .where(eq(messages.senderUid, uid));
  for (const limit of [MESSAGES, NEW_CONVERSATIONS])
    await resetLimit(ctx, limit, uid);
}
