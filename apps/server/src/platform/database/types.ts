import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

/** Both drivers give `rows`. Their row counts differ, so use `returning()`. */
interface RowsOnly extends PgQueryResultHKT {
  type: Record<'rows', this['row'][]>;
}

/**
 * The database or a transaction on it. Inside a transaction use only its own
 * handle: the embedded database has one connection, and the outer one hangs.
 */
export type Db = PgDatabase<RowsOnly>;

export interface Database {
  /** Gives up on a query or a transaction after `DATABASE_TIMEOUT_SECONDS`. */
  db: Db;
  /** For jobs, which may take minutes and must leave requests their connections. */
  jobDb: Db;
  /** Raw SQL for the job queue; several statements when there are no values. */
  executeSql(text: string, values?: unknown[]): Promise<{ rows: unknown[] }>;
  /** Schema changes, one process at a time. */
  exclusively<Result>(work: () => Promise<Result>): Promise<Result>;
  migrate(): Promise<void>;
  close(): Promise<void>;
}
