import { provinceOfMunicipality } from '../catalogue/provinces';
import {
  bodySchema,
  municipalitySchema,
  provinceSchema,
  specialtySchema,
} from '../catalogue/schemas';
import { instantSchema, optionalText, requiredText } from '../common/schemas';
import { z } from '../common/zod';

export const MAX_DESIRED_PROVINCES = 5;
export const MAX_OFFER_NOTE_LENGTH = 280;

export const offerStatusSchema = z.enum(['active', 'paused', 'closed']);
export type OfferStatus = z.infer<typeof offerStatusSchema>;

export const postKindSchema = z.enum(
  ['definitive', 'substitute'],
  'Indica qué tipo de puesto tienes'
);
export type PostKind = z.infer<typeof postKindSchema>;

const answerSchema = z.boolean().nullable().default(null);

/** Yes, no or null for unsaid: no date or age is ever asked for. */
export const factsSchema = z.object({
  twoYearsInPost: answerSchema,
  noSwapInTenYears: answerSchema,
  tenYearsToRetirement: answerSchema,
  noSwapThisSchoolYear: answerSchema,
});
export type Facts = z.output<typeof factsSchema>;

const offerFields = z.object({
  body: bodySchema,
  specialty: specialtySchema,
  province: provinceSchema,
  currentPost: requiredText(200),
  desiredProvinces: z
    .array(provinceSchema)
    .min(1, 'Elige al menos una provincia')
    .max(MAX_DESIRED_PROVINCES)
    .transform(codes => [...new Set(codes)]),
  postKind: postKindSchema.nullish(),
  isBilingual: z.boolean().nullish(),
  municipality: municipalitySchema.nullish(),
  wantedMunicipality: municipalitySchema.nullish(),
  note: optionalText(MAX_OFFER_NOTE_LENGTH),
  /** Sending facts, even empty ones, opts in to eligibility guidance. */
  facts: factsSchema.nullish(),
});
export type OfferInput = z.output<typeof offerFields>;

const isInItsProvince = ({ municipality, province }: OfferInput): boolean =>
  !municipality || provinceOfMunicipality(municipality) === province;

const ELSEWHERE = {
  path: ['municipality'],
  message: 'Ese municipio no está en la provincia de tu puesto',
};

export const offerInputSchema = offerFields.refine(isInItsProvince, ELSEWHERE);

/** The form always asks for the kind of post, which the API may go without. */
export const offerFormSchema = offerFields
  .extend({ postKind: postKindSchema })
  .refine(isInItsProvince, ELSEWHERE);

export const offerPatchSchema = z.object({ status: offerStatusSchema });

/** All that another teacher may see of an offer. */
export const swapOfferSchema = z.object({
  id: z.string(),
  uid: z.string(),
  firstName: z.string(),
  body: z.string(),
  specialty: z.string(),
  province: z.string(),
  currentPost: z.string(),
  desiredProvinces: z.array(z.string()),
  status: offerStatusSchema,
  updatedAt: instantSchema,
  postKind: postKindSchema.nullable(),
  isBilingual: z.boolean().nullable(),
  municipality: z.string().nullable(),
  municipalityName: z.string().nullable(),
  note: z.string().nullable(),
});
export type SwapOffer = z.infer<typeof swapOfferSchema>;

export const ownOfferSchema = swapOfferSchema.extend({
  wantedMunicipality: z.string().nullable(),
  wantedMunicipalityName: z.string().nullable(),
  facts: factsSchema.nullable(),
  /** The whole years that eligibility compares, and when saving reads them anew. */
  serviceYears: z.number().nullable(),
  serviceYearsFixedUntil: instantSchema.nullable(),
  /** `due`: it should be renewed. `lapsed`: it paused by itself. */
  renewal: z.enum(['due', 'lapsed']).nullable(),
  pausesAt: instantSchema.nullable(),
  /** By an editor. It stays closed until its text is changed. */
  isRemoved: z.boolean(),
});
export type OwnOffer = z.infer<typeof ownOfferSchema>;
