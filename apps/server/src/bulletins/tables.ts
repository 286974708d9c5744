import type { BulletinStatus } from '@trayecto/domain/bulletins/bulletin';
import type { CallCategory } from '@trayecto/domain/bulletins/call';
import type { SourceOutcome } from '@trayecto/domain/bulletins/source';
import {
  boolean,
  customType,
  index,
  integer,
  pgTable,
  text,
} from 'drizzle-orm/pg-core';
import { day, id, instant } from '../platform/database/columns';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle derives row types from the builders' inferred types.
const bulletinColumns = () => ({
  id: id(),
  /** Orders those of the same date. */
  number: integer().generatedAlwaysAsIdentity(),
  title: text().notNull(),
  sourceRef: text().notNull(),
  status: text().$type<BulletinStatus>().notNull(),
  /** All that it can be searched and filtered by: see `terms.ts`. */
  terms: tsvector().notNull(),
});

/** Searches read a GIN index's pending list whole, so it has none. */
const NO_PENDING_LIST = { fastupdate: 'off' };

export const calls = pgTable(
  'calls',
  {
    ...bulletinColumns(),
    category: text().$type<CallCategory>().notNull(),
    province: text(),
    summary: text().notNull(),
    publishedOn: day().notNull(),
    closesAt: instant(),
    isAnnounced: boolean().notNull().default(false),
  },
  table => [
    index('calls_by_date').on(table.publishedOn, table.number),
    index('calls_by_terms').using('gin', table.terms).with(NO_PENDING_LIST),
  ]
);

export const news = pgTable(
  'news',
  {
    ...bulletinColumns(),
    body: text().notNull(),
    publishedAt: instant().notNull(),
  },
  table => [
    index('news_by_date').on(table.publishedAt, table.number),
    index('news_by_terms').using('gin', table.terms).with(NO_PENDING_LIST),
  ]
);

export type BulletinTable = typeof calls | typeof news;
export type RowOf<Table extends BulletinTable> = Omit<
  Table['$inferSelect'],
  'terms'
>;

/** Outlives the draft, so that a discarded one is not imported again. */
export const importedItems = pgTable('imported_items', {
  keyHash: text().primaryKey(),
});

export const sourceChecks = pgTable('source_checks', {
  addressHash: text().primaryKey(),
  checkedAt: instant().notNull(),
  outcome: text().$type<SourceOutcome>().notNull(),
  found: integer().notNull(),
  added: integer().notNull(),
  lastOkAt: instant(),
  lastAddedAt: instant(),
});
