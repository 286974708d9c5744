import type { ContextType } from '@trayecto/domain/messages/conversation';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { accounts, owner } from '../accounts/tables';
import { id, instant } from '../platform/database/columns';

/** Its row lock makes message numbers commit in order, so polls miss none. */
export const conversations = pgTable('conversations', {
  id: id(),
  contextType: text().$type<ContextType>().notNull(),
  /** Both are cleared when a member deletes their account. */
  contextId: uuid(),
  pairKey: text().unique('conversations_one_per_pair'),
  lastNumber: integer().notNull().default(0),
});

/** One member's side of a conversation: all that the list and the badge sort and sum. */
export const members = pgTable(
  'conversation_members',
  {
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id, { onDelete: 'cascade' }),
    uid: owner(),
    otherUid: uuid().references(() => accounts.uid, { onDelete: 'set null' }),
    /** False until this member opens it or the other writes. */
    isInUse: boolean().notNull(),
    readNumber: integer().notNull().default(0),
    unreadCount: integer().notNull().default(0),
    lastMessageAt: instant().notNull(),
  },
  table => [
    primaryKey({ columns: [table.conversationId, table.uid] }),
    index('members_by_recency').on(
      table.uid,
      table.lastMessageAt,
      table.conversationId
    ),
    index('members_by_other').on(table.otherUid),
    index('members_with_unread')
      .on(table.uid)
      .where(sql`${table.unreadCount} > 0`),
  ]
);

export const messages = pgTable(
  'messages',
  {
    id: id(),
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id, { onDelete: 'cascade' }),
    number: integer().notNull(),
    senderUid: uuid().references(() => accounts.uid, { onDelete: 'set null' }),
    clientId: uuid(),
    text: text().notNull(),
    sentAt: instant().notNull(),
  },
  table => [
    uniqueIndex('messages_in_order').on(table.conversationId, table.number),
    uniqueIndex('messages_sent_once').on(
      table.senderUid,
      table.clientId,
      table.conversationId
    ),
  ]
);
