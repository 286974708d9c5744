import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { OperatorError } from '../errors';
import type { Log } from '../log';
import { MIGRATIONS_DIR } from '../paths';
import { isDeadlock } from './failures';
import type { Database, Db } from './types';

const POOL_SIZE = 10;
const CONNECT_TIMEOUT_MS = 5000;
const TRANSACTION_ATTEMPTS = 3;
const SCHEMA_LOCK = "hashtext('trayecto schema')";

export async function openPostgres(url: string, log: Log): Promise<Database> {
  const pool = new pg.Pool({
    connectionString: url,
    application_name: 'trayecto',
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
  });
  // A dropped connection emits an error, which would end the process if unheard.
  pool.on('error', () => {});
  pool.on('connect', client =>
    client.on('error', err => log.warn({ err }, 'database connection lost'))
  );

  await pool.query('select 1').catch((error: NodeJS.ErrnoException) => {
    const cause = error.message || error.code;
    throw new OperatorError(`Cannot connect to DATABASE_URL: ${cause}`);
  });

  const root = drizzle(pool, { casing: 'snake_case' });
  const db: Db = root;

  // Drizzle's own never returns the connection to the pool when BEGIN fails.
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    const connection: Db = drizzle(client, { casing: 'snake_case' });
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

  const exclusively: Database['exclusively'] = async work => {
    const client = await pool.connect();
    try {
      await client.query(`select pg_advisory_lock(${SCHEMA_LOCK})`);
      return await work();
    } finally {
      // Closing the connection frees its lock.
      client.release(true);
    }
  };

  return {
    db,
    executeSql: (text, values) => pool.query(text, values),
    exclusively,
    migrate: () =>
      exclusively(() => migrate(root, { migrationsFolder: MIGRATIONS_DIR })),
    close: () => pool.end(),
  };
}
