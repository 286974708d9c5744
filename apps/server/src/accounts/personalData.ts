import { SHORT_NOTICE } from '@trayecto/domain/legal/disclaimer';
import { eq } from 'drizzle-orm';
import type { Area } from '../platform/area';
import { inTransaction, type Context } from '../platform/context';
import { objectJson } from '../platform/json';
import { seizeAccount } from './locks';
import { getAccount } from './profiles';
import { accounts, passwordResets, sessions } from './tables';

async function exportOwn(
  { db, clock }: Context,
  uid: string
): Promise<Record<string, unknown>> {
  const { profile, ...account } = await getAccount(db, uid);
  const [stored] = await db
    .select({
      googleSubject: accounts.googleSubject,
      pushToken: accounts.pushToken,
      createdAt: accounts.createdAt,
      passwordLinkExpiresAt: passwordResets.expiresAt,
    })
    .from(accounts)
    .leftJoin(passwordResets, eq(passwordResets.uid, accounts.uid))
    .where(eq(accounts.uid, uid));
  return {
    notice: SHORT_NOTICE,
    exportedAt: clock.now(),
    account: { ...account, ...stored },
    profile,
    sessions: await db
      .select({
        createdAt: sessions.createdAt,
        lastUsedAt: sessions.lastUsedAt,
      })
      .from(sessions)
      .where(eq(sessions.uid, uid)),
  };
}

/** As JSON text. */
export async function exportAccount(
  ctx: Context,
  areas: Area[],
  uid: string
): Promise<string> {
  const parts = await Promise.all([
    exportOwn(ctx, uid),
    ...areas.map(area => area.export?.(ctx, uid)),
  ]);
  return objectJson(Object.assign({}, ...parts));
}

/** All or nothing. Most rows go by cascade, with the account's own. */
export function deleteAccount(
  ctx: Context,
  areas: Area[],
  uid: string
): Promise<void> {
  return inTransaction(ctx, async inner => {
    const { db, jobs } = inner;
    // Locked first, so that nothing of theirs appears after its area has erased.
    await seizeAccount(db, uid);
    for (const area of areas) await area.erase?.(inner, db, uid);
    await jobs.forget(db, uid);
    await db.delete(accounts).where(eq(accounts.uid, uid));
  });
}
