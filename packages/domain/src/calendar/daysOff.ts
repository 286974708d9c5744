import type { Day } from '../common/day';
import type { Holiday } from './holiday';

/** Another town's local holiday is a working day. */
export function isDayOff(
  holiday: Holiday,
  municipality: string | null
): boolean {
  return holiday.scope !== 'local' || holiday.municipality === municipality;
}

export function daysOff(
  holidays: readonly Holiday[],
  municipality: string | null
): Holiday[] {
  return holidays.filter(holiday => isDayOff(holiday, municipality));
}

/** Today's counts. `holidays` are in order of date. */
export function nextHoliday(
  holidays: readonly Holiday[],
  municipality: string | null,
  today: Day
): Holiday | undefined {
  return daysOff(holidays, municipality).find(({ date }) => date >= today);
}
