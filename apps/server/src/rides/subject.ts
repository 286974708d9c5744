import { idSchema } from '@trayecto/domain/common/schemas';
import { and, eq, inArray } from 'drizzle-orm';
import type { Subject } from '../messages/subject';
import { found, invalid, notFound } from '../platform/errors';
import { routeClosed } from './closeRoute';
import { NO_SUCH_ROUTE } from './findRoutes';
import { bookings, routes } from './tables';

/** Anyone may ask the driver of an open route. A driver writes to those who asked for a seat. */
export const routeSubject: Subject = {
  async findContact({ db }, uid, { contextId, withUid }) {
    if (!idSchema.safeParse(contextId).success) throw notFound(NO_SUCH_ROUTE);
    const { driverUid, isClosed } = found(
      await db.select().from(routes).where(eq(routes.id, contextId)),
      NO_SUCH_ROUTE
    );
    const hasBooked = async (passengerUid: string): Promise<boolean> =>
      (await db.$count(
        bookings,
        and(
          eq(bookings.routeId, contextId),
          eq(bookings.passengerUid, passengerUid)
        )
      )) > 0;

    if (driverUid !== uid) {
      const mayAsk = !isClosed || (await hasBooked(uid));
      return {
        otherUid: driverUid,
        refusal: mayAsk ? undefined : routeClosed(),
      };
    }
    if (!withUid || !idSchema.safeParse(withUid).success)
      throw invalid('withUid', 'Elige a qué pasajero quieres escribir.');
    return {
      otherUid: withUid,
      refusal: (await hasBooked(withUid))
        ? undefined
        : notFound('Esa persona no ha pedido plaza en tu ruta.'),
    };
  },

  async describe({ db }, _uid, threads) {
    const { id, originLabel, schoolName, isClosed } = routes;
    const rows = await db
      .select({ id, originLabel, schoolName, isClosed })
      .from(routes)
      .where(
        inArray(
          id,
          threads.map(thread => thread.contextId)
        )
      );
    return threads.map(({ contextId }) => {
      const route = rows.find(row => row.id === contextId.toLowerCase());
      return {
        title: route
          ? `${route.originLabel} – ${route.schoolName}`
          : 'Ruta eliminada',
        hasEnded: route?.isClosed ?? true,
        linkId: route?.id ?? null,
      };
    });
  },
};
