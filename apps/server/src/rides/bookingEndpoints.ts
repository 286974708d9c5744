import { pageOf } from '@trayecto/domain/common/schemas';
import {
  bookingChangeSchema,
  bookingInputSchema,
  bookingQuerySchema,
  bookingSchema,
  requestedBookingSchema,
} from '@trayecto/domain/rides/booking';
import type { App } from '../platform/area';
import type { Context } from '../platform/context';
import { idParams } from '../platform/http/schemas';
import { enforceLimit } from '../platform/limits';
import { changeBooking } from './changeBooking';
import { getBooking, listBookings } from './findBookings';
import { SEAT_REQUESTS } from './limits';
import { requestSeat } from './requestSeat';

export function bookingEndpoints(app: App, ctx: Context): void {
  app.get(
    '/bookings',
    {
      schema: {
        querystring: bookingQuerySchema,
        response: { 200: pageOf(bookingSchema) },
      },
    },
    ({ teacher, query }) => listBookings(ctx, teacher.uid, query)
  );

  app.post(
    '/bookings',
    {
      schema: {
        body: bookingInputSchema,
        response: { 201: requestedBookingSchema },
      },
    },
    async ({ teacher, body }, reply) => {
      await enforceLimit(ctx, SEAT_REQUESTS, teacher.uid);
      const ids = await requestSeat(ctx, teacher.uid, body);
      const [booking, returnBooking = null] = await Promise.all(
        ids.map(id => getBooking(ctx, id))
      );
      return reply.code(201).send({ ...booking!, returnBooking });
    }
  );

  app.patch(
    '/bookings/:id',
    {
      schema: {
        params: idParams,
        body: bookingChangeSchema,
        response: { 200: bookingSchema },
      },
    },
    async ({ teacher, params, body }) => {
      await changeBooking(ctx, teacher.uid, params.id, body.state);
      return getBooking(ctx, params.id);
    }
  );
}
