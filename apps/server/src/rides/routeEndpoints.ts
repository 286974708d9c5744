import { pageOf, pageQuerySchema } from '@trayecto/domain/common/schemas';
import {
  routeInputSchema,
  routeSchema,
  routeSearchSchema,
  tripQuerySchema,
} from '@trayecto/domain/rides/route';
import type { App } from '../platform/area';
import type { Context } from '../platform/context';
import { idParams, noContent } from '../platform/http/schemas';
import { enforceLimit } from '../platform/limits';
import { closeRoute, deleteRoute } from './closeRoute';
import { getRoute, listOwnRoutes } from './findRoutes';
import { ROUTE_WRITES } from './limits';
import { createRoute, updateRoute } from './saveRoute';
import { searchRoutes } from './search';

const one = { 200: routeSchema };
const page = { 200: pageOf(routeSchema) };

export function routeEndpoints(app: App, ctx: Context): void {
  app.get(
    '/routes',
    { schema: { querystring: routeSearchSchema, response: page } },
    ({ teacher, query }) => searchRoutes(ctx, teacher.uid, query)
  );

  app.get(
    '/routes/mine',
    { schema: { querystring: pageQuerySchema, response: page } },
    ({ teacher, query }) => listOwnRoutes(ctx, teacher.uid, query)
  );

  app.get(
    '/routes/:id',
    {
      schema: { params: idParams, querystring: tripQuerySchema, response: one },
    },
    ({ teacher, params, query }) => getRoute(ctx, teacher.uid, params.id, query)
  );

  app.post(
    '/routes',
    { schema: { body: routeInputSchema, response: { 201: routeSchema } } },
    async ({ teacher: { uid }, body }, reply) => {
      await enforceLimit(ctx, ROUTE_WRITES, uid);
      const { id } = await createRoute(ctx, uid, body);
      return reply.code(201).send(await getRoute(ctx, uid, id));
    }
  );

  app.put(
    '/routes/:id',
    { schema: { params: idParams, body: routeInputSchema, response: one } },
    async ({ teacher: { uid }, params, body }) => {
      await enforceLimit(ctx, ROUTE_WRITES, uid);
      await updateRoute(ctx, uid, params.id, body);
      return getRoute(ctx, uid, params.id);
    }
  );

  app.post(
    '/routes/:id/close',
    { schema: { params: idParams, response: one } },
    async ({ teacher: { uid }, params }) => {
      await closeRoute(ctx, uid, params.id);
      return getRoute(ctx, uid, params.id);
    }
  );

  app.delete(
    '/routes/:id',
    { schema: { params: idParams, response: noContent } },
    async ({ teacher, params }, reply) => {
      await deleteRoute(ctx, teacher.uid, params.id);
      return reply.code(204).send();
    }
  );
}
