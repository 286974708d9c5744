import { pageOf } from '@trayecto/domain/common/schemas';
import {
  contactSchema,
  conversationQuerySchema,
  conversationSchema,
  unreadSchema,
} from '@trayecto/domain/messages/conversation';
import {
  messageInputSchema,
  messageQuerySchema,
  messageSchema,
} from '@trayecto/domain/messages/message';
import type { App } from '../platform/area';
import type { Context } from '../platform/context';
import { idParams } from '../platform/http/schemas';
import { getConversation, listConversations } from './list';
import { contact } from './open';
import { sendMessage } from './send';
import type { Subjects } from './subject';
import { readMessages } from './thread';
import { countUnread } from './unread';

export function conversationRoutes(
  app: App,
  ctx: Context,
  subjects: Subjects
): void {
  app.post(
    '/conversations',
    {
      schema: {
        body: contactSchema,
        response: { 200: conversationSchema, 201: conversationSchema },
      },
    },
    async ({ teacher, body }, reply) => {
      const { id, isNew } = await contact(ctx, subjects, teacher.uid, body);
      reply.code(isNew ? 201 : 200);
      return getConversation(ctx, subjects, teacher.uid, id);
    }
  );

  app.get(
    '/conversations',
    {
      schema: {
        querystring: conversationQuerySchema,
        response: { 200: pageOf(conversationSchema) },
      },
    },
    ({ teacher, query }) => listConversations(ctx, subjects, teacher.uid, query)
  );

  app.get(
    '/conversations/unread',
    { schema: { response: { 200: unreadSchema } } },
    ({ teacher }) => countUnread(ctx.db, teacher.uid)
  );

  app.get(
    '/conversations/:id',
    { schema: { params: idParams, response: { 200: conversationSchema } } },
    ({ teacher, params }) =>
      getConversation(ctx, subjects, teacher.uid, params.id)
  );
}

export function messageRoutes(app: App, ctx: Context): void {
  app.post(
    '/conversations/:id/messages',
    {
      schema: {
        params: idParams,
        body: messageInputSchema,
        response: { 200: messageSchema, 201: messageSchema },
      },
    },
    async ({ teacher, params, body }, reply) => {
      const sent = await sendMessage(ctx, teacher.uid, params.id, body);
      reply.code(sent.isNew ? 201 : 200);
      return sent.message;
    }
  );

  app.get(
    '/conversations/:id/messages',
    {
      schema: {
        params: idParams,
        querystring: messageQuerySchema,
        response: { 200: pageOf(messageSchema) },
      },
    },
    ({ teacher, params, query }) =>
      readMessages(ctx, teacher.uid, params.id, query)
  );
}
