import { instantSchema, textSchema } from '../common/schemas';
import { z } from '../common/zod';
import {
  bulletinInputSchema,
  bulletinSchema,
  instantInputSchema,
} from './bulletin';

export const MAX_BODY = 20_000;

export const newsItemSchema = bulletinSchema.extend({
  body: z.string(),
  publishedAt: instantSchema,
});
export type NewsItem = z.infer<typeof newsItemSchema>;

export const newsInputSchema = bulletinInputSchema.extend({
  body: textSchema(MAX_BODY),
  /** Now, if left out. */
  publishedAt: instantInputSchema.optional(),
});
export type NewsInput = z.infer<typeof newsInputSchema>;

export const newsPatchSchema = newsInputSchema.partial();
export type NewsPatch = z.infer<typeof newsPatchSchema>;
