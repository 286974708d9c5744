import type { Booking, RideRole } from '@trayecto/domain/rides/booking';
import { eq } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { listBookings } from './findBookings';
import { listOwnRoutes } from './findRoutes';
import { routes } from './tables';

const EVERYTHING = { limit: 1_000_000 };

export async function exportRides(
  ctx: Context,
  uid: string
): Promise<Record<string, unknown>> {
  const bookingsAs = async (role: RideRole): Promise<Booking[]> =>
    (await listBookings(ctx, uid, { ...EVERYTHING, role })).items;
  const { items } = await listOwnRoutes(ctx, uid, EVERYTHING);
  const dates = await ctx.db
    .select({ id: routes.id, createdAt: routes.createdAt })
    .from(routes)
    .where(eq(routes.driverUid, uid));
  const dateOf = new Map(dates.map(({ id, createdAt }) => [id, createdAt]));
  return {
    routes: items.map(route => ({ ...route, createdAt: dateOf.get(route.id) })),
    bookings: await bookingsAs('passenger'),
    bookingsReceived: (await bookingsAs('driver')).map(
      ({ passengerUid: _passenger, ...booking }) => booking
    ),
  };
}
