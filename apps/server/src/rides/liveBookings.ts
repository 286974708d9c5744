import type { BookingState } from '@trayecto/domain/rides/booking';
import { LIVE_STATES } from '@trayecto/domain/rides/bookingStates';
import { and, gt, inArray, type SQL } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { bookings, type BookingRow } from './tables';

/** Pending or accepted, and yet to leave. */
export const isComing = ({ clock }: Context): SQL | undefined =>
  and(
    inArray(bookings.state, LIVE_STATES),
    gt(bookings.departsAt, clock.now())
  );

export function comingBookings(
  ctx: Context,
  whose: SQL
): Promise<BookingRow[]> {
  return ctx.db
    .select()
    .from(bookings)
    .where(and(whose, isComing(ctx)))
    .orderBy(bookings.departsAt);
}

export async function endBookings(
  { db }: Context,
  list: BookingRow[],
  state: BookingState
): Promise<void> {
  const ids = list.map(booking => booking.id);
  if (ids.length > 0)
    await db.update(bookings).set({ state }).where(inArray(bookings.id, ids));
}
