import type { Page } from '@trayecto/domain/common/schemas';
import { z } from '@trayecto/domain/common/zod';
import type { Message, MessageQuery } from '@trayecto/domain/messages/message';
import { and, asc, desc, eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Context } from '../platform/context';
import { cursorOf } from '../platform/cursor';
import { prepared } from '../platform/database/prepared';
import { found, invalid } from '../platform/errors';
import { markRead } from './markRead';
import { conversations, members, messages } from './tables';

const cursor = cursorOf(z.int32().min(1));

const id = sql.placeholder('id');
const from = sql`${sql.placeholder('from')}::bigint`;
const rows = sql`${sql.placeholder('rows')}::bigint`;
export const isTheirSide = and(
  eq(members.conversationId, id),
  eq(members.uid, sql.placeholder('uid'))
);

// Numbers have no gaps, so a page is a range of them, whatever the thread's
// length. Both queries start from the member's row: without one, no access.
const olderMessages = prepared(db => {
  const end = sql`least(${from}, ${conversations.lastNumber} + 1)`;
  return db
    .select({ readNumber: members.readNumber, message: messages })
    .from(members)
    .innerJoin(conversations, eq(conversations.id, id))
    .leftJoin(
      messages,
      sql`${messages.conversationId} = ${id}
        and ${messages.number} between ${end} - ${rows} and ${end} - 1`
    )
    .where(isTheirSide)
    .orderBy(desc(messages.number))
    .prepare('older_messages');
});

const newerMessages = prepared(db => {
  const known = alias(messages, 'known');
  const start = sql`greatest(${from}, ${known.number})`;
  return db
    .select({
      readNumber: members.readNumber,
      knownIn: known.conversationId,
      conversationId: members.conversationId,
      message: messages,
    })
    .from(members)
    .leftJoin(known, eq(known.id, sql.placeholder('after')))
    .leftJoin(
      messages,
      sql`${messages.conversationId} = ${id}
        and ${messages.number} between ${start} + 1 and ${start} + ${rows}`
    )
    .where(isTheirSide)
    .orderBy(asc(messages.number))
    .prepare('newer_messages');
});

export function toMessage(row: typeof messages.$inferSelect): Message {
  return { ...row, sentAt: row.sentAt.toISOString() };
}

type Slice = {
  readNumber: number;
  message: typeof messages.$inferSelect | null;
}[];

async function readSlice(
  { db }: Context,
  uid: string,
  conversationId: string,
  { after, limit, ...query }: MessageQuery
): Promise<Slice> {
  const values = {
    uid,
    id: conversationId,
    from: cursor.read(query.cursor),
    rows: limit + 1,
  };
  if (!after) return olderMessages(db).execute(values);
  const slice = await newerMessages(db).execute({ ...values, after });
  if (slice.some(row => row.knownIn !== row.conversationId))
    throw invalid('after', 'Ese mensaje no es de esta conversación.');
  return slice;
}

/** A page of a thread. Whatever it hands over, and all before it, counts as read. */
export async function readMessages(
  ctx: Context,
  uid: string,
  conversationId: string,
  query: MessageQuery
): Promise<Page<Message>> {
  const slice = await readSlice(ctx, uid, conversationId, query);
  const { readNumber } = found(slice);
  const page = cursor.page(
    slice.flatMap(({ message }) => (message ? [toMessage(message)] : [])),
    query.limit,
    message => message.number
  );
  const newest = Math.max(0, ...page.items.map(message => message.number));
  if (newest > readNumber) await markRead(ctx, uid, conversationId, newest);
  return page;
}
