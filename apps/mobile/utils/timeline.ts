import { groupBySchoolYear } from '@trayecto/domain/career/filters';
import type { ServiceRecord } from '@trayecto/domain/career/record';
import type { Career } from './career';

export type TimelineItem =
  | { kind: 'year'; key: string; schoolYear: number; days: number }
  | { kind: 'record'; key: string; record: ServiceRecord; isLast: boolean };

/** Each school year's heading and then its records, as one flat list. */
export function timelineOf(
  shown: ServiceRecord[],
  { schoolYears }: Career
): TimelineItem[] {
  const served = new Map(schoolYears.map(one => [one.schoolYear, one.days]));
  return groupBySchoolYear(shown).flatMap<TimelineItem>(
    ({ schoolYear, records }) => [
      {
        kind: 'year',
        key: String(schoolYear),
        schoolYear,
        days: served.get(schoolYear) ?? 0,
      },
      ...records.map((record, index) => ({
        kind: 'record' as const,
        key: record.id,
        record,
        isLast: index === records.length - 1,
      })),
    ]
  );
}
