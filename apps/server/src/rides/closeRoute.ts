import { and, eq } from 'drizzle-orm';
import { lockInboxes } from '../notifications/notify';
import { inTransaction, type Context } from '../platform/context';
import { conflict, type ApiError } from '../platform/errors';
import { comingBookings, endBookings } from './liveBookings';
import { lockOwnRoute } from './lockRoute';
import { announce, announceClosure } from './notices';
import { bookings, routeKeys, routes } from './tables';

export const routeClosed = (): ApiError =>
  conflict('ROUTE_CLOSED', 'Esta ruta está cerrada.');

/** The route must be locked. */
async function close(ctx: Context, id: string): Promise<void> {
  await ctx.db.update(routes).set({ isClosed: true }).where(eq(routes.id, id));
  await ctx.db.delete(routeKeys).where(eq(routeKeys.routeId, id));
  const coming = await comingBookings(ctx, eq(bookings.routeId, id));
  await endBookings(ctx, coming, 'cancelled');
  await announceClosure(ctx, id, coming);
}

export function closeRoute(
  ctx: Context,
  uid: string,
  id: string
): Promise<void> {
  return inTransaction(ctx, async inner => {
    await lockOwnRoute(inner, uid, id);
    await close(inner, id);
  });
}

export function deleteRoute(
  ctx: Context,
  uid: string,
  id: string
): Promise<void> {
  return inTransaction(ctx, async inner => {
    await lockOwnRoute(inner, uid, id);
    const coming = await comingBookings(inner, eq(bookings.routeId, id));
    if (coming.some(booking => booking.state === 'accepted'))
      throw conflict(
        'HAS_BOOKINGS',
        'No puedes eliminar una ruta con reservas aceptadas. Si la cierras, se cancelan y avisamos a tus pasajeros.'
      );
    await close(inner, id);
    await inner.db.delete(routes).where(eq(routes.id, id));
  });
}

/** Closes a teacher's routes and frees their seats, in a transaction that has seized their account. */
export async function withdrawTeacher(
  ctx: Context,
  uid: string
): Promise<void> {
  const seats = await comingBookings(ctx, eq(bookings.passengerUid, uid));
  const given = await comingBookings(ctx, eq(bookings.driverUid, uid));
  await lockInboxes(ctx.db, [
    ...seats.flatMap(booking => booking.driverUid ?? []),
    ...given.map(booking => booking.passengerUid),
  ]);
  const open = await ctx.db
    .select({ id: routes.id })
    .from(routes)
    .where(and(eq(routes.driverUid, uid), eq(routes.isClosed, false)))
    .for('update');
  for (const { id } of open) await close(ctx, id);

  await endBookings(ctx, seats, 'cancelled');
  for (const booking of seats) await announce(ctx, 'cancelled', booking);
}

export async function eraseTeacher(ctx: Context, uid: string): Promise<void> {
  await withdrawTeacher(ctx, uid);
  // Left to the cascade, emptying a booking's driver would trip on its deleted route.
  await ctx.db.delete(routes).where(eq(routes.driverUid, uid));
}
