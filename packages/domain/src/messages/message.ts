import {
  idSchema,
  instantSchema,
  pageQuerySchema,
  textSchema,
} from '../common/schemas';
import { z } from '../common/zod';

export const MAX_MESSAGE_LENGTH = 1000;

/** Spaces, and the joiners and fillers that draw nothing. */
const INVISIBLE = /^[\s\u00ad\u200b-\u200f\u2060\u2800\u3164\ufe0f]*$/;

export const isBlank = (text: string): boolean => INVISIBLE.test(text);

/** In characters, as the limit counts them: an emoji is one. */
export const messageLength = (text: string): number => [...text.trim()].length;

export const messageInputSchema = z.object({
  /** Chosen by the sender, so that sending again stores nothing new. */
  clientId: z.guid(),
  text: textSchema(MAX_MESSAGE_LENGTH).refine(
    text => !isBlank(text),
    'Escribe un mensaje'
  ),
});
export type MessageInput = z.infer<typeof messageInputSchema>;

export const messageSchema = z.object({
  id: z.string(),
  conversationId: z.string(),
  /** Its place in the conversation, from 1 and without gaps. */
  number: z.int(),
  /** Both are null once the sender has deleted their account. */
  senderUid: z.string().nullable(),
  clientId: z.string().nullable(),
  text: z.string(),
  sentAt: instantSchema,
});
export type Message = z.infer<typeof messageSchema>;

export const messageQuerySchema = pageQuerySchema.extend({
  /** A message's id: only later ones, oldest first. */
  after: idSchema.optional(),
});
export type MessageQuery = z.output<typeof messageQuerySchema>;
