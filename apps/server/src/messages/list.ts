import { idSchema, type Page } from '@trayecto/domain/common/schemas';
import { z } from '@trayecto/domain/common/zod';
import type {
  Conversation,
  ConversationQuery,
} from '@trayecto/domain/messages/conversation';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { cursorOf, instantKey } from '../platform/cursor';
import { prepared } from '../platform/database/prepared';
import { found } from '../platform/errors';
import { present, selectSides } from './sides';
import type { Subjects } from './subject';
import { members } from './tables';

const cursor = cursorOf(z.tuple([instantKey, idSchema]));
const BEFORE_ALL = ['infinity', '00000000-0000-0000-0000-000000000000'];

const { conversationId, lastMessageAt } = members;
const isTheirs = eq(members.uid, sql.placeholder('uid'));

const recentSides = prepared(db =>
  selectSides(db)
    .where(
      and(
        isTheirs,
        sql`(${lastMessageAt}, ${conversationId}) < (${sql.placeholder('at')}, ${sql.placeholder('id')})`,
        sql`(${members.isInUse} or not ${sql.placeholder('hideUnused')})`
      )
    )
    .orderBy(desc(lastMessageAt), desc(conversationId))
    .limit(sql.placeholder('rows'))
    .prepare('recent_conversations')
);

const oneSide = prepared(db =>
  selectSides(db)
    .where(and(isTheirs, eq(conversationId, sql.placeholder('id'))))
    .prepare('one_conversation')
);

export async function listConversations(
  ctx: Context,
  subjects: Subjects,
  uid: string,
  { limit, hideUnused, ...query }: ConversationQuery
): Promise<Page<Conversation>> {
  const [at, id] = cursor.read(query.cursor) ?? BEFORE_ALL;
  const { items, nextCursor } = cursor.page(
    await recentSides(ctx.db).execute({
      uid,
      at,
      id,
      hideUnused,
      rows: limit + 1,
    }),
    limit,
    side => [side.lastMessageAt.toISOString(), side.id]
  );
  return { items: await present(ctx, subjects, uid, items), nextCursor };
}

export async function getConversation(
  ctx: Context,
  subjects: Subjects,
  uid: string,
  id: string
): Promise<Conversation> {
  const sides = await oneSide(ctx.db).execute({ uid, id });
  return found(await present(ctx, subjects, uid, sides));
}
