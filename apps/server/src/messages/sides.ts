import { firstName } from '@trayecto/domain/common/text';
import {
  contextTypeSchema,
  DELETED_TEACHER,
  type Conversation,
  type ConversationState,
  type SubjectSummary,
} from '@trayecto/domain/messages/conversation';
import { and, eq } from 'drizzle-orm';
import { profiles } from '../accounts/tables';
import { hasBlocked } from '../moderation/blocks';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database/types';
import type { Subjects } from './subject';
import { conversations, members, messages } from './tables';

/** Conversations from a member's side, each with its last message. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle derives row types from the builder's inferred type.
export const selectSides = (db: Db) =>
  db
    .select({
      id: conversations.id,
      contextType: conversations.contextType,
      contextId: conversations.contextId,
      otherUid: members.otherUid,
      otherName: profiles.displayName,
      unreadCount: members.unreadCount,
      lastMessageAt: members.lastMessageAt,
      lastText: messages.text,
      lastSenderUid: messages.senderUid,
      isBlockedByMe: hasBlocked(members.uid, members.otherUid),
      isBlockedByOther: hasBlocked(members.otherUid, members.uid),
    })
    .from(members)
    .innerJoin(conversations, eq(conversations.id, members.conversationId))
    .leftJoin(profiles, eq(profiles.uid, members.otherUid))
    .leftJoin(
      messages,
      and(
        eq(messages.conversationId, conversations.id),
        eq(messages.number, conversations.lastNumber)
      )
    );

type Side = Awaited<ReturnType<typeof selectSides>>[number];

function stateOf(side: Side): ConversationState {
  if (!side.otherUid) return 'member_gone';
  if (side.isBlockedByMe) return 'blocked_by_me';
  return side.isBlockedByOther ? 'blocked_by_other' : 'open';
}

/** By conversation id, with one query for each kind of subject. */
async function describeSubjects(
  ctx: Context,
  subjects: Subjects,
  uid: string,
  sides: Side[]
): Promise<Map<string, SubjectSummary | undefined>> {
  const described = new Map<string, SubjectSummary | undefined>();
  for (const type of contextTypeSchema.options) {
    const threads = sides.flatMap(({ id, contextType, contextId, otherUid }) =>
      contextType === type && contextId && otherUid
        ? [{ id, contextId, otherUid }]
        : []
    );
    if (threads.length === 0) continue;
    const summaries = await subjects[type]?.describe(ctx, uid, threads);
    threads.forEach(({ id }, index) => described.set(id, summaries?.[index]));
  }
  return described;
}

export async function present(
  ctx: Context,
  subjects: Subjects,
  uid: string,
  sides: Side[]
): Promise<Conversation[]> {
  const described = await describeSubjects(ctx, subjects, uid, sides);
  return sides.map(side => ({
    id: side.id,
    memberUids: [uid, side.otherUid].sort(),
    contextType: side.contextType,
    contextId: side.contextId,
    subject: described.get(side.id) ?? null,
    other: {
      uid: side.otherUid,
      name: side.otherUid ? firstName(side.otherName) : DELETED_TEACHER,
    },
    state: stateOf(side),
    lastMessage:
      side.lastText === null
        ? null
        : { text: side.lastText, isMine: side.lastSenderUid === uid },
    lastMessageAt: side.lastMessageAt.toISOString(),
    unreadCount: side.unreadCount,
  }));
}
