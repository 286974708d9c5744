import { filterWindows } from '@trayecto/domain/career/filters';
import type {
  RecordQuery,
  ServiceRecord,
} from '@trayecto/domain/career/record';
import { serviceDaysToDate } from '@trayecto/domain/career/serviceDays';
import {
  daySchema,
  idSchema,
  type Page,
} from '@trayecto/domain/common/schemas';
import { z } from '@trayecto/domain/common/zod';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { cursorOf } from '../../platform/cursor';
import { prepared } from '../../platform/database/prepared';
import { serviceRecords } from '../tables';
import { loadHistory, NEWEST_FIRST, toRecord } from './store';

const cursor = cursorOf(z.tuple([daySchema, idSchema]));
const [FIRST_DAY, LAST_DAY] = ['0001-01-01', '9999-12-31'];
const LAST_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

const pageQuery = prepared(db => {
  const { uid, id, type, startDate, endDate } = serviceRecords;
  const given = sql.placeholder;
  // The same rule as the app's `filterRecords`.
  const lastDay = sql`coalesce(${endDate}, case when ${type} = 'termination'
    then ${startDate} else greatest(${startDate}, ${given('today')}::date) end)`;
  return db
    .select()
    .from(serviceRecords)
    .where(
      and(
        eq(uid, given('uid')),
        sql`(${startDate}, ${id}) < (${given('day')}::date, ${given('id')}::uuid)`,
        sql`${type} = coalesce(${given('type')}::text, ${type})`,
        sql`${startDate} <= ${given('until')}::date`,
        sql`${lastDay} >= ${given('since')}::date`
      )
    )
    .orderBy(...NEWEST_FIRST)
    .limit(given('rows'))
    .prepare('career_page');
});

export async function listRecords(
  { db, clock }: Context,
  uid: string,
  query: RecordQuery
): Promise<Page<ServiceRecord>> {
  const [day, id] = cursor.read(query.cursor) ?? [LAST_DAY, LAST_ID];
  const windows = filterWindows(query);
  const rows = await pageQuery(db).execute({
    uid,
    day,
    id,
    type: query.type ?? null,
    since:
      windows
        .map(window => window.startDate)
        .sort()
        .at(-1) ?? FIRST_DAY,
    until: windows.map(window => window.endDate).sort()[0] ?? LAST_DAY,
    today: clock.today(),
    rows: query.limit + 1,
  });
  return cursor.page(rows.map(toRecord), query.limit, row => [
    row.startDate,
    row.id,
  ]);
}

/** Null for an empty history, which says nothing about the teacher's service. */
export async function daysServedToDate(
  { db, clock }: Context,
  uid: string
): Promise<number | null> {
  const history = await loadHistory(db, uid);
  return history.length > 0 ? serviceDaysToDate(history, clock.today()) : null;
}
