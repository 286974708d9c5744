import type { BookingState } from '@trayecto/domain/rides/booking';
import type { Direction, Leg, StopInput } from '@trayecto/domain/rides/route';
import type { Point } from '@trayecto/domain/common/geo';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { accounts, owner } from '../accounts/tables';
import { day, id, instant } from '../platform/database/columns';

export type StoredStop = StopInput & { id: string };

export const routes = pgTable(
  'routes',
  {
    id: id(),
    driverUid: owner(),
    originLabel: text().notNull(),
    schoolName: text().notNull(),
    municipality: text(),
    schoolPoint: jsonb().$type<Point>(),
    direction: text().$type<Direction>().notNull(),
    weekdays: jsonb().$type<number[]>().notNull(),
    departTime: text().notNull(),
    returnTime: text(),
    seats: integer().notNull(),
    costCents: integer().notNull(),
    /** In order. They are only ever read and written with their route. */
    stops: jsonb().$type<StoredStop[]>().notNull(),
    isClosed: boolean().notNull().default(false),
    /** Its keys in `routeKeys`, and its words, each after a space. */
    keys: text().array().notNull(),
    words: text().notNull(),
    createdAt: instant().notNull(),
  },
  table => [index('routes_by_driver').on(table.driverUid)]
);
export type RouteRow = typeof routes.$inferSelect;

/** The search index of open routes: see `searchKeys.ts`. */
export const routeKeys = pgTable(
  'route_keys',
  {
    key: text().notNull(),
    departTime: text().notNull(),
    routeId: uuid()
      .notNull()
      .references(() => routes.id, { onDelete: 'cascade' }),
  },
  table => [
    primaryKey({ columns: [table.key, table.departTime, table.routeId] }),
    index('route_keys_by_route').on(table.routeId),
  ]
);

/** A booking outlives its route, so that its passenger sees what became of it. */
export const bookings = pgTable(
  'bookings',
  {
    id: id(),
    routeId: uuid().references(() => routes.id, { onDelete: 'set null' }),
    driverUid: uuid().references(() => accounts.uid, { onDelete: 'set null' }),
    passengerUid: owner(),
    stopId: uuid().notNull(),
    date: day().notNull(),
    direction: text().$type<Leg>().notNull(),
    /** A stored `pending` may have expired: read it through `stateAt`. */
    state: text().$type<BookingState>().notNull(),
    departsAt: instant().notNull(),
    createdAt: instant().notNull(),
  },
  table => [
    uniqueIndex('bookings_one_live')
      .on(table.passengerUid, table.date, table.direction)
      .where(sql`${table.state} in ('pending', 'accepted')`),
    index('bookings_by_route').on(table.routeId, table.date),
    index('bookings_by_passenger').on(
      table.passengerUid,
      table.departsAt,
      table.id
    ),
    index('bookings_by_driver').on(table.driverUid, table.departsAt, table.id),
  ]
);
export type BookingRow = typeof bookings.$inferSelect;
