import { randomUUID } from 'node:crypto';
import { toCents } from '@trayecto/domain/rides/cost';
import type { RouteInput, StopInput } from '@trayecto/domain/rides/route';
import { isSameStop } from '@trayecto/domain/rides/stops';
import { eq } from 'drizzle-orm';
import { inTransaction, type Context } from '../platform/context';
import type { Db } from '../platform/database/types';
import { found } from '../platform/errors';
import { routeClosed } from './closeRoute';
import { locateSchool } from './destination';
import { followEdit } from './followEdit';
import { lockOwnRoute } from './lockRoute';
import { searchTermsOf } from './searchKeys';
import { routeKeys, routes, type RouteRow, type StoredStop } from './tables';

/** Stops that stay keep their id, and with it their bookings. */
function identify(stops: StopInput[], before: StoredStop[]): StoredStop[] {
  const unclaimed = new Set(before);
  return stops.map(stop => {
    const alike = [...unclaimed].filter(old => isSameStop(old, stop));
    const old = alike.find(each => each.id === stop.id) ?? alike[0];
    if (old) unclaimed.delete(old);
    return { ...stop, id: old?.id ?? randomUUID() };
  });
}

type Columns = Omit<RouteRow, 'id' | 'driverUid' | 'isClosed' | 'createdAt'>;

export function routeColumns(
  { costPerTrip, ...input }: RouteInput,
  destination: Pick<RouteRow, 'municipality' | 'schoolPoint'>,
  stopsBefore: StoredStop[] = []
): Columns {
  const departTime = (input.departTime ?? input.returnTime)!;
  const route = {
    ...input,
    ...destination,
    weekdays: [...new Set(input.weekdays)].sort(),
    departTime,
    returnTime:
      input.direction === 'to_school' ? null : (input.returnTime ?? null),
    costCents: toCents(costPerTrip),
    stops: identify(input.stops, stopsBefore),
  };
  return { ...route, ...searchTermsOf(route) };
}

async function fileRoute(tx: Db, route: RouteRow): Promise<void> {
  const { id: routeId, departTime } = route;
  await tx.delete(routeKeys).where(eq(routeKeys.routeId, routeId));
  await tx
    .insert(routeKeys)
    .values(route.keys.map(key => ({ key, departTime, routeId })));
}

export async function createRoute(
  ctx: Context,
  driverUid: string,
  input: RouteInput
): Promise<RouteRow> {
  const columns = routeColumns(input, await locateSchool(ctx, input));
  return ctx.db.transaction(async tx => {
    const route = found(
      await tx
        .insert(routes)
        .values({ ...columns, driverUid, createdAt: ctx.clock.now() })
        .returning()
    );
    await fileRoute(tx, route);
    return route;
  });
}

export async function updateRoute(
  ctx: Context,
  driverUid: string,
  id: string,
  input: RouteInput
): Promise<void> {
  const destination = await locateSchool(ctx, input);
  await inTransaction(ctx, async inner => {
    const before = await lockOwnRoute(inner, driverUid, id);
    if (before.isClosed) throw routeClosed();
    const columns = routeColumns(input, destination, before.stops);
    const after = { ...before, ...columns };
    await inner.db.update(routes).set(columns).where(eq(routes.id, id));
    await fileRoute(inner.db, after);
    await followEdit(inner, before, after);
  });
}
