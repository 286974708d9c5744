import { and, asc, eq, inArray, ne, notExists, or } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { resetLimit } from '../platform/limits';
import { MESSAGES, NEW_CONVERSATIONS } from './limits';
import { present, selectSides } from './sides';
import type { Subjects } from './subject';
import { conversations, members, messages } from './tables';

export async function exportConversations(
  ctx: Context,
  subjects: Subjects,
  uid: string
): Promise<object[]> {
  const isTheirs = eq(members.uid, uid);
  const sides = await selectSides(ctx.db)
    .where(isTheirs)
    .orderBy(asc(members.lastMessageAt));
  const threads = new Map(sides.map(({ id }) => [id, [] as object[]]));
  const rows = await ctx.db
    .select({ message: messages })
    .from(members)
    .innerJoin(messages, eq(messages.conversationId, members.conversationId))
    .where(isTheirs)
    .orderBy(asc(messages.number));
  for (const { message } of rows) {
    const { id, senderUid, text, sentAt } = message;
    threads
      .get(message.conversationId)
      ?.push({ id, isMine: senderUid === uid, text, sentAt });
  }
  return (await present(ctx, subjects, uid, sides)).map(conversation => ({
    id: conversation.id,
    contextType: conversation.contextType,
    subject: conversation.subject?.title ?? null,
    with: conversation.other.name,
    messages: threads.get(conversation.id),
  }));
}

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
