import {
  addDays,
  dayOf,
  daysBetween,
  weekdayOf,
  type Day,
} from '../common/day';
import { daysOff } from './daysOff';
import type { Holiday } from './holiday';

interface Stretch {
  startDate: Day;
  endDate: Day;
}

export interface LongWeekend extends Stretch {
  dayCount: number;
  needBridgeDay: boolean;
  /** The one working day inside it. */
  bridgeDay: Day | null;
}

const SATURDAY = 6;
const SHORTEST = 3;
/** How far into the neighbouring years a long weekend is followed. */
const MARGIN_DAYS = 14;

function freeStretches(holidays: Set<Day>, from: Day, to: Day): Stretch[] {
  const stretches: Stretch[] = [];
  for (let day = from; day <= to; day = addDays(day, 1)) {
    if (weekdayOf(day) < SATURDAY && !holidays.has(day)) continue;
    const last = stretches.at(-1);
    if (last?.endDate === addDays(day, -1)) last.endDate = day;
    else stretches.push({ startDate: day, endDate: day });
  }
  return stretches;
}

function spanning(first: Stretch, last: Stretch): LongWeekend {
  const needBridgeDay = first !== last;
  return {
    startDate: first.startDate,
    endDate: last.endDate,
    dayCount: daysBetween(first.startDate, last.endDate) + 1,
    needBridgeDay,
    bridgeDay: needBridgeDay ? addDays(first.endDate, 1) : null,
  };
}

const reachesWeekend = ({ startDate, dayCount }: LongWeekend): boolean =>
  weekdayOf(startDate) + dayCount > SATURDAY;

/**
 * Three or more free days in a row round a weekend, and those that one bridge
 * day would make. A weekend that is long already is listed both ways, since
 * the bridge day may not be granted. Give the neighbouring years' holidays
 * too: one that crosses New Year belongs to both years.
 */
export function longWeekends(
  holidays: readonly Holiday[],
  municipality: string | null,
  year: number
): LongWeekend[] {
  const [firstDay, lastDay] = [dayOf(year, 1, 1), dayOf(year, 12, 31)];
  const stretches = freeStretches(
    new Set(daysOff(holidays, municipality).map(({ date }) => date)),
    addDays(firstDay, -MARGIN_DAYS),
    addDays(lastDay, MARGIN_DAYS)
  );
  return stretches
    .flatMap((stretch, index) => {
      const next = stretches[index + 1];
      return next?.startDate === addDays(stretch.endDate, 2)
        ? [spanning(stretch, stretch), spanning(stretch, next)]
        : [spanning(stretch, stretch)];
    })
    .filter(
      weekend =>
        weekend.dayCount >= SHORTEST &&
        reachesWeekend(weekend) &&
        weekend.endDate >= firstDay &&
        weekend.startDate <= lastDay
    );
}
