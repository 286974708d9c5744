import { departureOf, runsOn } from '@trayecto/domain/rides/timetable';
import { eq } from 'drizzle-orm';
import { lockInboxes } from '../notifications/notify';
import type { Context } from '../platform/context';
import { conflict } from '../platform/errors';
import { comingBookings, endBookings } from './liveBookings';
import { announce, journeyOf } from './notices';
import {
  bookings,
  type BookingRow,
  type RouteRow,
  type StoredStop,
} from './tables';

const stopOf = (route: RouteRow, booking: BookingRow): StoredStop | undefined =>
  route.stops.find(stop => stop.id === booking.stopId);

/** Why the edited route could not honour an accepted booking, if so. */
function objection(
  booking: BookingRow,
  accepted: BookingRow[],
  before: RouteRow,
  after: RouteRow
): string | undefined {
  const { date, direction } = booking;
  const journey = journeyOf(booking);
  if (!stopOf(after, booking))
    return `No puedes quitar la parada «${stopOf(before, booking)?.label}»: tiene una reserva aceptada para ${journey}.`;
  if (!runsOn(after, date, direction))
    return `No puedes quitar ese día o ese sentido: hay una reserva aceptada para ${journey}.`;
  const taken = accepted.filter(
    each => each.date === date && each.direction === direction
  ).length;
  if (taken > after.seats)
    return `No puedes dejar menos de ${taken} plazas: son las que has aceptado para ${journey}.`;
}

/** What a passenger counted on. */
const termsOf = (route: RouteRow, booking: BookingRow): string =>
  JSON.stringify([
    departureOf(route, booking.date, booking.direction),
    booking.direction === 'to_school' && stopOf(route, booking)?.offsetMin,
    route.schoolName,
    route.costCents,
  ]);

/**
 * Refuses an edit that would strand an accepted passenger. Otherwise it declines
 * the requests that no longer fit, moves the rest, and tells whoever is affected.
 */
export async function followEdit(
  ctx: Context,
  before: RouteRow,
  after: RouteRow
): Promise<void> {
  const coming = await comingBookings(ctx, eq(bookings.routeId, after.id));
  const accepted = coming.filter(booking => booking.state === 'accepted');
  for (const booking of accepted) {
    const reason = objection(booking, accepted, before, after);
    if (reason) throw conflict('HAS_BOOKINGS', reason);
  }

  await lockInboxes(
    ctx.db,
    coming.map(booking => booking.passengerUid)
  );
  const told = new Set<string>();
  for (const booking of coming) {
    const { date, direction, passengerUid } = booking;
    if (!stopOf(after, booking) || !runsOn(after, date, direction)) {
      await endBookings(ctx, [booking], 'declined');
      await announce(ctx, 'declined', booking);
    } else if (termsOf(before, booking) !== termsOf(after, booking)) {
      await ctx.db
        .update(bookings)
        .set({ departsAt: departureOf(after, date, direction) })
        .where(eq(bookings.id, booking.id));
      if (!told.has(passengerUid)) await announce(ctx, 'changed', booking);
      told.add(passengerUid);
    }
  }
}
