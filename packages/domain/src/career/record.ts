import type { Day } from '../common/day';
import {
  daySchema,
  idSchema,
  optionalText,
  pageQuerySchema,
  requiredText,
  textSchema,
} from '../common/schemas';
import { z } from '../common/zod';

export const MAX_RECORDS_PER_TEACHER = 20_000;
export const MAX_FIELD_LENGTH = 200;
export const MAX_NOTE_LENGTH = 1000;
export const END_BEFORE_START =
  'La fecha de fin no puede ser anterior a la de inicio';

export const recordTypeSchema = z.enum(
  ['service_period', 'post', 'assignment', 'termination'],
  'Elige un tipo de registro'
);
export type RecordType = z.infer<typeof recordTypeSchema>;

export const serviceRecordSchema = z.object({
  id: z.string(),
  uid: z.string(),
  type: recordTypeSchema,
  schoolName: z.string(),
  locality: z.string().nullable(),
  specialty: z.string(),
  startDate: z.string(),
  endDate: z.string().nullable(),
  source: z.enum(['sync', 'manual']),
  externalRef: z.string().nullable(),
  note: z.string().nullable(),
  /** The day on which a sync first failed to find it on the portal. */
  missingSince: z.string().nullable(),
  /** Says so in Spanish, apart from the teacher's own note. */
  missingNote: z.string().nullable(),
  /** `closed`: the teacher set `endDate`. `left_out`: it does not count. */
  adjustment: z.enum(['closed', 'left_out']).nullable(),
});
export type ServiceRecord = z.infer<typeof serviceRecordSchema>;

export const allRecordsSchema = z.object({
  items: z.array(serviceRecordSchema),
});

export interface Dated {
  startDate: Day;
  endDate?: Day | null;
}

export const endsBeforeStart = ({ startDate, endDate }: Dated): boolean =>
  !!endDate && endDate < startDate;

const recordFields = z.object({
  type: recordTypeSchema,
  schoolName: requiredText(MAX_FIELD_LENGTH),
  /** May be blank, as many service records name none. */
  specialty: textSchema(MAX_FIELD_LENGTH),
  startDate: daySchema,
  endDate: daySchema.nullish(),
  locality: optionalText(MAX_FIELD_LENGTH),
  note: optionalText(MAX_NOTE_LENGTH),
});

export const recordInputSchema = recordFields.refine(
  record => !endsBeforeStart(record),
  { path: ['endDate'], message: END_BEFORE_START }
);
export type RecordInput = z.infer<typeof recordInputSchema>;

export const recordPatchSchema = recordFields.partial();
export type RecordPatch = z.infer<typeof recordPatchSchema>;

const yearSchema = z.coerce.number().int().min(1900).max(2199);

const recordFilterSchema = z.object({
  type: recordTypeSchema.optional(),
  /** A calendar year. */
  year: yearSchema.optional(),
  /** The year in whose September a school year starts. */
  schoolYear: yearSchema.optional(),
});

export const recordQuerySchema = pageQuerySchema.extend(
  recordFilterSchema.shape
);
export type RecordQuery = z.output<typeof recordQuerySchema>;
export type RecordFilter = z.output<typeof recordFilterSchema> & { q?: string };

/** What a teacher decides about a service period, synced or not. */
export const adjustmentInputSchema = z.discriminatedUnion('action', [
  z.object({ action: z.literal('close'), endDate: daySchema }),
  z.object({ action: z.literal('leave_out') }),
  z.object({ action: z.literal('undo') }),
]);
export type AdjustmentInput = z.infer<typeof adjustmentInputSchema>;

/** Without `recordIds`, every uncovered post and assignment. */
export const coverInputSchema = z.object({
  recordIds: z.array(idSchema).max(MAX_RECORDS_PER_TEACHER).optional(),
});
export type CoverInput = z.infer<typeof coverInputSchema>;

export const coverResultSchema = z.object({ added: z.number() });
export type CoverResult = z.infer<typeof coverResultSchema>;
