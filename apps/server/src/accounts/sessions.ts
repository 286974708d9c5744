import { randomBytes } from 'node:crypto';
import type { Session } from '@trayecto/domain/accounts/auth';
import { and, eq, lt, ne } from 'drizzle-orm';
import type { Teacher } from '../platform/area';
import { DAY_MS } from '../platform/clock';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database/types';
import { digest } from '../platform/digest';
import { ApiError } from '../platform/errors';
import type { Job } from '../platform/jobs';
import { updateAccount, type AccountRow } from './accounts';
import { accounts, sessions } from './tables';

const IDLE_DAYS = 180;

export const newToken = (): string => randomBytes(32).toString('base64url');

export const badLogin = (
  message = 'El correo o la contraseña no son correctos.'
): ApiError => new ApiError(401, 'BAD_LOGIN', message);

/** `checked` is the account as it was when its credentials were checked. */
export function openSession(
  { db, clock }: Context,
  checked: AccountRow,
  token = newToken()
): Promise<Session> {
  const { uid } = checked;
  return db.transaction(async tx => {
    // The lock keeps a sign-in from slipping past a suspension or a new password.
    const [account] = await tx
      .select()
      .from(accounts)
      .where(eq(accounts.uid, uid))
      .for('share');
    if (account?.passwordHash !== checked.passwordHash) throw badLogin();
    if (account.suspendedAt)
      throw new ApiError(
        403,
        'SUSPENDED',
        'Tu cuenta está suspendida. Escribe a quien gestiona esta copia de Trayecto.'
      );
    const now = clock.now();
    await tx
      .insert(sessions)
      .values({
        tokenHash: digest(token),
        uid,
        createdAt: now,
        lastUsedAt: now,
      })
      .onConflictDoNothing();
    return { token, uid, isEditor: account.isEditor };
  });
}

export function signOut({ db }: Context, teacher: Teacher): Promise<void> {
  return db.transaction(async tx => {
    await updateAccount(tx, teacher.uid, { pushToken: null });
    await tx
      .delete(sessions)
      .where(eq(sessions.tokenHash, teacher.sessionHash));
  });
}

export async function revokeSessions(
  db: Db,
  uid: string,
  exceptHash = ''
): Promise<void> {
  await db
    .delete(sessions)
    .where(and(eq(sessions.uid, uid), ne(sessions.tokenHash, exceptHash)));
}

export const pruneSessions: Job = {
  name: 'prune-sessions',
  cron: '10 4 * * *',
  run: ({ db, clock }) =>
    db
      .delete(sessions)
      .where(lt(sessions.lastUsedAt, clock.fromNow(-IDLE_DAYS * DAY_MS))),
};
