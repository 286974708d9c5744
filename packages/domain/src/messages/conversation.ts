import { idSchema, instantSchema, pageQuerySchema } from '../common/schemas';
import { z } from '../common/zod';

export const DELETED_TEACHER = 'Usuario eliminado';

export const contextTypeSchema = z.enum(['swap', 'route']);
export type ContextType = z.infer<typeof contextTypeSchema>;

export const contactSchema = z.object({
  contextType: contextTypeSchema,
  /** The other teacher's offer, or a route. */
  contextId: idSchema,
  /** The passenger, when a driver writes first. */
  withUid: idSchema.nullish(),
});
export type ContactInput = z.infer<typeof contactSchema>;

export const subjectSchema = z.object({
  title: z.string(),
  hasEnded: z.boolean(),
  /** The offer or route that this teacher can open from the thread. */
  linkId: z.string().nullable(),
});
export type SubjectSummary = z.infer<typeof subjectSchema>;

/** Whether a teacher can write in a conversation, or else why not. */
export const conversationStateSchema = z.enum([
  'open',
  'blocked_by_me',
  'blocked_by_other',
  'member_gone',
]);
export type ConversationState = z.infer<typeof conversationStateSchema>;

/** A conversation as one of its members sees it. A deleted account leaves nulls. */
export const conversationSchema = z.object({
  id: z.string(),
  memberUids: z.array(z.string().nullable()),
  contextType: contextTypeSchema,
  contextId: z.string().nullable(),
  subject: subjectSchema.nullable(),
  other: z.object({ uid: z.string().nullable(), name: z.string() }),
  state: conversationStateSchema,
  lastMessage: z.object({ text: z.string(), isMine: z.boolean() }).nullable(),
  /** When it was opened, until it has a message. */
  lastMessageAt: instantSchema,
  unreadCount: z.int(),
});
export type Conversation = z.infer<typeof conversationSchema>;

export const conversationQuerySchema = pageQuerySchema.extend({
  /** Leaves out those that the other teacher opened and never wrote in. */
  hideUnused: z.stringbool().default(false),
});
export type ConversationQuery = z.output<typeof conversationQuerySchema>;

export const unreadSchema = z.object({ unreadCount: z.int() });
export type Unread = z.infer<typeof unreadSchema>;
