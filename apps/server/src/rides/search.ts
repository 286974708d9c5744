import { weekdayOf } from '@trayecto/domain/common/day';
import { madridDay, madridTime } from '@trayecto/domain/common/madrid';
import {
  idSchema,
  timeSchema,
  type Page,
} from '@trayecto/domain/common/schemas';
import { z } from '@trayecto/domain/common/zod';
import type { Route, RouteSearch } from '@trayecto/domain/rides/route';
import { sql } from 'drizzle-orm';
import { blockedUids } from '../moderation/blocks';
import type { Context } from '../platform/context';
import { cursorOf } from '../platform/cursor';
import { prepared } from '../platform/database/prepared';
import { LOWEST_ID } from './findRoutes';
import { ROUTE_FIELDS, seatDays, toRoute } from './routeView';
import { WORD_KEYS } from './searchKeys';
import { planSearch } from './searchPlan';
import { routeKeys, routes } from './tables';

const cursor = cursorOf(z.tuple([z.int32(), timeSchema, idSchema]));

const given = sql.placeholder;
const keys = sql`${given('keys')}::text[]`;
const direction = sql`${given('direction')}::text`;

/** A route belongs to the first key that it has, so that it is listed once. */
const suits = sql`
  not route.keys && (${keys})[1:wanted.rank - 1]
  and (wanted.key not like ${WORD_KEYS} or route.words like all (${given('words')}::text[]))
  and (route.keys && ${given('passingBy')}::text[]) is not false
  and route.weekdays @> ${given('weekdays')}::text::jsonb
  and (route.direction in (${direction}, 'both') or ${direction} is null)
  and case when ${direction} in ('to_school', 'both') then route.depart_time
    else coalesce(route.return_time, route.depart_time) end > ${given('after')}
  and route.driver_uid not in ${blockedUids(given('uid'))}`;

// The scalar subquery makes it walk the index, whatever the statistics say.
// Each key's routes come in order, and sorting them again would read further keys.
const hits = sql`(
  select wanted.rank, filed.depart_time, filed.route_id
  from unnest(${keys}) with ordinality as wanted (key, rank)
  cross join lateral (
    select depart_time, route_id from ${routeKeys} as filed
    where filed.key = wanted.key
      and (filed.depart_time, filed.route_id) > (
        case when wanted.rank = ${given('rank')} then ${given('time')} else '' end,
        ${given('id')}::uuid)
      and (select ${suits} from ${routes} as route where route.id = filed.route_id)
    order by depart_time, route_id
    limit ${given('rows')}
  ) as filed
  where wanted.rank >= ${given('rank')}
  order by wanted.rank
  limit ${given('rows')}
) as hit`;

const findRoutes = prepared(db =>
  db
    .select({ ...ROUTE_FIELDS, rank: sql<number>`hit.rank::int` })
    .from(routes)
    .innerJoin(hits, sql`hit.route_id = ${routes.id}`)
    .orderBy(sql`hit.rank, hit.depart_time, hit.route_id`)
    .prepare('search_routes')
);

/** Open routes that have yet to leave: the closest match first, then by time. */
export async function searchRoutes(
  ctx: Context,
  uid: string,
  query: RouteSearch
): Promise<Page<Route>> {
  const { date, limit } = query;
  const now = ctx.clock.now();
  const today = madridDay(now);
  const [rank, time, id] = cursor.read(query.cursor) ?? [0, '', LOWEST_ID];
  if (date && (date < today || weekdayOf(date) > 5))
    return { items: [], nextCursor: null };

  const plan = await planSearch(ctx, query);
  const rows = await findRoutes(ctx.db).execute({
    ...plan,
    ...seatDays(now, date),
    words: plan.words.map(word => `% ${word}%`),
    weekdays: JSON.stringify(date ? [weekdayOf(date)] : []),
    direction: query.direction ?? null,
    after: date === today ? madridTime(now) : '',
    uid,
    rank,
    time,
    id,
    rows: limit + 1,
  });
  const page = cursor.page(rows, limit, row => [
    row.rank,
    row.departTime,
    row.id,
  ]);
  return { ...page, items: page.items.map(row => toRoute(row, now, query)) };
}
