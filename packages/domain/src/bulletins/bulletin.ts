import { isDay } from '../common/day';
import {
  idSchema,
  pageQuerySchema,
  requiredText,
  textSchema,
} from '../common/schemas';
import { MAX_PAGE_SIZE } from '../common/limits';
import { z } from '../common/zod';

/** A bulletin is a call or a news item. Each kind is also its path in the API. */
export type BulletinKind = 'calls' | 'news';

export const MAX_TITLE = 1000;
export const MAX_SOURCE_REF = 1000;

export const bulletinStatusSchema = z.enum(['draft', 'published']);
export type BulletinStatus = z.infer<typeof bulletinStatusSchema>;

export const instantInputSchema = z.iso
  .datetime({ offset: true, error: 'La fecha y la hora no son válidas' })
  .refine(text => isDay(text.slice(0, 10)), 'La fecha no es válida');

export const bulletinSchema = z.object({
  id: z.string(),
  title: z.string(),
  sourceRef: z.string(),
  status: bulletinStatusSchema,
});
export type Bulletin = z.infer<typeof bulletinSchema>;

export const bulletinInputSchema = z.object({
  title: requiredText(MAX_TITLE),
  /** A link, or a plain reference such as `BOJA 142/2026`. */
  sourceRef: requiredText(MAX_SOURCE_REF),
  /** A new one is a draft unless this says otherwise. */
  status: bulletinStatusSchema.optional(),
});

export const bulletinQuerySchema = pageQuerySchema.extend({
  q: textSchema(100).optional(),
  /** Without it an editor gets both, and anyone else what is published. */
  status: bulletinStatusSchema.optional(),
});
export type BulletinQuery = z.output<typeof bulletinQuerySchema>;

export const reviewSchema = z.object({
  action: z.enum(['publish', 'discard']),
  ids: z.array(idSchema).min(1).max(MAX_PAGE_SIZE),
  /** For calls: notify even if the day is neither Tuesday nor Thursday. */
  notifyAnyway: z.boolean().optional(),
});
export type Review = z.infer<typeof reviewSchema>;

/** How many were still drafts: another editor may have come first. */
export const reviewResultSchema = z.object({ count: z.int() });
export type ReviewResult = z.infer<typeof reviewResultSchema>;
