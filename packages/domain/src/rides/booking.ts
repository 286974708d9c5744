import {
  daySchema,
  instantSchema,
  pageQuerySchema,
  requiredText,
} from '../common/schemas';
import { z } from '../common/zod';
import { directionSchema, legSchema } from './route';

export const bookingStateSchema = z.enum([
  'pending',
  'accepted',
  'declined',
  'cancelled',
  'expired',
]);
export type BookingState = z.infer<typeof bookingStateSchema>;

const roleSchema = z.enum(['passenger', 'driver']);
export type RideRole = z.infer<typeof roleSchema>;

export const bookingInputSchema = z.object({
  routeId: requiredText(100),
  stopId: requiredText(100),
  date: daySchema,
  /** `both` makes two bookings, or none. */
  direction: directionSchema,
});
export type BookingInput = z.infer<typeof bookingInputSchema>;

export const bookingChangeSchema = z.object({ state: bookingStateSchema });

export const bookingQuerySchema = pageQuerySchema.extend({
  role: roleSchema.default('passenger'),
});
export type BookingQuery = z.output<typeof bookingQuerySchema>;

/** What comes from the route is null once the route or the stop is deleted. */
export const bookingSchema = z.object({
  id: z.string(),
  routeId: z.string().nullable(),
  passengerUid: z.string(),
  stopId: z.string(),
  date: z.string(),
  direction: legSchema,
  state: bookingStateSchema,
  createdAt: instantSchema,
  departsAt: instantSchema,
  passengerName: z.string(),
  driverName: z.string().nullable(),
  schoolName: z.string().nullable(),
  stopLabel: z.string().nullable(),
  /** When to be at the stop or, on the way back, at the school. */
  pickupTime: z.string(),
});
export type Booking = z.infer<typeof bookingSchema>;

export const requestedBookingSchema = bookingSchema.extend({
  /** The second half of a round trip. */
  returnBooking: bookingSchema.nullable(),
});
export type RequestedBooking = z.infer<typeof requestedBookingSchema>;
