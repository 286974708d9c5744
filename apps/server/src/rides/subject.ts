import { idSchema } from '@trayecto/domain/common/schemas';
import { and, eq, sql } from 'drizzle-orm';
import type { Subject } from '../messages/subject';
import { givenList, prepared } from '../platform/database/prepared';
import { found, invalid, notFound } from '../platform/errors';
import { routeClosed } from './closeRoute';
import { NO_SUCH_ROUTE } from './findRoutes';
import { bookings, routes } from './tables';

const routeTitles = prepared(db => {
  const { id, originLabel, schoolName, isClosed } = routes;
  return db
    .select({ id, originLabel, schoolName, isClosed })
    .from(routes)
    .where(sql`${id} = any(${givenList('ids', 'uuid')})`)
    .prepare('route_titles');
});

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
    const rows = await routeTitles(db).execute({
      ids: threads.map(thread => thread.contextId),
    });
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
