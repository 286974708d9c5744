import {
  adjustmentInputSchema,
  allRecordsSchema,
  coverInputSchema,
  coverResultSchema,
  recordInputSchema,
  recordPatchSchema,
  recordQuerySchema,
  serviceRecordSchema,
} from '@trayecto/domain/career/record';
import { summarizeCareer } from '@trayecto/domain/career/summary';
import { careerSummarySchema } from '@trayecto/domain/career/summarySchema';
import { pageOf } from '@trayecto/domain/common/schemas';
import type { App } from '../../platform/area';
import type { Context } from '../../platform/context';
import { idParams, noContent } from '../../platform/http/schemas';
import { coverAppointments } from './cover';
import {
  addRecord,
  adjustRecord,
  deleteRecord,
  editRecord,
  findRecord,
} from './edit';
import { historyCsv } from './exportCsv';
import { listRecords } from './list';
import { loadHistory } from './store';

export function historyRoutes(app: App, ctx: Context): void {
  const { db, clock } = ctx;
  app.get(
    '/service-records',
    {
      schema: {
        querystring: recordQuerySchema,
        response: { 200: pageOf(serviceRecordSchema) },
      },
    },
    ({ teacher, query }) => listRecords(ctx, teacher.uid, query)
  );
  app.get(
    '/service-records/all',
    { schema: { response: { 200: allRecordsSchema } } },
    async ({ teacher }) => ({ items: await loadHistory(db, teacher.uid) })
  );
  app.get(
    '/service-records/summary',
    { schema: { response: { 200: careerSummarySchema } } },
    async ({ teacher }) =>
      summarizeCareer(await loadHistory(db, teacher.uid), clock.today())
  );
  app.get('/service-records/export', async ({ teacher }, reply) =>
    reply
      .type('text/csv; charset=utf-8')
      .header(
        'content-disposition',
        `attachment; filename="trayecto-carrera-${clock.today()}.csv"`
      )
      .send(historyCsv(await loadHistory(db, teacher.uid)))
  );
  app.post(
    '/service-records/cover',
    {
      schema: {
        body: coverInputSchema.nullish(),
        response: { 200: coverResultSchema },
      },
    },
    ({ teacher, body }) => coverAppointments(ctx, teacher.uid, body ?? {})
  );
}

export function recordRoutes(app: App, { db }: Context): void {
  const response = { 200: serviceRecordSchema };
  app.post(
    '/service-records',
    {
      schema: {
        body: recordInputSchema,
        response: { 201: serviceRecordSchema },
      },
    },
    async ({ teacher, body }, reply) =>
      reply.code(201).send(await addRecord(db, teacher.uid, body))
  );
  app.get(
    '/service-records/:id',
    { schema: { params: idParams, response } },
    ({ teacher, params }) => findRecord(db, teacher.uid, params.id)
  );
  app.patch(
    '/service-records/:id',
    { schema: { params: idParams, body: recordPatchSchema, response } },
    ({ teacher, params, body }) => editRecord(db, teacher.uid, params.id, body)
  );
  app.post(
    '/service-records/:id/adjustment',
    { schema: { params: idParams, body: adjustmentInputSchema, response } },
    ({ teacher, params, body }) =>
      adjustRecord(db, teacher.uid, params.id, body)
  );
  app.delete(
    '/service-records/:id',
    { schema: { params: idParams, response: noContent } },
    async ({ teacher, params }, reply) => {
      await deleteRecord(db, teacher.uid, params.id);
      return reply.code(204).send();
    }
  );
}
