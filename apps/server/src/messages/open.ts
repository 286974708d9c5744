import type {
  ContactInput,
  ContextType,
} from '@trayecto/domain/messages/conversation';
import { and, eq, not } from 'drizzle-orm';
import { holdAccounts } from '../accounts/locks';
import { isBlocked } from '../moderation/blocks';
import { inTransaction, type Context } from '../platform/context';
import { found, invalid, notFound, type ApiError } from '../platform/errors';
import { enforceLimit } from '../platform/limits';
import { blocked } from './errors';
import { NEW_CONVERSATIONS } from './limits';
import type { Subjects } from './subject';
import { conversations, members } from './tables';

export interface Pair {
  contextType: ContextType;
  contextId: string;
  uid: string;
  otherUid: string;
}

export interface Opened {
  id: string;
  isNew: boolean;
}

/** A swap is one subject, though each of the two names it by the other's offer. */
function pairKeyOf({ contextType, contextId, uid, otherUid }: Pair): string {
  const subject = contextType === 'swap' ? 'swap' : contextId;
  return [subject, ...[uid, otherUid].sort()].join(':');
}

async function reopen({ db }: Context, pair: Pair): Promise<Opened> {
  const { id } = found(
    await db
      .select({ id: conversations.id })
      .from(conversations)
      .where(eq(conversations.pairKey, pairKeyOf(pair)))
  );
  await db
    .update(members)
    .set({ isInUse: true })
    .where(
      and(
        eq(members.conversationId, id),
        eq(members.uid, pair.uid),
        not(members.isInUse)
      )
    );
  return { id, isNew: false };
}

/** The unique key settles a race; a refusal then rolls the new row back. */
export function openConversation(
  outer: Context,
  pair: Pair,
  refusal?: ApiError
): Promise<Opened> {
  const { contextType, contextId, uid, otherUid } = pair;
  return inTransaction(outer, async ctx => {
    await holdAccounts(ctx.db, [uid, otherUid]);
    const [created] = await ctx.db
      .insert(conversations)
      .values({ contextType, contextId, pairKey: pairKeyOf(pair) })
      .onConflictDoNothing()
      .returning({ id: conversations.id });
    if (!created) return reopen(ctx, pair);

    if (await isBlocked(ctx.db, uid, otherUid)) throw blocked();
    if (refusal) throw refusal;
    await enforceLimit(ctx, NEW_CONVERSATIONS, uid);
    const side = { conversationId: created.id, lastMessageAt: ctx.clock.now() };
    await ctx.db.insert(members).values([
      { ...side, uid, otherUid, isInUse: true },
      { ...side, uid: otherUid, otherUid: uid, isInUse: false },
    ]);
    return { id: created.id, isNew: true };
  });
}

export async function contact(
  ctx: Context,
  subjects: Subjects,
  uid: string,
  { contextType, ...request }: ContactInput
): Promise<Opened> {
  const subject = subjects[contextType];
  if (!subject) throw notFound();
  // PostgreSQL reads a UUID in either case, but the pair's key is text.
  const contextId = request.contextId.toLowerCase();
  const withUid = request.withUid?.toLowerCase();
  const { otherUid, refusal } = await subject.findContact(ctx, uid, {
    contextId,
    withUid,
  });
  if (otherUid === uid)
    throw invalid('contextId', 'No puedes escribirte a ti.');
  const pair = { contextType, contextId, uid, otherUid };
  return openConversation(ctx, pair, refusal);
}
