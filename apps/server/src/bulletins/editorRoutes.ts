import {
  reviewResultSchema,
  reviewSchema,
} from '@trayecto/domain/bulletins/bulletin';
import { sourceStatusSchema } from '@trayecto/domain/bulletins/source';
import { z } from '@trayecto/domain/common/zod';
import type { App } from '../platform/area';
import type { Context } from '../platform/context';
import { publishCalls } from './calls/write';
import { discardDrafts } from './drafts';
import { editing, FOR_EDITORS } from './editing';
import { listSources } from './import/checks';
import { publishNews } from './news/write';
import { calls, news } from './tables';

const REVIEWS = [
  { path: '/calls/review', table: calls, publish: publishCalls },
  { path: '/news/review', table: news, publish: publishNews },
];

export function editorRoutes(app: App, ctx: Context): void {
  for (const { path, table, publish } of REVIEWS)
    app.post(
      path,
      {
        config: FOR_EDITORS,
        schema: { body: reviewSchema, response: { 200: reviewResultSchema } },
      },
      async ({ body }) => ({
        count: await editing(ctx, inner =>
          body.action === 'publish'
            ? publish(inner, body)
            : discardDrafts(inner.db, table, body.ids)
        ),
      })
    );

  app.get(
    '/sources',
    {
      config: FOR_EDITORS,
      schema: {
        response: { 200: z.object({ items: z.array(sourceStatusSchema) }) },
      },
    },
    async () => ({ items: await listSources(ctx) })
  );
}
