import { AREAS } from '../app';
import { openContext, type Context } from '../platform/context';
import { readSettings } from '../platform/settings';

/** Runs an operator's task on the database that the settings name. */
export async function withContext(
  task: (ctx: Context) => Promise<void>
): Promise<void> {
  const ctx = await openContext(readSettings(process.env, 'local'));
  try {
    await ctx.jobs.register(ctx, AREAS);
    await task(ctx);
  } finally {
    await ctx.close();
  }
}
