import { requiredText } from '../common/schemas';
import { z } from '../common/zod';
import { BODIES } from './bodies';
import { PROVINCES } from './provinces';

export const provinceSchema = z.enum(
  PROVINCES.map(province => province.code),
  'Elige una provincia'
);

export const bodySchema = z.enum(
  BODIES.map(body => body.code),
  'Elige un cuerpo'
);

export const specialtySchema = z
  .string()
  .regex(/^\d{3}$/, 'Elige una especialidad o escribe sus tres cifras');

export const municipalitySchema = z
  .string()
  .regex(/^\d{5}$/, 'Elige un municipio de la lista');

const placeKindSchema = z.enum(['municipality', 'school']);
export type PlaceKind = z.infer<typeof placeKindSchema>;

export const placeSchema = z.object({
  kind: placeKindSchema,
  /** The INE code of a municipality, or a school's official code. */
  code: z.string(),
  name: z.string(),
  province: z.string(),
  lat: z.number(),
  lng: z.number(),
  /** For a municipality, itself. */
  municipality: z.string(),
  municipalityName: z.string(),
});
export type Place = z.infer<typeof placeSchema>;

export const placeQuerySchema = z.object({
  q: requiredText(100),
  kind: placeKindSchema.optional(),
  /** Among equally good names, this province's come first. */
  province: provinceSchema.optional(),
});
export type PlaceQuery = z.infer<typeof placeQuerySchema>;
