import type { Db } from './types';

/**
 * Builds a hot query once per database handle, so that neither Drizzle nor
 * PostgreSQL works it out again. Its `prepare` name must be unique.
 */
export function prepared<Query>(build: (db: Db) => Query): (db: Db) => Query {
  const queries = new WeakMap<Db, Query>();
  return db => {
    const query = queries.get(db) ?? build(db);
    queries.set(db, query);
    return query;
  };
}
