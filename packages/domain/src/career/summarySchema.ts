import { z } from '../common/zod';
import { serviceRecordSchema } from './record';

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
