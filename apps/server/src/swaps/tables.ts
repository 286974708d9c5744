import type {
  Facts,
  OfferStatus,
  PostKind,
} from '@trayecto/domain/swaps/offer';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { owner } from '../accounts/tables';
import { day, id, instant } from '../platform/database/columns';

/** One row per teacher for good, so that an offer's id outlives closing it. */
export const swapOffers = pgTable(
  'swap_offers',
  {
    id: id(),
    /** The order in which chains visit offers, which no edit changes. */
    serial: integer().notNull().generatedAlwaysAsIdentity(),
    uid: owner().unique(),
    body: text().notNull(),
    specialty: text().notNull(),
    province: text().notNull(),
    currentPost: text().notNull(),
    desiredProvinces: text().array().notNull(),
    /** Read it through `statusOf`: an active offer may have lapsed since. */
    status: text().$type<OfferStatus>().notNull(),
    postKind: text().$type<PostKind>(),
    isBilingual: boolean(),
    municipality: text(),
    wantedMunicipality: text(),
    note: text(),
    facts: jsonb().$type<Facts>(),
    serviceYears: integer(),
    serviceYearsFixedUntil: instant(),
    renewalNotice: text().$type<'due' | 'lapsed'>(),
    removedAt: instant(),
    updatedAt: instant().notNull(),
  },
  ({ id, serial, body, specialty, province, updatedAt, ...table }) => {
    const isActive = sql`${table.status} = 'active'`;
    return [
      index('swap_offers_by_age').on(updatedAt, id).where(isActive),
      index('swap_offers_by_specialty')
        .on(body, specialty, updatedAt, id)
        .where(isActive),
      index('swap_offers_by_code').on(specialty).where(isActive),
      index('swap_offers_by_province')
        .on(province, updatedAt, id)
        .where(isActive),
      index('swap_offers_by_serial')
        .on(body, specialty, serial)
        .where(isActive),
    ];
  }
);
export type OfferRow = typeof swapOffers.$inferSelect;

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle derives row types from the builder's inferred type.
const offerId = () =>
  uuid()
    .notNull()
    .references(() => swapOffers.id, { onDelete: 'cascade' });

/**
 * An active offer, once for each province it wants: an array cannot be indexed
 * in order, and these rows can. Only `offer/wishes.ts` writes them.
 */
export const swapWishes = pgTable(
  'swap_wishes',
  {
    offerId: offerId(),
    target: text().notNull(),
    uid: uuid().notNull(),
    body: text().notNull(),
    specialty: text().notNull(),
    province: text().notNull(),
    /** The empty string when unsaid. */
    kind: text().notNull(),
    /** The post's municipality, or its province when that is unsaid. */
    place: text().notNull(),
    updatedAt: instant().notNull(),
  },
  ({ offerId, target, uid, body, specialty, kind, updatedAt, ...where }) => [
    primaryKey({ columns: [offerId, target] }),
    index('swap_wishes_by_age').on(target, updatedAt, offerId),
    index('swap_wishes_by_route').on(
      target,
      where.province,
      updatedAt,
      offerId
    ),
    ...(['province', 'place'] as const).map(by =>
      index(`swap_wishes_by_${by}`).on(
        body,
        specialty,
        target,
        where[by],
        kind,
        updatedAt,
        offerId,
        uid
      )
    ),
  ]
);

/** A time during which a wish stood and had been announced: see `spells.ts`. */
export const swapSpells = pgTable(
  'swap_spells',
  {
    id: id(),
    offerId: offerId(),
    target: text().notNull(),
    body: text().notNull(),
    specialty: text().notNull(),
    province: text().notNull(),
    kind: text().notNull(),
    /** By the database's clock, which all processes share. */
    openedAt: timestamp({ withTimezone: true }).notNull(),
    closedAt: timestamp({ withTimezone: true }),
  },
  table => [index('swap_spells_by_offer').on(table.offerId, table.target)]
);

/** The offers that version 1.0.0 told of each other. No longer written. */
export const swapPairs = pgTable(
  'swap_pairs',
  { lesserId: offerId(), greaterId: offerId() },
  table => [
    primaryKey({ columns: [table.lesserId, table.greaterId] }),
    index('swap_pairs_by_greater').on(table.greaterId),
  ]
);

/** How many new matches an offer gained on the last day that it gained any. */
export const swapTallies = pgTable('swap_tallies', {
  offerId: offerId().primaryKey(),
  day: day().notNull(),
  matches: integer().notNull(),
});
