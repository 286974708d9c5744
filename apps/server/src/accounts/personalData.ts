import { SHORT_NOTICE } from '@trayecto/domain/legal/disclaimer';
import { eq } from 'drizzle-orm';
import type { Area } from '../platform/area';
import { inTransaction, type Context } from '../platform/context';
import { getAccount } from './profiles';
import { accounts, sessions } from './tables';

export async function exportAccount(
  ctx: Context,
  areas: Area[],
  uid: string
): Promise<{ notice: string; exportedAt: string }> {
  const { profile, ...account } = await getAccount(ctx.db, uid);
  const [stored] = await ctx.db
    .select({
      googleSubject: accounts.googleSubject,
      pushToken: accounts.pushToken,
      createdAt: accounts.createdAt,
    })
    .from(accounts)
    .where(eq(accounts.uid, uid));
  const data = {
    notice: SHORT_NOTICE,
    exportedAt: ctx.clock.now().toISOString(),
    account: { ...account, ...stored },
    profile,
    sessions: await ctx.db
      .select({
        createdAt: sessions.createdAt,
        lastUsedAt: sessions.lastUsedAt,
      })
      .from(sessions)
      .where(eq(sessions.uid, uid)),
  };
  for (const area of areas) Object.assign(data, await area.export?.(ctx, uid));
  return data;
}

/** All or nothing. Most rows go by cascade, with the account's own. */
export function deleteAccount(
  ctx: Context,
  areas: Area[],
  uid: string
): Promise<void> {
  return inTransaction(ctx, async inner => {
    const { db, jobs } = inner;
    const isTheirs = eq(accounts.uid, uid);
    // Locked first, so that nothing of theirs appears after its area has erased.
    await db.select().from(accounts).where(isTheirs).for('update');
    for (const area of areas) await area.erase?.(inner, db, uid);
    await jobs.forget(db, uid);
    await db.delete(accounts).where(isTheirs);
  });
}
