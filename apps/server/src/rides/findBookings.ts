import { madridInstant, madridTime } from '@trayecto/domain/common/madrid';
import { idSchema, type Page } from '@trayecto/domain/common/schemas';
import { firstName } from '@trayecto/domain/common/text';
import { z } from '@trayecto/domain/common/zod';
import type {
  Booking,
  BookingQuery,
  RideRole,
} from '@trayecto/domain/rides/booking';
import { stateAt } from '@trayecto/domain/rides/bookingStates';
import { timeAtStop } from '@trayecto/domain/rides/timetable';
import { and, asc, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { cursorOf, instantKey } from '../platform/cursor';
import { prepared } from '../platform/database/prepared';
import type { Db } from '../platform/database/types';
import { found } from '../platform/errors';
import { LOWEST_ID } from './findRoutes';
import { nameOf } from './routeView';
import { bookings, routes, type BookingRow, type StoredStop } from './tables';

const FIELDS = {
  ...getTableColumns(bookings),
  passengerName: nameOf(bookings.passengerUid),
  driverName: nameOf(bookings.driverUid),
  schoolName: routes.schoolName,
  stops: routes.stops,
};

type Fields = BookingRow & {
  passengerName: string | null;
  driverName: string | null;
  schoolName: string | null;
  stops: StoredStop[] | null;
};

function toBooking(row: Fields, now: Date): Booking {
  const stop = row.stops?.find(each => each.id === row.stopId);
  const wait = row.direction === 'to_school' ? (stop?.offsetMin ?? 0) : 0;
  return {
    id: row.id,
    routeId: row.routeId,
    passengerUid: row.passengerUid,
    stopId: row.stopId,
    date: row.date,
    direction: row.direction,
    schoolName: row.schoolName,
    state: stateAt(row, now),
    createdAt: row.createdAt.toISOString(),
    departsAt: row.departsAt.toISOString(),
    passengerName: firstName(row.passengerName),
    driverName: row.driverUid && firstName(row.driverName),
    stopLabel: stop?.label ?? null,
    pickupTime: timeAtStop(madridTime(row.departsAt), wait),
  };
}

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle derives row types from the builder's inferred type.
const selectBookings = (db: Db) =>
  db
    .select(FIELDS)
    .from(bookings)
    .leftJoin(routes, eq(routes.id, bookings.routeId));

export async function getBooking(
  { db, clock }: Context,
  id: string
): Promise<Booking> {
  const rows = await selectBookings(db).where(eq(bookings.id, id));
  return toBooking(found(rows), clock.now());
}

type Half = (db: Db) => {
  execute(values: Record<string, unknown>): Promise<Fields[]>;
};

function half(role: RideRole, isPast: boolean): Half {
  const order = isPast ? desc : asc;
  return prepared(db =>
    selectBookings(db)
      .where(
        and(
          eq(bookings[`${role}Uid`], sql.placeholder('uid')),
          sql`(${bookings.departsAt}, ${bookings.id}) ${sql.raw(isPast ? '<' : '>')}
            (${sql.placeholder('from')}, ${sql.placeholder('id')})`
        )
      )
      .orderBy(order(bookings.departsAt), order(bookings.id))
      .limit(sql.placeholder('rows'))
      .prepare(`${role}_${isPast ? 'past' : 'coming'}_bookings`)
  );
}

const HALVES: Record<RideRole, { coming: Half; past: Half }> = {
  passenger: {
    coming: half('passenger', false),
    past: half('passenger', true),
  },
  driver: { coming: half('driver', false), past: half('driver', true) },
};

/** The first instant, where the halves meet, stays put if midnight passes between pages. */
const cursor = cursorOf(z.tuple([instantKey, instantKey, idSchema]));

/** From today onwards, soonest first; then earlier days, latest first. */
export async function listBookings(
  { db, clock }: Context,
  uid: string,
  { role, limit, ...query }: BookingQuery
): Promise<Page<Booking>> {
  const midnight = madridInstant(clock.today(), '00:00').toISOString();
  const [seam, from, id] = cursor.read(query.cursor) ?? [
    midnight,
    midnight,
    LOWEST_ID,
  ];
  const { coming, past } = HALVES[role];
  const isPast = from < seam;
  const rows = isPast
    ? []
    : await coming(db).execute({ uid, from, id, rows: limit + 1 });
  if (rows.length <= limit)
    rows.push(
      ...(await past(db).execute({
        uid,
        ...(isPast ? { from, id } : { from: seam, id: LOWEST_ID }),
        rows: limit + 1 - rows.length,
      }))
    );
  const now = clock.now();
  return cursor.page(
    rows.map(row => toBooking(row, now)),
    limit,
    booking => [seam, booking.departsAt, booking.id]
  );
}
