import {
  holidayScopeSchema,
  type Holiday,
  type HolidayYear,
} from '@trayecto/domain/calendar/holiday';
import { findProvince } from '@trayecto/domain/catalogue/provinces';
import { dayOf } from '@trayecto/domain/common/day';
import { and, between, eq, sql } from 'drizzle-orm';
import { prepared } from '../platform/database/prepared';
import type { Db } from '../platform/database/types';
import type { Bundled } from './bundled';
import { idOf, localHoliday, type TownDay } from './localHoliday';
import { holidayEdits } from './tables';

type Edit = TownDay & { name: string | null };

const { municipality, date, name } = holidayEdits;

const editsOfYear = prepared(db =>
  db
    .select({ municipality, date, name })
    .from(holidayEdits)
    .where(
      and(
        eq(holidayEdits.province, sql.placeholder('province')),
        between(date, sql.placeholder('from'), sql.placeholder('to'))
      )
    )
    .orderBy(date, municipality)
    .prepare('holiday_edits_of_year')
);

const breadth = ({ scope }: Holiday): number =>
  holidayScopeSchema.options.indexOf(scope);

const inCalendarOrder = (a: Holiday, b: Holiday): number =>
  a.date.localeCompare(b.date) ||
  breadth(a) - breadth(b) ||
  (a.locality ?? '').localeCompare(b.locality ?? '', 'es');

function composeYear(
  bundled: Bundled,
  edits: Edit[],
  province: string,
  year: number
): HolidayYear {
  const region = findProvince(province)?.region;
  const edited = new Set(edits.map(idOf));
  const kept = [...bundled.values()].filter(
    holiday =>
      holiday.date.startsWith(`${year}-`) &&
      (holiday.region ?? region) === region &&
      (holiday.province ?? province) === province &&
      !edited.has(holiday.id)
  );
  const added = edits.flatMap(edit =>
    edit.name === null ? [] : localHoliday(edit, edit.name)
  );
  return {
    items: [...kept, ...added].sort(inCalendarOrder),
    hasOfficialTable: kept.some(holiday => holiday.scope === 'national'),
  };
}

/**
 * Gives a province's year as JSON. Every dashboard asks for its hundreds of
 * days, so they are serialised once; the few edits are read each time, which
 * keeps several servers in step.
 */
export function yearReader(
  db: Db,
  bundled: Bundled
): (province: string, year: number) => Promise<Buffer> {
  const answers = new Map<string, { version: string; json: Buffer }>();
  return async (province, year) => {
    const edits = await editsOfYear(db).execute({
      province,
      from: dayOf(year, 1, 1),
      to: dayOf(year, 12, 31),
    });
    const key = `${province}-${year}`;
    const version = JSON.stringify(edits);
    const known = answers.get(key);
    if (known?.version === version) return known.json;
    const json = Buffer.from(
      JSON.stringify(composeYear(bundled, edits, province, year))
    );
    answers.set(key, { version, json });
    return json;
  };
}
