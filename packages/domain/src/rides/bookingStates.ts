import type { BookingState, RideRole } from './booking';

interface Timed {
  state: BookingState;
  departsAt: Date | string;
}

/** The states that hold a passenger's one booking for a date and direction. */
export const LIVE_STATES: BookingState[] = ['pending', 'accepted'];

const hasDeparted = (booking: Timed, now: Date): boolean =>
  new Date(booking.departsAt) <= now;

/** An unanswered request expires at the departure, whatever is stored. */
export function stateAt(booking: Timed, now: Date): BookingState {
  return booking.state === 'pending' && hasDeparted(booking, now)
    ? 'expired'
    : booking.state;
}

export function allowedStates(
  booking: Timed,
  role: RideRole,
  now: Date
): BookingState[] {
  if (hasDeparted(booking, now)) return [];
  if (role === 'driver')
    return booking.state === 'pending' ? ['accepted', 'declined'] : [];
  return LIVE_STATES.includes(booking.state) ? ['cancelled'] : [];
}
