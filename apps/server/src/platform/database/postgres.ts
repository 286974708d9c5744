import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { MINUTE_MS } from '../clock';
import { OperatorError } from '../errors';
import type { Log } from '../log';
import { MIGRATIONS_DIR } from '../paths';
import { openPool, queryThrough } from './pool';
import type { Database } from './types';

const POOL_SIZE = 10;
const JOB_POOL_SIZE = 3;
/** By then the queue has given the job up, and runs it again. */
const JOB_TIMEOUT_MS = 10 * MINUTE_MS;
const SCHEMA_LOCK = "hashtext('trayecto schema')";

export async function openPostgres(
  url: string,
  log: Log,
  timeoutMs: number
): Promise<Database> {
  const pool = openPool(url, log, { size: POOL_SIZE, timeoutMs });
  const jobPool = openPool(url, log, {
    size: JOB_POOL_SIZE,
    timeoutMs: timeoutMs && JOB_TIMEOUT_MS,
  });
  // One connection holds the lock while the other migrates.
  const schemaPool = openPool(url, log, { size: 2, timeoutMs: 0 });

  await pool.query('select 1').catch((error: NodeJS.ErrnoException) => {
    const cause = error.message || error.code;
    throw new OperatorError(`Cannot connect to DATABASE_URL: ${cause}`);
  });

  const exclusively: Database['exclusively'] = async work => {
    const client = await schemaPool.connect();
    try {
      await client.query(`select pg_advisory_lock(${SCHEMA_LOCK})`);
      return await work();
    } finally {
      // Closing the connection frees its lock.
      client.release(true);
    }
  };

  return {
    db: queryThrough(pool, log),
    jobDb: queryThrough(jobPool, log),
    executeSql: (text, values) => pool.query(text, values),
    exclusively,
    migrate: () =>
      exclusively(() =>
        migrate(drizzle(schemaPool), { migrationsFolder: MIGRATIONS_DIR })
      ),
    async close() {
      await Promise.all([pool, jobPool, schemaPool].map(each => each.end()));
    },
  };
}
