import { sql } from 'drizzle-orm';
import PgBoss from 'pg-boss';
import type { Area } from './area';
import type { Context } from './context';
import type { Database, Db } from './database/types';
import { maskError, type Log } from './log';

const POLL_MS = 2000;
const RETRIES = {
  retryLimit: 5,
  retryDelay: 30,
  retryBackoff: true,
  expireInSeconds: 600,
};

/** Background work. It is retried after a failure or a crash, so it may run twice. */
export interface Job<Data extends object | void = void> {
  name: string;
  /** Madrid time. The job then runs with no data. */
  cron?: string;
  run(ctx: Context, data: Data): Promise<unknown>;
}

export interface Jobs {
  register(ctx: Context, areas: Area[]): Promise<void>;
  /** Given a transaction, the job exists only if that commits. Send ids, not texts. */
  send<Data extends object>(db: Db, job: Job<Data>, data: Data): Promise<void>;
  /** Drops the jobs, waiting or failed, whose data holds this text. */
  forget(db: Db, text: string): Promise<void>;
  /** After a commit: starts what it sent without waiting for the next poll. */
  wake(): void;
  /** Runs all that is waiting, and throws if a job does. Waits out those under way. */
  drain(): Promise<void>;
  /** Starts polling for jobs, and the schedules. */
  work(): Promise<void>;
  stop(): Promise<void>;
}

const asBossDb = (db: Db): PgBoss.Db => ({
  executeSql: (text, params) =>
    db._.session
      .prepareQuery<{
        execute: { rows: unknown[] };
        all: unknown;
        values: unknown;
      }>({ sql: text, params }, undefined, undefined, false)
      .execute(),
});

export async function openJobs(database: Database, log: Log): Promise<Jobs> {
  const report = (err: unknown): void => log.error({ err }, 'job failed');
  const startBoss = (isWorker: boolean): Promise<PgBoss> =>
    new PgBoss({ db: database, schedule: isWorker, supervise: isWorker })
      .on('error', report)
      .start();

  let boss = await database.exclusively(() => startBoss(false));
  const registered: { job: Job<never>; ctx: Context }[] = [];
  const running = new Map<string, Promise<unknown>>();
  let poller: NodeJS.Timeout | undefined;
  let isStopping = false;

  /** Empties one queue, and says whether it held anything. */
  async function runQueue(job: Job<never>, ctx: Context): Promise<boolean> {
    for (let hasRun = false; ; hasRun = true) {
      const [next] = isStopping ? [] : await boss.fetch<never>(job.name);
      if (!next) return hasRun;
      try {
        await job.run(ctx, next.data);
      } catch (error) {
        await boss.fail(job.name, next.id, maskError(error));
        throw error;
      }
      await boss.deleteJob(job.name, next.id);
    }
  }

  function poll(): void {
    for (const { job, ctx } of registered) {
      if (running.has(job.name)) continue;
      const run = runQueue(job, ctx).catch(report);
      running.set(
        job.name,
        run.finally(() => running.delete(job.name))
      );
    }
  }

  return {
    register: (ctx, areas) =>
      database.exclusively(async () => {
        for (const job of areas.flatMap(area => area.jobs ?? [])) {
          await boss.createQueue(job.name);
          registered.push({ job, ctx: { ...ctx, db: database.jobDb } });
        }
      }),
    async send(db, { name }, data) {
      if (!(await boss.send(name, data, { ...RETRIES, db: asBossDb(db) })))
        throw new Error(`No area lists the job ${name}`);
    },
    async forget(db, text) {
      for (const table of [sql`pgboss.job`, sql`pgboss.archive`])
        await db.execute(
          sql`delete from ${table} where strpos(data::text, ${text}) > 0`
        );
    },
    wake() {
      if (poller) setImmediate(poll);
    },
    async drain() {
      for (let hasRun = true; hasRun;) {
        hasRun = false;
        for (const { job, ctx } of registered)
          if (await runQueue(job, ctx)) hasRun = true;
        if ((await Promise.all(running.values())).includes(true)) hasRun = true;
      }
    },
    async work() {
      await boss.stop({ graceful: false });
      boss = await database.exclusively(() => startBoss(true));
      for (const { job } of registered)
        if (job.cron)
          await boss.schedule(job.name, job.cron, {}, { tz: 'Europe/Madrid' });
      poller = setInterval(poll, POLL_MS);
    },
    async stop() {
      isStopping = true;
      clearInterval(poller);
      await Promise.all(running.values());
      await boss.stop({ graceful: false });
    },
  };
}
