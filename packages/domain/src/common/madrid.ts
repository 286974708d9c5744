import {
  addDays,
  dayFromNumber,
  dayNumber,
  dayOf,
  weekdayOf,
  type Day,
} from './day';

/** A time of day as `HH:mm`. */
export type Time = string;

const HOUR = 3_600_000;
const DAY = 24 * HOUR;

/** EU clocks change at 01:00 UTC on the last Sunday of March and of October. */
function clockChange(year: number, month: 3 | 10): number {
  const lastDay = dayOf(year, month, 31);
  return dayNumber(addDays(lastDay, -(weekdayOf(lastDay) % 7))) * DAY + HOUR;
}

// The rule is spelled out because the phone's engine has no dependable Intl.
function madridOffset(instant: number): number {
  const year = new Date(instant).getUTCFullYear();
  const isSummer =
    instant >= clockChange(year, 3) && instant < clockChange(year, 10);
  return isSummer ? 2 * HOUR : HOUR;
}

function wallClock(instant: Date): number {
  return instant.getTime() + madridOffset(instant.getTime());
}

/** The day it is in Madrid at an instant, whatever the machine's zone. */
export function madridDay(instant: Date): Day {
  return dayFromNumber(Math.floor(wallClock(instant) / DAY));
}

export function madridTime(instant: Date): Time {
  return new Date(wallClock(instant)).toISOString().slice(11, 16);
}

/** The instant at which Madrid's clocks show a day and a time. */
export function madridInstant(day: Day, time: Time): Date {
  const wall = Date.parse(`${day}T${time}:00Z`);
  return new Date(wall - madridOffset(wall - 2 * HOUR));
}
