import type { BookingState } from '@trayecto/domain/rides/booking';
import { allowedStates, stateAt } from '@trayecto/domain/rides/bookingStates';
import { and, eq, or } from 'drizzle-orm';
import { inTransaction, type Context } from '../platform/context';
import { conflict, found } from '../platform/errors';
import { requireSeat } from './freeSeat';
import { lockRoute } from './lockRoute';
import { announce, type BookingEvent } from './notices';
import { bookings, type BookingRow } from './tables';

const NO_SUCH_BOOKING = 'Esta reserva ya no existe.';

const REFUSALS: Record<BookingState, string> = {
  pending:
    'Quien conduce acepta o rechaza una solicitud, y quien viaja la cancela.',
  accepted: 'La reserva ya está aceptada: solo puede cancelarla quien viaja.',
  declined: 'La solicitud ya se ha rechazado.',
  cancelled: 'La reserva ya se ha cancelado.',
  expired: 'La solicitud ha caducado.',
};

function refusal(booking: BookingRow, now: Date): string {
  const state = stateAt(booking, now);
  return state === 'accepted' && booking.departsAt <= now
    ? 'Ese viaje ya ha salido.'
    : REFUSALS[state];
}

export function changeBooking(
  outer: Context,
  uid: string,
  id: string,
  state: BookingState
): Promise<void> {
  const isTheirs = and(
    eq(bookings.id, id),
    or(eq(bookings.passengerUid, uid), eq(bookings.driverUid, uid))
  );
  return inTransaction(outer, async ctx => {
    const { db, clock } = ctx;
    const { routeId } = found(
      await db.select().from(bookings).where(isTheirs),
      NO_SUCH_BOOKING
    );
    const route = routeId && (await lockRoute(ctx, uid, routeId));
    // Read again: it may have changed while the route's lock was awaited.
    const booking = found(
      await db.select().from(bookings).where(isTheirs).for('update'),
      NO_SUCH_BOOKING
    );
    const role = booking.passengerUid === uid ? 'passenger' : 'driver';
    if (!route || !allowedStates(booking, role, clock.now()).includes(state))
      throw conflict('BAD_TRANSITION', refusal(booking, clock.now()));
    if (state === 'accepted')
      await requireSeat(db, route, booking.date, booking.direction);
    await db.update(bookings).set({ state }).where(isTheirs);
    await announce(ctx, state as BookingEvent, booking);
  });
}
