import { dayOf, dayParts, type Day } from '../common/day';
import { clipSpans, sumDays, type Span } from './spans';

/** A school year is named by the year of its September. */
export function schoolYearOf(day: Day): number {
  const [year, month] = dayParts(day);
  return month >= 9 ? year : year - 1;
}

/** `2024/25` */
export const schoolYearLabel = (schoolYear: number): string =>
  `${schoolYear}/${String(schoolYear + 1).slice(2)}`;

export const schoolYearSpan = (schoolYear: number): Span => ({
  startDate: dayOf(schoolYear, 9, 1),
  endDate: dayOf(schoolYear + 1, 8, 31),
});

/** Oldest first, with a zero for each year without service in between. */
export function daysPerSchoolYear(
  merged: readonly Span[]
): { schoolYear: number; days: number }[] {
  const [first, last] = [merged[0], merged[merged.length - 1]];
  if (!first || !last) return [];
  const from = schoolYearOf(first.startDate);
  return Array.from(
    { length: schoolYearOf(last.endDate) - from + 1 },
    (_, index) => ({
      schoolYear: from + index,
      days: sumDays(clipSpans(merged, schoolYearSpan(from + index))),
    })
  );
}
