import { inTransaction, type Context } from '../platform/context';

export const FOR_EDITORS = { access: 'editor' } as const;

/** An editor's change: one transaction, whose announcements then start at once. */
export async function editing<Result>(
  ctx: Context,
  change: (ctx: Context) => Promise<Result>
): Promise<Result> {
  const result = await inTransaction(ctx, change);
  ctx.jobs.wake();
  return result;
}
