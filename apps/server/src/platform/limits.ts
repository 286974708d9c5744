import { eq, lte, sql } from 'drizzle-orm';
import { MINUTE_MS } from './clock';
import type { Context } from './context';
import { prepared } from './database/prepared';
import { digest } from './digest';
import { found, RateLimitError } from './errors';
import type { Job } from './jobs';
import { rateLimits } from './tables';

/** At most `max` uses of one key in a window that opens at its first use. */
export interface Limit {
  name: string;
  max: number;
  minutes: number;
}

const keyHashOf = (limit: Limit, key: string): string =>
  digest(`${limit.name}:${key}`);

const countUse = prepared(db => {
  const isOver = sql`${rateLimits.resetsAt} <= ${sql.placeholder('now')}`;
  return db
    .insert(rateLimits)
    .values({
      keyHash: sql.placeholder('keyHash'),
      count: 1,
      resetsAt: sql.placeholder('resetsAt'),
    })
    .onConflictDoUpdate({
      target: rateLimits.keyHash,
      set: {
        count: sql`case when ${isOver} then 1 else ${rateLimits.count} + 1 end`,
        resetsAt: sql`case when ${isOver} then excluded.resets_at else ${rateLimits.resetsAt} end`,
      },
    })
    .returning()
    .prepare('count_use');
});

/**
 * Counts one use, and gives the seconds to wait if it is past the limit. Counts
 * are in the database: they hold across processes, and roll back with a transaction.
 */
export async function countAgainst(
  { db, clock, settings }: Context,
  limit: Limit,
  key: string
): Promise<number | null> {
  const now = clock.now();
  const { count, resetsAt } = found(
    await countUse(db).execute({
      keyHash: keyHashOf(limit, key),
      now: now.toISOString(),
      resetsAt: clock.fromNow(limit.minutes * MINUTE_MS),
    })
  );
  const isPast = count > Math.ceil(limit.max * settings.RATE_LIMIT_FACTOR);
  return isPast ? Math.ceil((+resetsAt - +now) / 1000) : null;
}

/** Counts one use, and answers 429 past the limit. */
export async function enforceLimit(
  ctx: Context,
  limit: Limit,
  key: string
): Promise<void> {
  const wait = await countAgainst(ctx, limit, key);
  if (wait !== null) throw new RateLimitError(wait);
}

export async function resetLimit(
  { db }: Context,
  limit: Limit,
  key: string
): Promise<void> {
  await db
    .delete(rateLimits)
    .where(eq(rateLimits.keyHash, keyHashOf(limit, key)));
}

export const pruneLimits: Job = {
  name: 'prune-limits',
  cron: '7 * * * *',
  run: ({ db, clock }) =>
    db.delete(rateLimits).where(lte(rateLimits.resetsAt, clock.now())),
};
