import { idSchema, instantSchema } from '../common/schemas';
import { z } from '../common/zod';

export const blockInputSchema = z.object({ uid: idSchema });

/** A teacher whom the caller has blocked. */
export const blockSchema = z.object({
  uid: z.string(),
  name: z.string(),
  createdAt: instantSchema,
});
export type BlockedTeacher = z.infer<typeof blockSchema>;
