import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  holidayScopeSchema,
  type Holiday,
} from '@trayecto/domain/calendar/holiday';
import { daySchema } from '@trayecto/domain/common/schemas';
import { z } from '@trayecto/domain/common/zod';
import { parse } from 'csv-parse/sync';
import { findMunicipality } from '../places/municipalities';
import { OperatorError } from '../platform/errors';
import { localHoliday } from './localHoliday';

/** The holidays that ship with the server, by id. */
export type Bundled = ReadonlyMap<string, Holiday>;

/** The official table gives local holidays no names. */
const LOCAL_NAME = 'Fiesta local';
const LOCAL_FILE = /^local-holidays-\d{4}\.csv$/;

const officialRow = z
  .object({
    date: daySchema,
    name: z.string().min(1),
    scope: holidayScopeSchema.exclude(['local']),
    region: z.string(),
  })
  .transform(({ region, ...row }): Holiday => ({
    id: `${region || 'ES'}-${row.date}`,
    ...row,
    region: region || null,
    province: null,
    locality: null,
    municipality: null,
  }));

const localRow = z
  .object({
    date: daySchema,
    municipality_code: z.string().refine(findMunicipality),
  })
  .transform(({ date, municipality_code: municipality }) =>
    localHoliday({ municipality, date }, LOCAL_NAME)
  );

function readRows(file: string, schema: z.ZodType<Holiday>): Holiday[] {
  const rows: unknown[] = parse(readFileSync(file), {
    columns: true,
    bom: true,
    trim: true,
    skip_empty_lines: true,
  });
  return rows.map(row => {
    const { data } = schema.safeParse(row);
    if (data) return data;
    throw new OperatorError(`${file} has a bad row: ${JSON.stringify(row)}`);
  });
}

export function readBundled(folder: string): Bundled {
  const holidays = [
    ...readRows(join(folder, 'holidays.csv'), officialRow),
    ...readdirSync(folder)
      .filter(name => LOCAL_FILE.test(name))
      .flatMap(name => readRows(join(folder, name), localRow)),
  ];
  return new Map(holidays.map(holiday => [holiday.id, holiday]));
}
