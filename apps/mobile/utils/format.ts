import { format } from 'date-fns/format';
import { es } from 'date-fns/locale/es';
import { t } from 'i18next';
import {
  dayOf,
  dayParts,
  daysBetween,
  type Day,
} from '@trayecto/domain/common/day';
import { madridDay, madridTime } from '@trayecto/domain/common/madrid';

/** Noon on that day in the phone's zone, for pickers and for formatting. */
export function dateOfDay(day: Day): Date {
  const [year, month, dayOfMonth] = dayParts(day);
  return new Date(year, month - 1, dayOfMonth, 12);
}

/** The day that the phone's calendar shows for a date. */
export function dayOfDate(date: Date): Day {
  return dayOf(date.getFullYear(), date.getMonth() + 1, date.getDate());
}

/** `1 sep 2024`, unless another date-fns pattern is given. */
export function formatDay(day: Day, pattern = 'd MMM yyyy'): string {
  return format(dateOfDay(day), pattern, { locale: es });
}

/** The same words, which no line break may part. */
export const unbroken = (text: string): string =>
  text.replaceAll(' ', '\u00a0');

/** `jueves, 7 de enero` */
export function formatWeekday(day: Day): string {
  return formatDay(day, "EEEE, d 'de' MMMM");
}

/** `7 ene 2027, 09:30`, in Madrid. */
export function formatInstant(instant: string): string {
  const date = new Date(instant);
  return `${formatDay(madridDay(date))}, ${madridTime(date)}`;
}

/** `hoy`, `ayer`, `hace 12 días`, `mañana` or `en 3 días`. */
export function formatRelativeDay(day: Day, today: Day): string {
  const days = daysBetween(today, day);
  if (days === 0) return t('common.today');
  return t(days > 0 ? 'common.inDays' : 'common.daysAgo', {
    count: Math.abs(days),
  });
}

/** `12.345`, for a whole number. */
export function formatCount(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, '.');
}

export function capitalise(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
