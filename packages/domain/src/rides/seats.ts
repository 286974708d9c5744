import type { Day } from '../common/day';
import type { Leg, Route, TripQuery } from './route';
import {
  departureOf,
  departureTime,
  legsOf,
  nextDepartures,
  runsOn,
  type Timetable,
} from './timetable';

export type AcceptedCount = (date: Day, leg: Leg) => number;

type Availability = Pick<Route, 'status' | 'date' | 'freeSeats' | 'trips'>;

/**
 * A route's seats on the day asked for, or else on its next trip. It is `full`
 * when the next occurrence of every weekday and leg has none.
 */
export function availabilityOf(
  route: Timetable & { seats: number; isClosed: boolean },
  accepted: AcceptedCount,
  asked: TripQuery,
  now: Date
): Availability {
  const free: AcceptedCount = (date, leg) =>
    Math.max(0, route.seats - accepted(date, leg));
  const coming = nextDepartures(route, now);
  // Once today's way out has left, only a search for the way back means today.
  const [wanted] = legsOf(asked.direction ?? route.direction);
  const next = coming.find(each => each.direction === wanted) ?? coming[0]!;
  const date = asked.date ?? next.date;
  if (route.isClosed)
    return { status: 'closed', date, freeSeats: 0, trips: [] };

  const trips = legsOf(route.direction)
    .filter(leg => runsOn(route, date, leg))
    .filter(leg => departureOf(route, date, leg) > now)
    .map(leg => ({
      direction: leg,
      time: departureTime(route, leg),
      freeSeats: free(date, leg),
    }));
  const counts = legsOf(asked.direction ?? 'both').map(
    leg => trips.find(trip => trip.direction === leg)?.freeSeats ?? 0
  );
  const isFull = coming.every(each => free(each.date, each.direction) === 0);
  return {
    status: isFull ? 'full' : 'open',
    date,
    freeSeats: asked.direction ? Math.min(...counts) : Math.max(...counts),
    trips,
  };
}
