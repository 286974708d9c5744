import { idSchema } from '@trayecto/domain/common/schemas';
import type { BookingInput } from '@trayecto/domain/rides/booking';
import type { Leg } from '@trayecto/domain/rides/route';
import { departureOf, legsOf, runsOn } from '@trayecto/domain/rides/timetable';
import { and, eq, lte } from 'drizzle-orm';
import { isBlocked } from '../moderation/blocks';
import { inTransaction, type Context } from '../platform/context';
import { conflict, invalid, notFound } from '../platform/errors';
import { routeClosed } from './closeRoute';
import { NO_SUCH_ROUTE } from './findRoutes';
import { requireSeat } from './freeSeat';
import { lockRoute } from './lockRoute';
import { announce, journeyOf } from './notices';
import { bookings, type RouteRow } from './tables';

function checkRequest(
  route: RouteRow,
  { stopId, date, direction }: BookingInput,
  now: Date
): void {
  if (route.isClosed) throw routeClosed();
  if (!route.stops.some(stop => stop.id === stopId))
    throw invalid('stopId', 'Esa parada no es de esta ruta.');
  for (const leg of legsOf(direction)) {
    if (!legsOf(route.direction).includes(leg))
      throw invalid('direction', 'La ruta no se hace en ese sentido.');
    if (!runsOn(route, date, leg))
      throw invalid('date', 'La ruta no se hace ese día de la semana.');
    if (departureOf(route, date, leg) <= now)
      throw invalid('date', 'Ese viaje ya ha salido.');
  }
}

async function insertRequest(
  { db, clock }: Context,
  route: RouteRow,
  passengerUid: string,
  { stopId, date }: BookingInput,
  direction: Leg
): Promise<string> {
  const [booking] = await db
    .insert(bookings)
    .values({
      routeId: route.id,
      driverUid: route.driverUid,
      passengerUid,
      stopId,
      date,
      direction,
      state: 'pending',
      departsAt: departureOf(route, date, direction),
      createdAt: clock.now(),
    })
    // The route's lock cannot stop requests to several routes; the index does.
    .onConflictDoNothing()
    .returning({ id: bookings.id });
  if (booking) return booking.id;
  throw conflict(
    'DUPLICATE',
    `Ya tienes una reserva para ${journeyOf({ date, direction })}.`
  );
}

/** Gives the new bookings' ids: two for a round trip, which is all or nothing. */
export async function requestSeat(
  outer: Context,
  uid: string,
  input: BookingInput
): Promise<string[]> {
  if (!idSchema.safeParse(input.routeId).success) throw notFound(NO_SUCH_ROUTE);
  return inTransaction(outer, async ctx => {
    const route = await lockRoute(ctx, uid, input.routeId);
    const { driverUid } = route;
    if (driverUid === uid)
      throw conflict('OWN_ROUTE', 'No puedes reservar en tu propia ruta.');
    if (await isBlocked(ctx.db, uid, driverUid)) throw notFound(NO_SUCH_ROUTE);
    checkRequest(route, input, ctx.clock.now());

    // An expired request must leave the unique index before a new one enters.
    await ctx.db
      .update(bookings)
      .set({ state: 'expired' })
      .where(
        and(
          eq(bookings.passengerUid, uid),
          eq(bookings.date, input.date),
          eq(bookings.state, 'pending'),
          lte(bookings.departsAt, ctx.clock.now())
        )
      );
    const ids: string[] = [];
    for (const leg of legsOf(input.direction)) {
      ids.push(await insertRequest(ctx, route, uid, input, leg));
      await requireSeat(ctx.db, route, input.date, leg);
    }
    await announce(ctx, 'requested', {
      ...input,
      id: ids[0]!,
      driverUid,
      passengerUid: uid,
    });
    return ids;
  });
}
