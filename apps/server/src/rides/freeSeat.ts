import type { Day } from '@trayecto/domain/common/day';
import type { Leg } from '@trayecto/domain/rides/route';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../platform/database/types';
import { conflict } from '../platform/errors';
import { journeyOf } from './notices';
import { bookings, type RouteRow } from './tables';

/** The route must be locked, or two requests could count the same last seat. */
export async function requireSeat(
  tx: Db,
  route: RouteRow,
  date: Day,
  direction: Leg
): Promise<void> {
  const accepted = await tx.$count(
    bookings,
    and(
      eq(bookings.routeId, route.id),
      eq(bookings.date, date),
      eq(bookings.direction, direction),
      eq(bookings.state, 'accepted')
    )
  );
  if (accepted >= route.seats)
    throw conflict(
      'NO_SEATS',
      `No quedan plazas para ${journeyOf({ date, direction })}.`
    );
}
