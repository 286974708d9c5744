import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Holiday } from '@trayecto/domain/calendar/holiday';
import { PROVINCES } from '@trayecto/domain/catalogue/provinces';
import type { Day } from '@trayecto/domain/common/day';
import { fold } from '@trayecto/domain/common/text';
import { findMunicipality } from '../places/municipalities';
import { csvRows, type CsvRow } from '../platform/csvTable';
import { OperatorError } from '../platform/errors';
import { tidy } from '../platform/textFiles';
import { readDate } from '../platform/writtenDates';
import { localHoliday } from './localHoliday';

/** The holidays that ship with the server, by id. */
export type Bundled = ReadonlyMap<string, Holiday>;

/** The official table gives local holidays no names. */
const LOCAL_NAME = 'Fiesta local';
const LOCAL_FILE = /^local-holidays-\d{4}\.csv$/i;
const REGIONS = new Set(PROVINCES.map(province => province.region));

const OFFICIAL = {
  date: 'date',
  name: 'name',
  scope: 'scope',
  region: 'region',
};
const LOCAL = { date: 'date', municipality: 'municipality_code' };

function refuse({ number }: { number: number }, cause: string): never {
  throw new OperatorError(`Row ${number}: ${cause}.`);
}

const dayOf = (row: CsvRow<'date'>): Day =>
  readDate(row.date) ??
  refuse(row, `"${row.date}" is not a date, with the day before the month`);

function official(row: CsvRow<keyof typeof OFFICIAL>): Holiday {
  const [date, name, scope] = [dayOf(row), tidy(row.name), fold(row.scope)];
  const region = row.region.toUpperCase() || null;
  if (!name) refuse(row, 'the name is empty');
  if (scope !== 'national' && scope !== 'regional')
    refuse(row, `the scope "${row.scope}" is neither national nor regional`);
  if (scope === 'national' ? region : !REGIONS.has(region ?? ''))
    refuse(row, `a ${scope} holiday cannot have the region "${row.region}"`);
  const nowhere = { province: null, locality: null, municipality: null };
  return {
    id: `${region ?? 'ES'}-${date}`,
    date,
    name,
    scope,
    region,
    ...nowhere,
  };
}

function local(row: CsvRow<keyof typeof LOCAL>): Holiday {
  // Spreadsheets drop the leading zero of Almería's codes.
  const municipality = row.municipality.padStart(5, '0');
  if (!findMunicipality(municipality))
    refuse(row, `"${row.municipality}" is no municipality's INE code`);
  return localHoliday({ municipality, date: dayOf(row) }, LOCAL_NAME);
}

function readHolidays<Field extends string>(
  file: string,
  headings: Record<Field, string>,
  toHoliday: (row: CsvRow<Field>) => Holiday
): Holiday[] {
  try {
    const rows = csvRows(readFileSync(file), 'a table of holidays', headings);
    return rows.map(toHoliday);
  } catch (error) {
    if (!(error instanceof OperatorError)) throw error;
    throw new OperatorError(`${file}: ${error.message}`);
  }
}

export function readBundled(folder: string): Bundled {
  const holidays = [
    ...readHolidays(join(folder, 'holidays.csv'), OFFICIAL, official),
    ...readdirSync(folder)
      .filter(name => LOCAL_FILE.test(name))
      .flatMap(name => readHolidays(join(folder, name), LOCAL, local)),
  ];
  return new Map(holidays.map(holiday => [holiday.id, holiday]));
}
