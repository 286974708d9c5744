import { z } from '../common/zod';
import { recordTypeSchema, serviceRecordSchema } from './record';

export const MAX_IMPORT_BYTES = 5 * 1024 * 1024;
export const MAX_IMPORT_ROWS = 5000;

export const importQuerySchema = z.object({
  /** A bare `?dryRun` is true. */
  dryRun: z
    .stringbool({ truthy: ['true', '1', ''], falsy: ['false', '0'] })
    .default(false),
  /** One type for each of the preview's `tables`, in order and comma-separated. */
  types: z
    .string()
    .transform(list => list.split(','))
    .pipe(z.array(recordTypeSchema))
    .optional(),
});
export type ImportQuery = z.output<typeof importQuerySchema>;

/** A pasted table, sent as JSON in place of the multipart file. */
export const pastedTableSchema = z.object({
  text: z.string().regex(/\S/, 'Pega la tabla con sus encabezados'),
});
export type PastedTable = z.infer<typeof pastedTableSchema>;

const importedRecordSchema = serviceRecordSchema
  .pick({
    type: true,
    schoolName: true,
    locality: true,
    specialty: true,
    startDate: true,
    endDate: true,
    note: true,
  })
  .extend({
    outcome: z.enum(['added', 'updated', 'skipped']),
    /** Its index in `tables`. */
    table: z.number(),
  });
export type ImportedRecord = z.infer<typeof importedRecordSchema>;

export const importResultSchema = z.object({
  records: z.array(importedRecordSchema),
  added: z.number(),
  updated: z.number(),
  skipped: z.number(),
  /** The file's rows, grouped by the type they were read as. */
  tables: z.array(z.object({ type: recordTypeSchema, count: z.number() })),
});
export type ImportResult = z.infer<typeof importResultSchema>;
