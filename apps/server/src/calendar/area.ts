import {
  holidayInputSchema,
  holidayPatchSchema,
  holidayQuerySchema,
  holidaySchema,
  holidayYearSchema,
} from '@trayecto/domain/calendar/holiday';
import { dayParts } from '@trayecto/domain/common/day';
import { z } from '@trayecto/domain/common/zod';
import type { Area } from '../platform/area';
import { invalid } from '../platform/errors';
import { noContent } from '../platform/http/schemas';
import { sendJson } from '../platform/http/sendJson';
import { dataFile } from '../platform/paths';
import { readBundled } from './bundled';
import { addHoliday, correctHoliday, removeHoliday } from './edit';
import { yearReader } from './years';

const params = z.object({ id: z.string() });
const config = { access: 'editor' } as const;

export const calendarArea: Area = {
  routes(app, { db, clock }) {
    const bundled = readBundled(dataFile('.'));
    const readYear = yearReader(db, bundled);

    app.get(
      '/holidays',
      {
        schema: {
          querystring: holidayQuerySchema,
          response: { 200: holidayYearSchema },
        },
      },
      async ({ teacher, query }, reply) => {
        const province = query.province ?? teacher.province;
        if (!province) throw invalid('province', 'Elige una provincia');
        const year = query.year ?? dayParts(clock.today())[0];
        return sendJson(reply, await readYear(province, year));
      }
    );

    app.post(
      '/holidays',
      {
        config,
        schema: { body: holidayInputSchema, response: { 201: holidaySchema } },
      },
      async ({ body }, reply) =>
        reply.code(201).send(await addHoliday(db, body))
    );

    app.patch(
      '/holidays/:id',
      {
        config,
        schema: {
          params,
          body: holidayPatchSchema,
          response: { 200: holidaySchema },
        },
      },
      request => correctHoliday(db, bundled, request.params.id, request.body)
    );

    app.delete(
      '/holidays/:id',
      { config, schema: { params, response: noContent } },
      async (request, reply) => {
        await removeHoliday(db, bundled, request.params.id);
        return reply.code(204).send();
      }
    );
  },
};
