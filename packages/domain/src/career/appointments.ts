import type { Day } from '../common/day';
import type { ServiceRecord } from './record';
import { schoolMatcher, UNNAMED_SCHOOL } from './school';

/** A post or an assignment, with the end that the whole history gives it. */
export interface Appointment {
  record: ServiceRecord;
  startDate: Day;
  endDate: Day | null;
  /** It states no end, yet a later one has taken its place. */
  endUnknown: boolean;
}

export const terminationDay = (termination: ServiceRecord): Day =>
  termination.endDate ?? termination.startDate;

/** Makes a search for the first termination that can have ended a record. */
export function terminationFinder(
  records: readonly ServiceRecord[]
): (record: ServiceRecord) => Day | undefined {
  const sameSchool = schoolMatcher();
  const terminations = records
    .filter(record => record.type === 'termination' && !record.missingSince)
    .map(record => ({ day: terminationDay(record), at: record.schoolName }))
    .sort((a, b) => (a.day < b.day ? -1 : 1));
  return ({ startDate, schoolName }) =>
    terminations.find(
      ({ day, at }) =>
        day >= startDate &&
        (at === UNNAMED_SCHOOL || sameSchool(at, schoolName))
    )?.day;
}

/**
 * Lists of appointments often give only the day each began. Taking those as
 * still running would credit years that were never served.
 */
export function appointmentsOf(
  records: readonly ServiceRecord[],
  today: Day
): Appointment[] {
  const present = records.filter(record => !record.missingSince);
  const terminationOf = terminationFinder(present);
  const periodEnds = new Map<Day, Day | null>();
  const latestStart: Partial<Record<ServiceRecord['type'], Day>> = {};
  for (const { type, startDate, endDate } of present) {
    if (type === 'service_period' && periodEnds.get(startDate) !== null)
      periodEnds.set(startDate, endDate);
    if (startDate <= today && startDate > (latestStart[type] ?? ''))
      latestStart[type] = startDate;
  }

  return present
    .filter(({ type }) => type === 'post' || type === 'assignment')
    .map(record => {
      const { type, startDate } = record;
      // A post outlives a service period; an assignment is what opens one.
      const periodEnd =
        type === 'assignment' ? periodEnds.get(startDate) : null;
      const endDate =
        record.endDate ?? terminationOf(record) ?? periodEnd ?? null;
      const endUnknown = !endDate && startDate < (latestStart[type] ?? '');
      return { record, startDate, endDate, endUnknown };
    });
}
