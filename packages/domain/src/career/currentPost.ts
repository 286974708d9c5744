import type { Day } from '../common/day';
import { appointmentsOf } from './appointments';
import { doubtfulPeriods } from './doubtful';
import type { ServiceRecord } from './record';
import { UNNAMED_SCHOOL } from './school';
import { isCounted } from './serviceDays';

/** The record that covers today: the latest to start, and a post before a period. */
export function currentPost(
  records: readonly ServiceRecord[],
  today: Day,
  inDoubt = doubtfulPeriods(records, today)
): ServiceRecord | null {
  const doubtful = new Set(inDoubt.map(({ record }) => record));
  const periods = records
    .filter(one => isCounted(one) && !one.missingSince && !doubtful.has(one))
    .map(record => ({ record, endDate: record.endDate }));
  const appointments = appointmentsOf(records, today).filter(
    // A permanent post is resumed when a secondment ends.
    one => !one.endUnknown || one.record.type === 'post'
  );

  let current: ServiceRecord | null = null;
  for (const { record, endDate } of [...appointments, ...periods]) {
    const coversToday =
      record.startDate <= today && (endDate ?? today) >= today;
    if (
      coversToday &&
      record.schoolName !== UNNAMED_SCHOOL &&
      record.startDate > (current?.startDate ?? '')
    )
      current = record;
  }
  return current;
}
