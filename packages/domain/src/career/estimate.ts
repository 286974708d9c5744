import { addDays, dayOf, dayParts, isDay, type Day } from '../common/day';
import { coversDay, type Span } from './spans';

export interface ServiceTime {
  years: number;
  months: number;
  days: number;
}

export interface Trienio {
  /** 1 for the first. */
  number: number;
  remaining: ServiceTime;
  /** The day it is completed if service goes on unbroken; null while not serving. */
  date: Day | null;
}

const MONTH = 30;
const YEAR = 12 * MONTH;
const TRIENIO = 3 * YEAR;

/** A day's place in a calendar of 30-day months, whose last day is always 30. */
function ordinal(day: Day): number {
  const [year, month, dayOfMonth] = dayParts(day);
  const endsMonth = dayOfMonth >= 28 && addDays(day, 1).endsWith('-01');
  return year * YEAR + (month - 1) * MONTH + (endsMonth ? 29 : dayOfMonth - 1);
}

function dayAtOrdinal(place: number): Day {
  const { years, months, days } = inUnits(place);
  const lastDay = addDays(dayOf(years, months + 2, 1), -1);
  const day = dayOf(years, months + 1, days + 1);
  return days === MONTH - 1 || !isDay(day) ? lastDay : day;
}

function inUnits(days: number): ServiceTime {
  return {
    years: Math.floor(days / YEAR),
    months: Math.floor((days % YEAR) / MONTH),
    days: days % MONTH,
  };
}

const countIn30DayMonths = (spans: readonly Span[]): number =>
  spans.reduce(
    (sum, span) => sum + ordinal(span.endDate) - ordinal(span.startDate) + 1,
    0
  );

/** No official rule is known; months of 30 days reproduce the unions' examples. */
export function estimateServiceTime(served: readonly Span[]): ServiceTime {
  return inUnits(countIn30DayMonths(served));
}

/** `served` are the merged spans up to today. Null until a day is served. */
export function nextTrienio(
  served: readonly Span[],
  today: Day
): Trienio | null {
  if (served.length === 0) return null;
  const count = countIn30DayMonths(served);
  const remaining = TRIENIO - (count % TRIENIO);
  return {
    number: Math.floor(count / TRIENIO) + 1,
    remaining: inUnits(remaining),
    date: coversDay(served, today)
      ? dayAtOrdinal(ordinal(today) + remaining)
      : null,
  };
}
