import type { Day } from '../common/day';
import { z } from '../common/zod';
import { currentPost } from './currentPost';
import { doubtfulPeriods } from './doubtful';
import { estimateServiceTime, nextTrienio } from './estimate';
import { serviceRecordSchema, type ServiceRecord } from './record';
import { daysPerSchoolYear } from './schoolYear';
import { serviceSpans, totalServiceDays } from './serviceDays';
import { spansUntil, sumDays } from './spans';
import { uncoveredAppointments } from './uncovered';

const serviceTimeSchema = z.object({
  years: z.number(),
  months: z.number(),
  days: z.number(),
});

export const careerSummarySchema = z.object({
  totalDays: z.number(),
  daysToDate: z.number(),
  estimate: serviceTimeSchema,
  nextTrienio: z
    .object({
      number: z.number(),
      remaining: serviceTimeSchema,
      date: z.string().nullable(),
    })
    .nullable(),
  schoolYears: z.array(z.object({ schoolYear: z.number(), days: z.number() })),
  recordCount: z.number(),
  /** Posts and assignments with days that the total lacks. */
  uncoveredCount: z.number(),
  /** Open periods that seem to be over. */
  doubtfulCount: z.number(),
  currentPost: serviceRecordSchema.nullable(),
});
export type CareerSummary = z.infer<typeof careerSummarySchema>;

/** Everything but `totalDays` stops at today. */
export function summarizeCareer(
  records: readonly ServiceRecord[],
  today: Day
): CareerSummary {
  const served = spansUntil(serviceSpans(records, today), today);
  const uncovered = uncoveredAppointments(records, today);
  return {
    totalDays: totalServiceDays(records, today),
    daysToDate: sumDays(served),
    estimate: estimateServiceTime(served),
    nextTrienio: nextTrienio(served, today),
    schoolYears: daysPerSchoolYear(served),
    recordCount: records.length,
    uncoveredCount: uncovered.appointments.length + uncovered.withoutEnd.length,
    doubtfulCount: doubtfulPeriods(records, today).length,
    currentPost: currentPost(records, today),
  };
}
