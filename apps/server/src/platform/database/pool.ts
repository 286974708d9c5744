import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Log } from '../log';
import { isDeadlock } from './failures';
import type { Db } from './types';

const CONNECT_TIMEOUT_MS = 5000;
const CONFIG = { casing: 'snake_case' } as const;
const TRANSACTION_ATTEMPTS = 3;
/** Starting a worker or the compiler takes longer than the queries here. */
const SHORT_QUERIES = 'set max_parallel_workers_per_gather = 0; set jit = off';

export interface PoolLimits {
  size: number;
  /** How long one query or transaction may take. 0 is for ever. */
  timeoutMs: number;
}

/** A hung database cancels nothing, so the connection itself is cut. */
function cutWhenOverdue(pool: pg.Pool, timeoutMs: number): void {
  const timers = new WeakMap<pg.ClientBase, NodeJS.Timeout>();
  const cut = (client: pg.Client): void => {
    const overdue = new Error(`No answer within ${timeoutMs} ms`);
    client.connection.stream.destroy(
      Object.assign(overdue, { code: 'ETIMEDOUT' })
    );
  };
  pool.on('acquire', client =>
    timers.set(client, setTimeout(cut, timeoutMs, client as pg.Client))
  );
  pool.on('release', (_error, client) => clearTimeout(timers.get(client)));
}

export function openPool(
  url: string,
  log: Log,
  { size, timeoutMs }: PoolLimits
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    application_name: 'trayecto',
    max: size,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    // So that PostgreSQL too drops what was given up on, and frees its locks.
    // Not as start-up options, which connection poolers refuse.
    onConnect: client =>
      client.query({
        text: `set statement_timeout = ${timeoutMs};
          set idle_in_transaction_session_timeout = ${timeoutMs};
          ${SHORT_QUERIES}`,
        query_timeout: CONNECT_TIMEOUT_MS,
      } as pg.QueryConfig),
  });
  // A dropped connection emits an error, which would end the process if unheard.
  pool.on('error', () => {});
  pool.on('connect', client =>
    client.on('error', err => log.warn({ err }, 'database connection lost'))
  );
  if (timeoutMs > 0) cutWhenOverdue(pool, timeoutMs);
  return pool;
}

export function queryThrough(pool: pg.Pool, log: Log): Db {
  const db: Db = drizzle(pool, CONFIG);
  const connections = new WeakMap<pg.PoolClient, Db>();

  // Drizzle's own never returns the connection to the pool when BEGIN fails.
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    const connection = connections.get(client) ?? drizzle(client, CONFIG);
    connections.set(client, connection);
    try {
      for (let attempt = 1; ; attempt++) {
        try {
          return await connection.transaction(work, config);
        } catch (error) {
          if (!isDeadlock(error) || attempt === TRANSACTION_ATTEMPTS)
            throw error;
          log.warn({ err: error }, 'deadlock, running the transaction again');
        }
      }
    } finally {
      client.release();
    }
  };
  return db;
}
