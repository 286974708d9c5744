import {
  idSchema,
  timeSchema,
  type Page,
  type PageQuery,
} from '@trayecto/domain/common/schemas';
import { z } from '@trayecto/domain/common/zod';
import type { Route, TripQuery } from '@trayecto/domain/rides/route';
import { and, eq, not, sql } from 'drizzle-orm';
import { blockedBetween } from '../moderation/blocks';
import type { Context } from '../platform/context';
import { cursorOf } from '../platform/cursor';
import { prepared } from '../platform/database/prepared';
import { found } from '../platform/errors';
import { ROUTE_FIELDS, seatDays, toRoute } from './routeView';
import { routes } from './tables';

export const NO_SUCH_ROUTE = 'Esta ruta ya no existe.';
export const LOWEST_ID = '00000000-0000-0000-0000-000000000000';

const visibleRoute = prepared(db =>
  db
    .select(ROUTE_FIELDS)
    .from(routes)
    .where(
      and(
        eq(routes.id, sql.placeholder('id')),
        not(blockedBetween(routes.driverUid, sql.placeholder('uid')))
      )
    )
    .prepare('visible_route')
);

export async function getRoute(
  { db, clock }: Context,
  uid: string,
  id: string,
  asked: TripQuery = {}
): Promise<Route> {
  const now = clock.now();
  const rows = await visibleRoute(db).execute({
    id,
    uid,
    ...seatDays(now, asked.date),
  });
  return toRoute(found(rows, NO_SUCH_ROUTE), now, asked);
}

const cursor = cursorOf(z.tuple([z.boolean(), timeSchema, idSchema]));

const driversRoutes = prepared(db =>
  db
    .select(ROUTE_FIELDS)
    .from(routes)
    .where(
      and(
        eq(routes.driverUid, sql.placeholder('uid')),
        sql`(${routes.isClosed}, ${routes.departTime}, ${routes.id}) >
          (${sql.placeholder('isClosed')}, ${sql.placeholder('time')}, ${sql.placeholder('id')})`
      )
    )
    .orderBy(routes.isClosed, routes.departTime, routes.id)
    .limit(sql.placeholder('rows'))
    .prepare('drivers_routes')
);

/** Closed ones last. */
export async function listOwnRoutes(
  { db, clock }: Context,
  uid: string,
  query: PageQuery
): Promise<Page<Route>> {
  const now = clock.now();
  const [isClosed, time, id] = cursor.read(query.cursor) ?? [
    false,
    '',
    LOWEST_ID,
  ];
  const rows = await driversRoutes(db).execute({
    uid,
    isClosed,
    time,
    id,
    rows: query.limit + 1,
    ...seatDays(now),
  });
  return cursor.page(
    rows.map(row => toRoute(row, now)),
    query.limit,
    route => [route.status === 'closed', route.departTime, route.id]
  );
}
