import { addDays, type Day } from '@trayecto/domain/common/day';
import { madridDay } from '@trayecto/domain/common/madrid';
import { firstName } from '@trayecto/domain/common/text';
import type { Route, TripQuery } from '@trayecto/domain/rides/route';
import { availabilityOf } from '@trayecto/domain/rides/seats';
import { getTableColumns, sql, type Column, type SQL } from 'drizzle-orm';
import { profiles } from '../accounts/tables';
import { findMunicipality } from '../places/municipalities';
import { bookings, routes, type RouteRow } from './tables';

/** Null before onboarding. Show it only through `firstName`. */
export const nameOf = (uid: Column): SQL<string | null> =>
  sql`(select display_name from ${profiles} where ${profiles}.uid = ${uid})`;

const {
  keys: _keys,
  words: _words,
  createdAt: _createdAt,
  ...columns
} = getTableColumns(routes);

/** What a query selects for `toRoute`. It takes the values of `seatDays`. */
export const ROUTE_FIELDS = {
  ...columns,
  driverName: nameOf(routes.driverUid),
  accepted: sql<string | null>`(
    select string_agg(to_char(date, 'YYYY-MM-DD') || direction, ' ') from ${bookings}
    where route_id = ${routes}.id and state = 'accepted'
      and date >= ${sql.placeholder('today')}
      and (date <= ${sql.placeholder('inAWeek')} or date = ${sql.placeholder('date')}))`,
};

/** The days whose seats matter: the coming week, for `full`, and the one asked for. */
export function seatDays(now: Date, date?: Day): Record<string, Day> {
  const today = madridDay(now);
  return { today, inAWeek: addDays(today, 7), date: date ?? today };
}

type RouteFields = Omit<RouteRow, 'keys' | 'words' | 'createdAt'> & {
  driverName: string | null;
  accepted: string | null;
};

export function toRoute(
  row: RouteFields,
  now: Date,
  asked: TripQuery = {}
): Route {
  const taken = row.accepted?.split(' ') ?? [];
  const accepted = (date: Day, leg: string): number =>
    taken.filter(seat => seat === date + leg).length;
  const { status, date, freeSeats, trips } = availabilityOf(
    row,
    accepted,
    asked,
    now
  );
  return {
    id: row.id,
    driverUid: row.driverUid,
    driverName: firstName(row.driverName),
    originLabel: row.originLabel,
    schoolName: row.schoolName,
    municipality: row.municipality,
    municipalityName: findMunicipality(row.municipality)?.name ?? null,
    schoolPoint: row.schoolPoint,
    direction: row.direction,
    weekdays: row.weekdays,
    departTime: row.departTime,
    returnTime: row.returnTime,
    seats: row.seats,
    costPerTrip: row.costCents / 100,
    stops: row.stops.map(({ id, label, lat, lng, offsetMin }, order) => ({
      id,
      routeId: row.id,
      order,
      label,
      lat,
      lng,
      offsetMin,
    })),
    status,
    date,
    freeSeats,
    trips,
  };
}
