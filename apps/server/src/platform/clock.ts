import type { Day } from '@trayecto/domain/common/day';
import { madridDay } from '@trayecto/domain/common/madrid';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The only source of "now", SQL included, so that tests can set it. */
export interface Clock {
  now(): Date;
  /** The day it is in Madrid. */
  today(): Day;
  /** An instant that many milliseconds ahead, or ago when negative. */
  fromNow(milliseconds: number): Date;
}

export function createClock(read: () => number = Date.now): Clock {
  return {
    now: () => new Date(read()),
    today: () => madridDay(new Date(read())),
    fromNow: milliseconds => new Date(read() + milliseconds),
  };
}
