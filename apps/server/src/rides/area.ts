import type { Area } from '../platform/area';
import { bookingEndpoints } from './bookingEndpoints';
import { eraseTeacher, withdrawTeacher } from './closeRoute';
import { listBookings } from './findBookings';
import { listOwnRoutes } from './findRoutes';
import { routeEndpoints } from './routeEndpoints';

const EVERYTHING = { limit: 1_000_000 };

export const ridesArea: Area = {
  routes(app, ctx) {
    routeEndpoints(app, ctx);
    bookingEndpoints(app, ctx);
  },
  erase: (ctx, _tx, uid) => eraseTeacher(ctx, uid),
  suspend: (ctx, tx, uid) => withdrawTeacher({ ...ctx, db: tx }, uid),
  export: async (ctx, uid) => ({
    routes: (await listOwnRoutes(ctx, uid, EVERYTHING)).items,
    bookings: (
      await listBookings(ctx, uid, { ...EVERYTHING, role: 'passenger' })
    ).items,
  }),
};
