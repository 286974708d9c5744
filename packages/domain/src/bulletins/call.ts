import { provinceSchema } from '../catalogue/schemas';
import type { Day } from '../common/day';
import { madridDay } from '../common/madrid';
import { daySchema, instantSchema, textSchema } from '../common/schemas';
import { z } from '../common/zod';
import {
  bulletinInputSchema,
  bulletinQuerySchema,
  bulletinSchema,
  instantInputSchema,
} from './bulletin';
import { CALL_CATEGORIES } from './callRules';

export const MAX_SUMMARY = 10_000;

const categorySchema = z.enum(CALL_CATEGORIES, 'Elige una categoría');
export type CallCategory = z.infer<typeof categorySchema>;

export const callSchema = bulletinSchema.extend({
  category: categorySchema,
  /** Null is for everyone. */
  province: z.string().nullable(),
  summary: z.string(),
  publishedOn: daySchema,
  isTueThu: z.boolean(),
  closesAt: instantSchema.nullable(),
  /** Its one notification has gone out, or is about to. */
  isAnnounced: z.boolean(),
});
export type Call = z.infer<typeof callSchema>;

export const callInputSchema = bulletinInputSchema.extend({
  category: categorySchema,
  province: provinceSchema.nullish(),
  summary: textSchema(MAX_SUMMARY),
  /** Today in Madrid, if left out. */
  publishedOn: daySchema.optional(),
  closesAt: instantInputSchema.nullish(),
  /** Notify even if the day is neither Tuesday nor Thursday. */
  notifyAnyway: z.boolean().optional(),
});
export type CallInput = z.infer<typeof callInputSchema>;

export const callPatchSchema = callInputSchema.partial();
export type CallPatch = z.infer<typeof callPatchSchema>;

export const callQuerySchema = bulletinQuerySchema.extend({
  category: categorySchema.optional(),
  /** That province's calls and those for everyone. */
  province: provinceSchema.optional(),
});
export type CallQuery = z.output<typeof callQuerySchema>;

export const CLOSES_TOO_EARLY =
  'El plazo no puede acabar antes de la fecha de publicación';

export function closesTooEarly(
  publishedOn: Day,
  closesAt: string | null | undefined
): boolean {
  return !!closesAt && madridDay(new Date(closesAt)) < publishedOn;
}
