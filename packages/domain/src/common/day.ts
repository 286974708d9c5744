/** A calendar day as `YYYY-MM-DD`. Days compare and sort as strings. */
export type Day = string;

const MS_PER_DAY = 86_400_000;

export const pad = (value: number, width: number): string =>
  String(value).padStart(width, '0');

/** `month` is 1 to 12. Nothing is checked: see `isDay`. */
export function dayOf(year: number, month: number, dayOfMonth: number): Day {
  return `${pad(year, 4)}-${pad(month, 2)}-${pad(dayOfMonth, 2)}`;
}

export function dayParts(
  day: Day
): [year: number, month: number, dayOfMonth: number] {
  return [+day.slice(0, 4), +day.slice(5, 7), +day.slice(8, 10)];
}

/** Days since 1970-01-01, counted in UTC so that clock changes play no part. */
export function dayNumber(day: Day): number {
  const [year, month, dayOfMonth] = dayParts(day);
  return Date.UTC(year, month - 1, dayOfMonth) / MS_PER_DAY;
}

export function dayFromNumber(number: number): Day {
  const date = new Date(number * MS_PER_DAY);
  return dayOf(
    date.getUTCFullYear(),
    date.getUTCMonth() + 1,
    date.getUTCDate()
  );
}

/** Whether the text is a day that exists, from 1900 to 2199. */
export function isDay(text: string): boolean {
  return (
    /^(19|20|21)\d\d-\d\d-\d\d$/.test(text) &&
    dayFromNumber(dayNumber(text)) === text
  );
}

export function addDays(day: Day, count: number): Day {
  return dayFromNumber(dayNumber(day) + count);
}

/** Negative when `to` comes before `from`. */
export function daysBetween(from: Day, to: Day): number {
  return dayNumber(to) - dayNumber(from);
}

/** 1 for Monday to 7 for Sunday. */
export function weekdayOf(day: Day): number {
  return new Date(dayNumber(day) * MS_PER_DAY).getUTCDay() || 7;
}
