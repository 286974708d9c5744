import { sql, type SQL } from 'drizzle-orm';
import { mapRowsDirectly } from './rowMapper';
import type { Db } from './types';

/** A transaction shares its connection's, so what is made there outlives it. */
export function oncePerSession<Made>(make: (db: Db) => Made): (db: Db) => Made {
  const made = new WeakMap<object, Made>();
  return db => {
    const { session } = db._;
    if (!made.has(session)) made.set(session, make(db));
    return made.get(session)!;
  };
}

/**
 * Builds a hot query once per pool or connection, so that neither Drizzle nor
 * PostgreSQL works it out again. Its `prepare` name must be unique.
 */
export function prepared<Query extends object>(
  build: (db: Db) => Query
): (db: Db) => Query {
  return oncePerSession(db => {
    const query = build(db);
    mapRowsDirectly(query);
    return query;
  });
}

/** A list given to a prepared query. Its length is hidden, so that one plan serves them all. */
export function givenList(name: string, type: 'text' | 'uuid' | 'int'): SQL {
  const asList = sql.raw(`::${type}[]`);
  return sql`(select ${sql.placeholder(name)}${asList})${asList}`;
}
