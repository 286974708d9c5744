import { pgTable, text } from 'drizzle-orm/pg-core';

/** The sets of samples already seeded. Empty in production. */
export const seededSamples = pgTable('seeded_samples', {
  name: text().primaryKey(),
});
