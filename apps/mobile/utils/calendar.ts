import { t } from 'i18next';
import { isDayOff } from '@trayecto/domain/calendar/daysOff';
import type { Holiday } from '@trayecto/domain/calendar/holiday';
import {
  addDays,
  dayOf,
  dayParts,
  weekdayOf,
  type Day,
} from '@trayecto/domain/common/day';

/** One day's holidays, as they concern a teacher. */
export interface CalendarDay {
  day: Day;
  own: Holiday[];
  elsewhere: Holiday[];
}

export function calendarDay(
  holidays: Holiday[],
  municipality: string | null,
  day: Day
): CalendarDay {
  const onDay = holidays.filter(({ date }) => date === day);
  return {
    day,
    own: onDay.filter(holiday => isDayOff(holiday, municipality)),
    elsewhere: onDay.filter(holiday => !isDayOff(holiday, municipality)),
  };
}

/** A month is known by its 15th, which is in it in every time zone. */
export function monthOf(day: Day, monthsLater = 0): Day {
  const [year, month] = dayParts(day);
  const months = year * 12 + month - 1 + monthsLater;
  return dayOf(Math.floor(months / 12), (months % 12) + 1, 15);
}

/** The Monday of each week that has a day in that month. */
export function mondaysOf(month: Day): Day[] {
  const first = addDays(month, 1 - dayParts(month)[2]);
  return Array.from({ length: 6 }, (_, week) =>
    addDays(first, 1 - weekdayOf(first) + 7 * week)
  ).filter(monday => monthOf(monday) <= month);
}

export function scopeText({ scope, locality }: Holiday): string {
  return t(`calendar.scope.${scope}`, { town: locality ?? '' });
}
