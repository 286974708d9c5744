import { bulletinQuerySchema } from '@trayecto/domain/bulletins/bulletin';
import {
  newsInputSchema,
  newsItemSchema,
  newsPatchSchema,
} from '@trayecto/domain/bulletins/news';
import { pageOf } from '@trayecto/domain/common/schemas';
import type { App } from '../../platform/area';
import { inTransaction, type Context } from '../../platform/context';
import { idParams } from '../../platform/http/schemas';
import { sendJson } from '../../platform/http/sendJson';
import { FOR_EDITORS } from '../editing';
import { listNews, readNewsItem } from './read';
import { addNewsItem, changeNewsItem } from './write';

export function newsRoutes(app: App, ctx: Context): void {
  const response = { 200: newsItemSchema };

  app.get(
    '/news',
    {
      schema: {
        querystring: bulletinQuerySchema,
        response: { 200: pageOf(newsItemSchema) },
      },
    },
    async ({ teacher, query }, reply) =>
      sendJson(reply, await listNews(ctx.db, teacher, query))
  );

  app.get(
    '/news/:id',
    { schema: { params: idParams, response } },
    ({ teacher, params }) => readNewsItem(ctx.db, teacher, params.id)
  );

  app.post(
    '/news',
    {
      config: FOR_EDITORS,
      schema: { body: newsInputSchema, response: { 201: newsItemSchema } },
    },
    async ({ body }, reply) =>
      reply.code(201).send(await addNewsItem(ctx, body))
  );

  app.patch(
    '/news/:id',
    {
      config: FOR_EDITORS,
      schema: { params: idParams, body: newsPatchSchema, response },
    },
    ({ params, body }) =>
      inTransaction(ctx, inner => changeNewsItem(inner, params.id, body))
  );
}
