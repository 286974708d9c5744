import {
  callInputSchema,
  callPatchSchema,
  callQuerySchema,
  callSchema,
} from '@trayecto/domain/bulletins/call';
import { pageOf } from '@trayecto/domain/common/schemas';
import type { App } from '../../platform/area';
import type { Context } from '../../platform/context';
import { idParams } from '../../platform/http/schemas';
import { sendJson } from '../../platform/http/sendJson';
import { editing, FOR_EDITORS } from '../editing';
import { listCalls, readCall } from './read';
import { addCall, changeCall } from './write';

export function callRoutes(app: App, ctx: Context): void {
  const response = { 200: callSchema };

  app.get(
    '/calls',
    {
      schema: {
        querystring: callQuerySchema,
        response: { 200: pageOf(callSchema) },
      },
    },
    async ({ teacher, query }, reply) =>
      sendJson(reply, await listCalls(ctx.db, teacher, query))
  );

  app.get(
    '/calls/:id',
    { schema: { params: idParams, response } },
    ({ teacher, params }) => readCall(ctx.db, teacher, params.id)
  );

  app.post(
    '/calls',
    {
      config: FOR_EDITORS,
      schema: { body: callInputSchema, response: { 201: callSchema } },
    },
    async ({ body }, reply) =>
      reply.code(201).send(await editing(ctx, inner => addCall(inner, body)))
  );

  app.patch(
    '/calls/:id',
    {
      config: FOR_EDITORS,
      schema: { params: idParams, body: callPatchSchema, response },
    },
    ({ params, body }) =>
      editing(ctx, inner => changeCall(inner, params.id, body))
  );
}
