import type { Day } from '../common/day';
import { currentPost } from './currentPost';
import { doubtfulPeriods } from './doubtful';
import { estimateServiceTime, nextTrienio } from './estimate';
import type { ServiceRecord } from './record';
import { daysPerSchoolYear } from './schoolYear';
import { serviceSpans, totalServiceDays } from './serviceDays';
import { spansUntil, sumDays } from './spans';
import type { CareerSummary } from './summarySchema';
import { uncoveredAppointments } from './uncovered';

/**
 * Everything but `totalDays` stops at today. The last two are slow on a long
 * history, so a caller that has them already hands them in.
 */
export function summarizeCareer(
  records: readonly ServiceRecord[],
  today: Day,
  uncovered = uncoveredAppointments(records, today),
  doubtful = doubtfulPeriods(records, today)
): CareerSummary {
  const served = spansUntil(serviceSpans(records, today), today);
  return {
    totalDays: totalServiceDays(records, today),
    daysToDate: sumDays(served),
    estimate: estimateServiceTime(served),
    nextTrienio: nextTrienio(served, today),
    schoolYears: daysPerSchoolYear(served),
    recordCount: records.length,
    uncoveredCount: uncovered.appointments.length + uncovered.withoutEnd.length,
    doubtfulCount: doubtful.length,
    currentPost: currentPost(records, today, doubtful),
  };
}
