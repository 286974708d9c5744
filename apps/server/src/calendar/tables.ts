import { index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { day } from '../platform/database/columns';

/**
 * The editors' word on a town's day. It is laid over the bundled files, which
 * are never copied here, so newer files cannot undo it.
 */
export const holidayEdits = pgTable(
  'holiday_edits',
  {
    municipality: text().notNull(),
    date: day().notNull(),
    province: text().notNull(),
    /** Null: not a holiday, whatever the files say. */
    name: text(),
  },
  table => [
    primaryKey({ columns: [table.municipality, table.date] }),
    index('holiday_edits_by_province').on(table.province, table.date),
  ]
);
