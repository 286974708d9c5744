import type { Area } from '../platform/area';
import { bookingEndpoints } from './bookingEndpoints';
import { eraseTeacher, withdrawTeacher } from './closeRoute';
import { exportRides } from './export';
import { routeEndpoints } from './routeEndpoints';

export const ridesArea: Area = {
  routes(app, ctx) {
    routeEndpoints(app, ctx);
    bookingEndpoints(app, ctx);
  },
  erase: (ctx, _tx, uid) => eraseTeacher(ctx, uid),
  suspend: (ctx, tx, uid) => withdrawTeacher({ ...ctx, db: tx }, uid),
  export: exportRides,
};
