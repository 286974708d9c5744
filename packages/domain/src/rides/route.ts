import { municipalitySchema } from '../catalogue/schemas';
import {
  daySchema,
  pageQuerySchema,
  requiredText,
  textSchema,
  timeSchema,
} from '../common/schemas';
import { z } from '../common/zod';
import { costSchema } from './cost';

export const MAX_SEATS = 8;
export const MAX_STOPS = 20;
const MAX_OFFSET_MINUTES = 600;

export const directionSchema = z.enum(
  ['to_school', 'return', 'both'],
  'Elige el sentido'
);
export type Direction = z.infer<typeof directionSchema>;

/** One way of a journey. */
export const legSchema = directionSchema.exclude(['both']);
export type Leg = z.infer<typeof legSchema>;

const PICK_A_PLACE = 'Elige un lugar de la lista';
const latSchema = z.number(PICK_A_PLACE).min(-90).max(90);
const lngSchema = z.number(PICK_A_PLACE).min(-180).max(180);

export const stopInputSchema = z.object({
  /** Sent back when editing, it lets a stop be renamed and keep its bookings. */
  id: z.string().max(100).nullish(),
  label: requiredText(200),
  lat: latSchema,
  lng: lngSchema,
  /** Minutes after the departure, on the way to school. */
  offsetMin: z.int('Escribe los minutos').min(0).max(MAX_OFFSET_MINUTES),
});
export type StopInput = z.infer<typeof stopInputSchema>;

export const routeInputSchema = z
  .object({
    originLabel: requiredText(200),
    schoolName: requiredText(200),
    /** The school's. It places a school that the directory lacks. */
    municipality: municipalitySchema.nullish(),
    direction: directionSchema,
    weekdays: z
      .array(z.int().min(1).max(5, 'Solo se viaja de lunes a viernes'))
      .min(1, 'Elige al menos un día')
      .max(10),
    /** A route that only returns may give either time. */
    departTime: timeSchema.nullish(),
    returnTime: timeSchema.nullish(),
    seats: z.int().min(1).max(MAX_SEATS),
    costPerTrip: costSchema,
    /** In order towards the school. */
    stops: z
      .array(stopInputSchema)
      .min(1, 'Añade al menos el punto de salida')
      .max(MAX_STOPS),
  })
  .superRefine(({ direction, departTime, returnTime, stops }, context) => {
    const refuse = (field: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    if (direction !== 'return' && !departTime)
      refuse('departTime', 'Indica la hora de salida');
    const needsReturnTime =
      direction === 'both' || (direction === 'return' && !departTime);
    if (needsReturnTime && !returnTime)
      refuse('returnTime', 'Indica la hora de vuelta');
    if (direction === 'both' && departTime && returnTime)
      if (returnTime <= departTime)
        refuse('returnTime', 'La vuelta debe ser después de la ida');
    if (
      stops.some((stop, at) => stop.offsetMin < (stops[at - 1]?.offsetMin ?? 0))
    )
      refuse('stops', 'Una parada no puede ser antes que la anterior');
  });
export type RouteInput = z.output<typeof routeInputSchema>;

export const stopSchema = stopInputSchema.extend({
  id: z.string(),
  label: z.string(),
  routeId: z.string(),
  /** From 0. */
  order: z.number(),
});
export type Stop = z.infer<typeof stopSchema>;

export const routeSchema = z.object({
  id: z.string(),
  driverUid: z.string(),
  /** The first name only. */
  driverName: z.string(),
  originLabel: z.string(),
  schoolName: z.string(),
  municipality: z.string().nullable(),
  municipalityName: z.string().nullable(),
  /** The school's own point, or else its town's centre. */
  schoolPoint: z.object({ lat: z.number(), lng: z.number() }).nullable(),
  direction: directionSchema,
  weekdays: z.array(z.number()),
  departTime: z.string(),
  returnTime: z.string().nullable(),
  seats: z.number(),
  costPerTrip: z.number(),
  status: z.enum(['open', 'full', 'closed']),
  stops: z.array(stopSchema),
  /** The day that the seats are for: the one asked for, or else the next trip's. */
  date: z.string(),
  freeSeats: z.number(),
  /** That day's departures that are still to come. */
  trips: z.array(
    z.object({ direction: legSchema, time: z.string(), freeSeats: z.number() })
  ),
});
export type Route = z.infer<typeof routeSchema>;
export type Trip = Route['trips'][number];

export const tripQuerySchema = z.object({
  date: daySchema.optional(),
  /** `both` is a round trip. Left out, either way will do. */
  direction: directionSchema.optional(),
});
export type TripQuery = z.infer<typeof tripQuerySchema>;

const coordinate = (bounds: z.ZodNumber): z.ZodType<number | undefined> =>
  z
    .string()
    .trim()
    .transform(text => (text === '' ? undefined : Number(text)))
    .pipe(bounds.optional())
    .optional();

export const routeSearchSchema = pageQuerySchema
  .extend({
    ...tripQuerySchema.shape,
    /** A school or a town, as typed. */
    q: textSchema(200).optional(),
    /** The code of a place from `/places`, in place of `q`. */
    place: textSchema(20).optional(),
    lat: coordinate(latSchema),
    lng: coordinate(lngSchema),
  })
  .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), {
    path: ['lng'],
    message: 'Indica la latitud y la longitud',
  });
export type RouteSearch = z.output<typeof routeSearchSchema>;
