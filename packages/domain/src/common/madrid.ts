import { dayFromNumber, dayNumber, pad, type Day } from './day';

/** A time of day as `HH:mm`. */
export type Time = string;

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

/** EU clocks change at 01:00 UTC on the last Sunday of March and of October. */
function clockChange(year: number, month: 3 | 10): number {
  const lastDay = Date.UTC(year, month - 1, 31, 1);
  return lastDay - new Date(lastDay).getUTCDay() * DAY;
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

export const minutesOf = (time: Time): number =>
  60 * +time.slice(0, 2) + +time.slice(3, 5);

/** What a clock shows that many minutes after a midnight. */
export function timeOf(minutes: number): Time {
  const clock = new Date(minutes * MINUTE);
  return `${pad(clock.getUTCHours(), 2)}:${pad(clock.getUTCMinutes(), 2)}`;
}

export function madridTime(instant: Date): Time {
  return timeOf(Math.floor(wallClock(instant) / MINUTE));
}

/** The instant at which Madrid's clocks show a day and a time. */
export function madridInstant(day: Day, time: Time): Date {
  const wall = dayNumber(day) * DAY + minutesOf(time) * MINUTE;
  return new Date(wall - madridOffset(wall - 2 * HOUR));
}
