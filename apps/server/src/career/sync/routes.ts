import {
  syncInputSchema,
  syncOptionsSchema,
  syncResultSchema,
  syncRunSchema,
} from '@trayecto/domain/career/sync';
import { pageOf, pageQuerySchema } from '@trayecto/domain/common/schemas';
import type { App } from '../../platform/area';
import type { Context } from '../../platform/context';
import { idParams } from '../../platform/http/schemas';
import { PortalVisitor } from '../portal/portalVisitor';
import { findRun, listRuns } from './runs';
import { runSync } from './runSync';

export function syncRoutes(app: App, ctx: Context): void {
  const portal = new PortalVisitor();
  app.post(
    '/sync',
    { schema: { body: syncInputSchema, response: { 200: syncResultSchema } } },
    ({ teacher, body }) => runSync(ctx, portal, teacher.uid, body)
  );
  app.get(
    '/sync/options',
    { schema: { response: { 200: syncOptionsSchema } } },
    () => ({
      available: !!ctx.settings.PORTAL_URL,
      practiceAccounts: ctx.settings.practiceAccounts ?? [],
    })
  );
  app.get(
    '/sync-runs',
    {
      schema: {
        querystring: pageQuerySchema,
        response: { 200: pageOf(syncRunSchema) },
      },
    },
    ({ teacher, query }) => listRuns(ctx, teacher.uid, query)
  );
  app.get(
    '/sync-runs/:id',
    { schema: { params: idParams, response: { 200: syncRunSchema } } },
    ({ teacher, params }) => findRun(ctx, teacher.uid, params.id)
  );
}
