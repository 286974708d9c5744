import { AREAS } from '../app';
import { openContext, type Context } from '../platform/context';
import { readSettings } from '../platform/settings';

/** Runs an operator's task, however long it takes, on the database that the settings name. */
export async function withContext(
  task: (ctx: Context) => Promise<void>
): Promise<void> {
  const ctx = await openContext({
    ...readSettings(process.env, 'local'),
    DATABASE_TIMEOUT_SECONDS: 0,
  });
  try {
    await ctx.jobs.register(ctx, AREAS);
    await task(ctx);
  } finally {
    await ctx.close();
  }
}
