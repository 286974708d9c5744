import { and, eq, inArray, sql } from 'drizzle-orm';
import { holdAccounts } from '../accounts/locks';
import { accounts } from '../accounts/tables';
import type { Context } from '../platform/context';
import { found, notFound } from '../platform/errors';
import { NO_SUCH_ROUTE } from './findRoutes';
import { isComing } from './liveBookings';
import { bookings, routes, type RouteRow } from './tables';

/**
 * Every change to a route or to its seats takes this lock first. Accounts come
 * before the route, and the driver's keeps the list of passengers from growing.
 */
export async function lockRoute(
  ctx: Context,
  uid: string,
  id: string
): Promise<RouteRow> {
  const { db } = ctx;
  const isThatOne = eq(routes.id, id);
  const driver = db
    .select({ uid: routes.driverUid })
    .from(routes)
    .where(isThatOne);
  await db
    .select({ uid: accounts.uid })
    .from(accounts)
    .where(inArray(accounts.uid, driver))
    .for('no key update');
  await holdAccounts(
    db,
    sql`select ${uid}::uuid union select passenger_uid from ${bookings}
      where ${and(eq(bookings.routeId, id), isComing(ctx))}`
  );
  return found(
    await db.select().from(routes).where(isThatOne).for('update'),
    NO_SUCH_ROUTE
  );
}

export async function lockOwnRoute(
  ctx: Context,
  uid: string,
  id: string
): Promise<RouteRow> {
  const route = await lockRoute(ctx, uid, id);
  if (route.driverUid !== uid) throw notFound(NO_SUCH_ROUTE);
  return route;
}
