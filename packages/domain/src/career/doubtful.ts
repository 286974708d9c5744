import { addDays, type Day } from '../common/day';
import { appointmentsOf, terminationFinder } from './appointments';
import type { ServiceRecord } from './record';
import { schoolMatcher } from './school';
import { isCounted } from './serviceDays';
import { mergeSpans, spansOf } from './spans';

/** An open period that keeps adding days although it seems to be over. */
export interface DoubtfulPeriod {
  record: ServiceRecord;
  reason: 'ended' | 'vanished';
  /** The day to close it on. */
  suggestedEnd: Day;
}

export function doubtfulPeriods(
  records: readonly ServiceRecord[],
  today: Day
): DoubtfulPeriod[] {
  const open = records.filter(
    record => isCounted(record) && !record.endDate && record.startDate <= today
  );
  if (open.length === 0) return [];
  const endOf = endFinder(records, today);
  return open.flatMap<DoubtfulPeriod>(record => {
    const end = endOf(record);
    const { missingSince, startDate } = record;
    if (!missingSince)
      return end ? [{ record, reason: 'ended', suggestedEnd: end }] : [];
    const lastPossible = missingSince > startDate ? missingSince : startDate;
    return [{ record, reason: 'vanished', suggestedEnd: end ?? lastPossible }];
  });
}

/** Makes a search for the past day on which other records say a period ended. */
function endFinder(
  records: readonly ServiceRecord[],
  today: Day
): (period: ServiceRecord) => Day | undefined {
  const sameSchool = schoolMatcher();
  const terminationOf = terminationFinder(records);
  const ended = records.filter(
    ({ type, endDate, missingSince }) =>
      type !== 'termination' && endDate && endDate < today && !missingSince
  );
  const employed = mergeSpans(
    spansOf(
      appointmentsOf(records, today).filter(one => !one.endUnknown),
      today
    )
  );

  const describes = (other: ServiceRecord, period: ServiceRecord): boolean => {
    if (other.startDate > period.startDate) return false;
    if (other.endDate! < period.startDate) return false;
    const startTogether = other.startDate === period.startDate;
    const atOneSchool = sameSchool(other.schoolName, period.schoolName);
    if (other.source !== period.source || period.missingSince)
      return startTogether || atOneSchool;
    // Two rows that the portal shows side by side are two real rows.
    return period.source === 'manual' && startTogether && atOneSchool;
  };

  return period => {
    const twins = ended.filter(other => describes(other, period));
    const twinPeriod = twins.find(twin => twin.type === 'service_period');
    if (twinPeriod) return twinPeriod.endDate!;
    const left = twins[0]?.endDate ?? terminationOf(period);
    if (!left) return undefined;
    // Leaving one school for the next does not break the service.
    const nextDay = addDays(left, 1);
    const end =
      employed.find(
        span => span.startDate <= nextDay && span.endDate >= nextDay
      )?.endDate ?? left;
    return end < today ? end : undefined;
  };
}
