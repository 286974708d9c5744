import { instantSchema } from '../common/schemas';
import { z } from '../common/zod';

/** `changed`: it answered, but some or all of the answer could not be read. */
const outcomeSchema = z.enum(['ok', 'down', 'changed']);
export type SourceOutcome = z.infer<typeof outcomeSchema>;

export const sourceCheckSchema = z.object({
  checkedAt: instantSchema,
  outcome: outcomeSchema,
  /** The calls and news that the source offered, new or not. */
  found: z.int(),
  added: z.int(),
  lastOkAt: instantSchema.nullable(),
  lastAddedAt: instantSchema.nullable(),
});
export type SourceCheck = z.infer<typeof sourceCheckSchema>;

export const sourceStatusSchema = z.object({
  kind: z.enum(['boja', 'sipri', 'feed']),
  /** Where it is read from. Null while it is off. */
  address: z.string().nullable(),
  lastCheck: sourceCheckSchema.nullable(),
});
export type SourceStatus = z.infer<typeof sourceStatusSchema>;
export type SourceKind = SourceStatus['kind'];
