import {
  addDays,
  dayFromNumber,
  dayNumber,
  weekdayOf,
  type Day,
} from '../common/day';
import {
  madridDay,
  madridInstant,
  minutesOf,
  timeOf,
  type Time,
} from '../common/madrid';
import type { Direction, Leg, Route } from './route';

export type Timetable = Pick<
  Route,
  'direction' | 'weekdays' | 'departTime' | 'returnTime'
>;

export function legsOf(direction: Direction): Leg[] {
  return direction === 'both' ? ['to_school', 'return'] : [direction];
}

/** When the car leaves the origin or, on the way back, the school. */
export function departureTime(route: Timetable, leg: Leg): Time {
  return (leg === 'return' && route.returnTime) || route.departTime;
}

export function departureOf(route: Timetable, date: Day, leg: Leg): Date {
  return madridInstant(date, departureTime(route, leg));
}

export function runsOn(route: Timetable, date: Day, leg: Leg): boolean {
  return (
    route.weekdays.includes(weekdayOf(date)) &&
    legsOf(route.direction).includes(leg)
  );
}

export interface Departure {
  date: Day;
  direction: Leg;
}

/** The next occurrence of each weekday and leg, soonest first. */
export function nextDepartures(route: Timetable, now: Date): Departure[] {
  const today = madridDay(now);
  const [first, firstWeekday] = [dayNumber(today), weekdayOf(today)];
  const legs = legsOf(route.direction);
  const departures: Departure[] = [];
  for (let ahead = 0; ahead <= 7; ahead++) {
    if (!route.weekdays.includes((firstWeekday + ahead) % 7 || 7)) continue;
    const date = dayFromNumber(first + ahead);
    for (const direction of legs)
      if (ahead > 0 || departureOf(route, date, direction) > now)
        departures.push({ date, direction });
  }
  return departures.slice(0, legs.length * route.weekdays.length);
}

/** The next day that the route runs or, with -1, the one before. */
export function neighbourDay(route: Timetable, date: Day, step: 1 | -1): Day {
  const day = addDays(date, step);
  return route.weekdays.includes(weekdayOf(day))
    ? day
    : neighbourDay(route, day, step);
}

/** When the car passes a stop on the way to school. */
export function timeAtStop(departTime: Time, offsetMin: number): Time {
  return timeOf(minutesOf(departTime) + offsetMin);
}
