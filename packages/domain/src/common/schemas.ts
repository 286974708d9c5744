import { isDay } from './day';
import { MAX_PAGE_SIZE } from './limits';
import { z } from './zod';

const DEFAULT_PAGE_SIZE = 50;

export const idSchema = z.uuid();

export const daySchema = z
  .string()
  .refine(isDay, 'La fecha no es válida')
  .meta({ format: 'date' });

export const timeSchema = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'La hora no es válida');

/** An instant in an answer, as ISO 8601 in UTC. */
export const instantSchema = z.string().meta({ format: 'date-time' });

/** PostgreSQL stores neither NUL nor half of a surrogate pair. */
export const isStorable = (text: string): boolean =>
  !/[\0\ud800-\udfff]/u.test(text);

/** Text that a teacher types: trimmed, and possibly empty. */
export const textSchema = (maxLength: number): z.ZodString =>
  z
    .string()
    .trim()
    .max(maxLength)
    .refine(isStorable, 'El texto contiene caracteres no válidos');

export const requiredText = (maxLength: number): z.ZodString =>
  textSchema(maxLength).min(1);

/** Text that may be left out or blank. Blank becomes null; left out stays so. */
export const optionalText = (
  maxLength: number
): z.ZodOptional<z.ZodType<string | null, string | null>> =>
  textSchema(maxLength)
    .nullable()
    .transform(text => text || null)
    .optional();

export const pageQuerySchema = z.object({
  cursor: z.string().max(500).optional(),
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(MAX_PAGE_SIZE)
    .default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const pageOf = <Item extends z.ZodType>(
  item: Item
): z.ZodObject<{
  items: z.ZodArray<Item>;
  nextCursor: z.ZodNullable<z.ZodString>;
}> => z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export const errorSchema = z.object({
  code: z.string(),
  message: z.string(),
  /** The field at fault, as a dotted path. */
  field: z.string().optional(),
});
export type ErrorBody = z.infer<typeof errorSchema>;
