import type { Day } from '../common/day';
import { appointmentsOf } from './appointments';
import type { ServiceRecord } from './record';
import { serviceSpans } from './serviceDays';
import {
  clipSpans,
  coversDay,
  mergeSpans,
  spanDays,
  spansOf,
  sumDays,
} from './spans';

export interface Uncovered {
  /** Each can become a service period with these dates. */
  appointments: {
    record: ServiceRecord;
    startDate: Day;
    endDate: Day | null;
  }[];
  /** How much the total would grow if they all did. */
  days: number;
  /** Past ones with no known end: only the teacher can give their period. */
  withoutEnd: ServiceRecord[];
}

/** The posts and assignments with days that no service period covers. */
export function uncoveredAppointments(
  records: readonly ServiceRecord[],
  today: Day
): Uncovered {
  const counted = serviceSpans(records, today);
  const all = appointmentsOf(records, today);
  const appointments = all.filter(appointment => {
    const [span] = appointment.endUnknown ? [] : spansOf([appointment], today);
    return span && sumDays(clipSpans(counted, span)) < spanDays(span);
  });
  const withThem = mergeSpans([...counted, ...spansOf(appointments, today)]);
  return {
    appointments,
    days: sumDays(withThem) - sumDays(counted),
    withoutEnd: all
      .filter(one => one.endUnknown && !coversDay(withThem, one.startDate))
      .map(one => one.record),
  };
}
