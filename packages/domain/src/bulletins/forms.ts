import { provinceSchema } from '../catalogue/schemas';
import { madridDay, madridInstant, madridTime } from '../common/madrid';
import { daySchema, timeSchema } from '../common/schemas';
import { z } from '../common/zod';
import {
  callInputSchema,
  CLOSES_TOO_EARLY,
  closesTooEarly,
  type CallInput,
} from './call';
import { newsInputSchema, type NewsInput } from './news';

// The editor's forms take an instant as Madrid's day and time, in two fields.

const blank = z.literal('');

export function dayAndTime(instant: string | null): {
  day: string;
  time: string;
} {
  if (!instant) return { day: '', time: '' };
  const date = new Date(instant);
  return { day: madridDay(date), time: madridTime(date) };
}

export const callFormSchema = callInputSchema
  .omit({ closesAt: true })
  .extend({
    province: provinceSchema.or(blank),
    publishedOn: daySchema,
    closes: z.object({ day: daySchema.or(blank), time: timeSchema.or(blank) }),
  })
  .transform(({ closes: { day, time }, ...call }, context): CallInput => {
    const refuse = (field: string, message: string): void =>
      context.addIssue({ code: 'custom', path: ['closes', field], message });
    if (time && !day) refuse('day', 'Indica el día en que acaba el plazo');
    if (day && !time) refuse('time', 'Indica la hora a la que acaba el plazo');
    const closesAt =
      day && time ? madridInstant(day, time).toISOString() : null;
    if (closesTooEarly(call.publishedOn, closesAt))
      refuse('day', CLOSES_TOO_EARLY);
    return { ...call, province: call.province || null, closesAt };
  });

export const newsFormSchema = newsInputSchema
  .omit({ publishedAt: true })
  .extend({ published: z.object({ day: daySchema, time: timeSchema }) })
  .transform(({ published: { day, time }, ...item }): NewsInput => ({
    ...item,
    publishedAt: madridInstant(day, time).toISOString(),
  }));
