import { municipalitySchema, provinceSchema } from '../catalogue/schemas';
import { daySchema, optionalText, requiredText } from '../common/schemas';
import { z } from '../common/zod';

export const holidayScopeSchema = z.enum(['national', 'regional', 'local']);
export type HolidayScope = z.infer<typeof holidayScopeSchema>;

export const holidaySchema = z.object({
  id: z.string(),
  date: daySchema,
  name: z.string(),
  scope: holidayScopeSchema,
  /** Null for a national holiday. */
  region: z.string().nullable(),
  /** This and the next two are null unless the holiday is local. */
  province: z.string().nullable(),
  locality: z.string().nullable(),
  municipality: z.string().nullable(),
});
export type Holiday = z.infer<typeof holidaySchema>;

export const holidayYearSchema = z.object({
  items: z.array(holidaySchema),
  /** False while the year's national and regional days are not known. */
  hasOfficialTable: z.boolean(),
});
export type HolidayYear = z.infer<typeof holidayYearSchema>;

export const holidayQuerySchema = z.object({
  /** Left out, the teacher's own. */
  province: provinceSchema.optional(),
  /** Left out, the current one. */
  year: z.coerce.number().int().min(1900).max(2199).optional(),
});

/** What an editor fills in. */
export const localHolidaySchema = z.object({
  municipality: z
    .string()
    .nullable()
    .transform(code => code ?? '')
    .pipe(municipalitySchema),
  date: daySchema,
  name: requiredText(120),
});
export type LocalHoliday = z.output<typeof localHolidaySchema>;

/** The town is named by `municipality`, or else by `locality` and `province`. */
export const holidayInputSchema = localHolidaySchema.extend({
  municipality: municipalitySchema.nullish(),
  locality: optionalText(200),
  province: provinceSchema.nullish(),
  scope: z.literal('local', 'Solo se pueden añadir festivos locales').nullish(),
});
export type HolidayInput = z.output<typeof holidayInputSchema>;

export const holidayPatchSchema = holidayInputSchema.partial();
export type HolidayPatch = z.output<typeof holidayPatchSchema>;
