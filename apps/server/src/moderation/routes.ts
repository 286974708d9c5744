import { pageOf, pageQuerySchema } from '@trayecto/domain/common/schemas';
import {
  blockInputSchema,
  blockSchema,
} from '@trayecto/domain/moderation/block';
import {
  reportCaseSchema,
  reportInputSchema,
  reportQuerySchema,
  reportSchema,
  verdictInputSchema,
} from '@trayecto/domain/moderation/report';
import type { App } from '../platform/area';
import type { Context } from '../platform/context';
import { idParams, noContent } from '../platform/http/schemas';
import { addBlock, listBlocks, removeBlock } from './blockList';
import { listCases } from './cases';
import { fileReport } from './reporting';
import { decide, type Reach } from './verdicts';

export function blockRoutes(app: App, ctx: Context): void {
  app.post(
    '/blocks',
    {
      schema: {
        body: blockInputSchema,
        response: { 200: blockSchema, 201: blockSchema },
      },
    },
    async ({ teacher, body }, reply) => {
      const { block, isNew } = await addBlock(ctx, teacher.uid, body.uid);
      reply.code(isNew ? 201 : 200);
      return block;
    }
  );

  app.get(
    '/blocks',
    {
      schema: {
        querystring: pageQuerySchema,
        response: { 200: pageOf(blockSchema) },
      },
    },
    ({ teacher, query }) => listBlocks(ctx, teacher.uid, query)
  );

  app.delete(
    '/blocks/:id',
    { schema: { params: idParams, response: noContent } },
    async ({ teacher, params }, reply) => {
      await removeBlock(ctx, teacher.uid, params.id);
      return reply.code(204).send();
    }
  );
}

export function reportRoutes(app: App, ctx: Context, reach: Reach): void {
  const config = { access: 'editor' } as const;

  app.post(
    '/reports',
    {
      schema: {
        body: reportInputSchema,
        response: { 200: reportSchema, 201: reportSchema },
      },
    },
    async ({ teacher, body }, reply) => {
      const filed = await fileReport(ctx, reach.reportables, teacher.uid, body);
      reply.code(filed.isNew ? 201 : 200);
      return filed.report;
    }
  );

  app.get(
    '/reports',
    {
      config,
      schema: {
        querystring: reportQuerySchema,
        response: { 200: pageOf(reportCaseSchema) },
      },
    },
    ({ query }) => listCases(ctx, query)
  );

  app.patch(
    '/reports/:id',
    {
      config,
      schema: {
        params: idParams,
        body: verdictInputSchema,
        response: { 200: reportCaseSchema },
      },
    },
    ({ params, body }) => decide(ctx, reach, params.id, body.status)
  );
}
