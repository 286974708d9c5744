import type { SyncErrorCode, SyncRun } from '@trayecto/domain/career/sync';
import {
  idSchema,
  type Page,
  type PageQuery,
} from '@trayecto/domain/common/schemas';
import { z } from '@trayecto/domain/common/zod';
import { and, desc, eq, lte, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { cursorOf, instantKey } from '../../platform/cursor';
import { conflict, found } from '../../platform/errors';
import { syncRuns, type RunRow } from '../tables';

/** How long a run outlives the last sign of life from its process. */
export const LEASE_MS = 6000;

const cursor = cursorOf(z.tuple([instantKey, idSchema]));
const isRunning = eq(syncRuns.status, 'running');

const toRun = (row: RunRow): SyncRun => ({
  ...row,
  startedAt: row.startedAt.toISOString(),
  finishedAt: row.finishedAt?.toISOString() ?? null,
});

/** Changes a run unless it has ended, and tells whether it did. */
export async function updateRun(
  { db }: Context,
  id: string,
  changes: Partial<RunRow>
): Promise<boolean> {
  const rows = await db
    .update(syncRuns)
    .set(changes)
    .where(and(eq(syncRuns.id, id), isRunning))
    .returning({ id: syncRuns.id });
  return rows.length > 0;
}

export async function failRuns(
  { db, clock }: Context,
  errorCode: SyncErrorCode,
  which?: SQL
): Promise<void> {
  await db
    .update(syncRuns)
    .set({ status: 'failed', errorCode, finishedAt: clock.now() })
    .where(and(isRunning, which));
}

const failAbandonedRun = (ctx: Context, uid: string): Promise<void> =>
  failRuns(
    ctx,
    'TIMEOUT',
    and(eq(syncRuns.uid, uid), lte(syncRuns.leaseUntil, ctx.clock.now()))
  );

/** A unique index keeps it to one run per teacher, across processes. */
export async function startRun(
  ctx: Context,
  uid: string,
  id?: string
): Promise<RunRow> {
  await failAbandonedRun(ctx, uid);
  const [run] = await ctx.db
    .insert(syncRuns)
    .values({
      id,
      uid,
      status: 'running',
      stage: 'connecting',
      startedAt: ctx.clock.now(),
      leaseUntil: ctx.clock.fromNow(LEASE_MS),
    })
    .onConflictDoNothing()
    .returning();
  if (!run)
    throw conflict('SYNC_RUNNING', 'Ya hay una sincronización en marcha.');
  return run;
}

/** Newest first. An abandoned run is failed before it is shown, so it cannot commit later. */
async function readRuns(
  ctx: Context,
  uid: string,
  which?: SQL,
  limit?: number
): Promise<SyncRun[]> {
  const query = ctx.db
    .select()
    .from(syncRuns)
    .where(and(eq(syncRuns.uid, uid), which))
    .orderBy(desc(syncRuns.startedAt), desc(syncRuns.id));
  const rows = await (limit ? query.limit(limit) : query);
  const now = ctx.clock.now();
  if (!rows.some(row => row.status === 'running' && row.leaseUntil <= now))
    return rows.map(toRun);
  await failAbandonedRun(ctx, uid);
  return readRuns(ctx, uid, which, limit);
}

export const allRuns = (ctx: Context, uid: string): Promise<SyncRun[]> =>
  readRuns(ctx, uid);

export const findRun = async (
  ctx: Context,
  uid: string,
  id: string
): Promise<SyncRun> => found(await readRuns(ctx, uid, eq(syncRuns.id, id)));

export async function listRuns(
  ctx: Context,
  uid: string,
  query: PageQuery
): Promise<Page<SyncRun>> {
  const after = cursor.read(query.cursor);
  const older = after
    ? sql`(${syncRuns.startedAt}, ${syncRuns.id}) < (${after[0]}::timestamptz, ${after[1]}::uuid)`
    : undefined;
  const runs = await readRuns(ctx, uid, older, query.limit + 1);
  return cursor.page(runs, query.limit, run => [run.startedAt, run.id]);
}
