import { instantSchema, pageQuerySchema } from '../common/schemas';
import { z } from '../common/zod';

/** Each kind's comment names what its `targetId` identifies. */
export const notificationKindSchema = z.enum([
  'call', // the call
  'drafts', // nothing
  'report', // nothing
  'swap_match', // the other teacher's offer
  'swap_digest', // nothing
  'swap_renewal', // the teacher's own offer
  'message', // the conversation
  'booking_request', // the booking, told to the driver
  'booking_cancelled', // the booking, told to the driver
  'booking_answer', // the booking, told to the passenger
  'route_closed', // the route, told to its passengers
]);
export type NotificationKind = z.infer<typeof notificationKindSchema>;

export const notificationSchema = z.object({
  id: z.string(),
  kind: notificationKindSchema,
  title: z.string(),
  targetId: z.string().nullable(),
  createdAt: instantSchema,
});
export type Notification = z.infer<typeof notificationSchema>;

export const notificationQuerySchema = pageQuerySchema.extend({
  /** A notification's id, or `0`: only later ones, oldest first. */
  after: z
    .string()
    .regex(/^\d{1,9}$/)
    .optional(),
});
export type NotificationQuery = z.output<typeof notificationQuerySchema>;
