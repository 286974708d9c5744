import {
  bodySchema,
  provinceSchema,
  specialtySchema,
} from '../catalogue/schemas';
import { pageQuerySchema } from '../common/schemas';
import { z } from '../common/zod';
import { eligibilitySchema } from './eligibility';
import { swapOfferSchema } from './offer';

const offerFilterSchema = z.object({
  body: bodySchema.optional(),
  specialty: specialtySchema.optional(),
  /** Where the post is. */
  province: provinceSchema.optional(),
  /** Where its teacher wants to go. */
  targetProvince: provinceSchema.optional(),
});
export type OfferFilter = z.infer<typeof offerFilterSchema>;

export const offerQuerySchema = pageQuerySchema.extend({
  ...offerFilterSchema.shape,
  matchesOnly: z.stringbool().optional(),
});
export type OfferQuery = z.output<typeof offerQuerySchema>;

/** An offer as it stands to the teacher who is looking. */
export const foundOfferSchema = swapOfferSchema.extend({
  isMatch: z.boolean(),
  /** In a straight line, from the post to the municipality the caller wants. */
  distanceKm: z.number().nullable(),
  /** How much nearer that is than the caller's own post; negative if farther. */
  closerKm: z.number().nullable(),
});
export type FoundOffer = z.infer<typeof foundOfferSchema>;

export const offerDetailSchema = foundOfferSchema.extend({
  eligibility: eligibilitySchema,
});
export type OfferDetail = z.infer<typeof offerDetailSchema>;

export const chainQuerySchema = pageQuerySchema.extend({
  length: z.coerce.number().int().min(3).max(4).default(3),
});
export type ChainQuery = z.output<typeof chainQuerySchema>;

/** The caller first. Each moves to the next one's post, the last to the caller's. */
export const chainSchema = z.object({ offers: z.array(swapOfferSchema) });
export type Chain = z.infer<typeof chainSchema>;

const provinceCountSchema = z.object({
  province: z.string(),
  count: z.number(),
});
export type ProvinceCount = z.infer<typeof provinceCountSchema>;

/** A count that equals `COUNT_CEILING` means that many or more. */
export const outlookSchema = z.object({
  matchCount: z.number(),
  /** What `demand` is about: the offer's, or without an open one the profile's. */
  basis: z
    .object({ body: z.string(), specialty: z.string(), province: z.string() })
    .nullable(),
  /** Offers that want the teacher's province, by where they are; largest first. */
  demand: z.array(provinceCountSchema),
  /** The matches that adding each province to the offer would bring. */
  hints: z.array(provinceCountSchema),
});
export type Outlook = z.infer<typeof outlookSchema>;
