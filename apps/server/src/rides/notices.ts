import { dayParts } from '@trayecto/domain/common/day';
import type { NotificationKind } from '@trayecto/domain/notifications/schemas';
import type { Direction } from '@trayecto/domain/rides/route';
import { notify } from '../notifications/notify';
import type { Context } from '../platform/context';
import type { BookingRow } from './tables';

const JOURNEYS: Record<Direction, string> = {
  to_school: 'la ida',
  return: 'la vuelta',
  both: 'la ida y la vuelta',
};

type Journey = Pick<BookingRow, 'date'> & { direction: Direction };

/** `la ida del 18/1` */
export function journeyOf({ date, direction }: Journey): string {
  const [, month, dayOfMonth] = dayParts(date);
  return `${JOURNEYS[direction]} del ${dayOfMonth}/${month}`;
}

const NOTICES = {
  requested: ['booking_request', 'Te piden plaza para'],
  cancelled: ['booking_cancelled', 'Han cancelado una reserva para'],
  accepted: ['booking_answer', 'Tienes plaza para'],
  declined: ['booking_answer', 'No han aceptado tu solicitud para'],
  changed: ['booking_answer', 'La ruta ha cambiado: revisa'],
} satisfies Record<string, [NotificationKind, string]>;

export type BookingEvent = keyof typeof NOTICES;

/** Tells the other party what has happened to a booking. */
export async function announce(
  ctx: Context,
  event: BookingEvent,
  booking: Journey & Pick<BookingRow, 'id' | 'driverUid' | 'passengerUid'>
): Promise<void> {
  const [kind, words] = NOTICES[event];
  const uid =
    kind === 'booking_answer' ? booking.passengerUid : booking.driverUid;
  await notify(ctx, ctx.db, uid ? [uid] : [], {
    kind,
    title: `${words} ${journeyOf(booking)}`,
    targetId: booking.id,
  });
}

export async function announceClosure(
  ctx: Context,
  routeId: string,
  cancelled: BookingRow[]
): Promise<void> {
  const passengers = cancelled.map(booking => booking.passengerUid);
  await notify(ctx, ctx.db, passengers, {
    kind: 'route_closed',
    title: 'Se ha cerrado una ruta y tus reservas en ella quedan canceladas',
    targetId: routeId,
  });
}
