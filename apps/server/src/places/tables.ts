import {
  doublePrecision,
  index,
  pgTable,
  serial,
  text,
} from 'drizzle-orm/pg-core';

export const schools = pgTable(
  'schools',
  {
    code: text().primaryKey(),
    /** As the directory spells it: `Instituto de Educación Secundaria`. */
    kind: text().notNull(),
    /** Without its kind: `La Rosaleda`. */
    name: text().notNull(),
    locality: text().notNull(),
    municipality: text().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    /** Rises with every write, which tells running servers to read again. */
    revision: serial(),
  },
  table => [index('schools_by_revision').on(table.revision)]
);

export type School = Omit<typeof schools.$inferSelect, 'revision'>;
