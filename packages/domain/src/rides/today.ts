import type { Day } from '../common/day';
import type { Time } from '../common/madrid';
import type { Booking } from './booking';
import { LIVE_STATES } from './bookingStates';
import type { Leg, Route } from './route';
import { departureTime, legsOf, runsOn } from './timetable';

export type TodaysRide = { direction: Leg; time: Time } & (
  { booking: Booking } | { route: Route; passengers: number }
);

interface Rides {
  /** A teacher's own routes, the bookings on them, and theirs as a passenger. */
  routes: Route[];
  received: Booking[];
  sent: Booking[];
}

/** What a teacher drives or rides in on a day, by time. */
export function todaysRides(
  today: Day,
  { routes, received, sent }: Rides
): TodaysRide[] {
  const seated = received.filter(
    each => each.date === today && each.state === 'accepted'
  );
  const driving = routes
    .filter(route => route.status !== 'closed')
    .flatMap(route =>
      legsOf(route.direction)
        .filter(leg => runsOn(route, today, leg))
        .map(direction => ({
          direction,
          time: departureTime(route, direction),
          route,
          passengers: seated.filter(
            each => each.routeId === route.id && each.direction === direction
          ).length,
        }))
    );
  const riding = sent
    .filter(each => each.date === today && LIVE_STATES.includes(each.state))
    .map(booking => ({
      direction: booking.direction,
      time: booking.pickupTime,
      booking,
    }));
  return [...driving, ...riding].sort((a, b) => (a.time < b.time ? -1 : 1));
}
