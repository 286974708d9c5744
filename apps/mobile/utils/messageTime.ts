import { daysBetween, type Day } from '@trayecto/domain/common/day';
import { madridDay, madridTime } from '@trayecto/domain/common/madrid';
import {
  capitalise,
  formatDay,
  formatRelativeDay,
  formatWeekday,
} from './format';

const isRecent = (day: Day, today: Day): boolean =>
  [0, 1].includes(daysBetween(day, today));

const isThisYear = (day: Day, today: Day): boolean =>
  day.slice(0, 4) === today.slice(0, 4);

/** Over a day's messages: `Hoy`, `Ayer`, `Jueves, 7 de enero` or `3 de mayo de 2026`. */
export function formatThreadDay(day: Day, today: Day): string {
  if (isRecent(day, today)) return capitalise(formatRelativeDay(day, today));
  return isThisYear(day, today)
    ? capitalise(formatWeekday(day))
    : formatDay(day, 'PPP');
}

/** Beside a conversation: `09:30`, `Ayer`, `7 ene` or `3 may 2026`. */
export function formatLastActivity(instant: string, today: Day): string {
  const date = new Date(instant);
  const day = madridDay(date);
  if (day === today) return madridTime(date);
  if (isRecent(day, today)) return formatThreadDay(day, today);
  return formatDay(day, isThisYear(day, today) ? 'd MMM' : undefined);
}
