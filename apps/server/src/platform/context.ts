import { createClock, type Clock } from './clock';
import { openDatabase } from './database/open';
import type { Database, Db } from './database/types';
import { openJobs, type Jobs } from './jobs';
import { createLog, type Log } from './log';
import type { Settings } from './settings';

/** All that logic may reach outside itself. There are no globals. */
export interface Context {
  db: Db;
  clock: Clock;
  settings: Settings;
  jobs: Jobs;
  log: Log;
}

export interface OpenContext extends Context {
  close(): Promise<void>;
}

/** What tests replace. */
export interface ContextParts {
  clock?: Clock;
  log?: Log;
  database?: Database;
}

/** Opens the database, migrated, and its job queue. */
export async function openContext(
  settings: Settings,
  parts: ContextParts = {}
): Promise<OpenContext> {
  const { clock = createClock(), log = createLog(settings) } = parts;
  const database = parts.database ?? (await openDatabase(settings, log));
  try {
    await database.migrate();
    const jobs = await openJobs(database, log);
    const close = async (): Promise<void> => {
      await jobs.stop();
      await database.close();
    };
    return { db: database.db, clock, settings, jobs, log, close };
  } catch (error) {
    await database.close();
    throw error;
  }
}

/** Runs `work` in one transaction, with a context whose `db` is that transaction. */
export function inTransaction<Result>(
  ctx: Context,
  work: (ctx: Context) => Promise<Result>
): Promise<Result> {
  return ctx.db.transaction(db => work({ ...ctx, db }));
}
