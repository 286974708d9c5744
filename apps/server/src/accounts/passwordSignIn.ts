import type {
  LoginInput,
  PasswordChangeInput,
  Session,
  SignupInput,
} from '@trayecto/domain/accounts/auth';
import { eq } from 'drizzle-orm';
import type { Teacher } from '../platform/area';
import { inTransaction, type Context } from '../platform/context';
import type { Db } from '../platform/database/types';
import { found, invalid } from '../platform/errors';
import { enforceLimit, resetLimit } from '../platform/limits';
import {
  createAccount,
  emailTaken,
  findAccountByEmail,
  requireCurrentDisclaimer,
  updateAccount,
} from './accounts';
import { PASSWORD_CHANGES, PASSWORD_GUESSES } from './limits';
import { hashPassword, passwordMatches } from './passwords';
import { badLogin, openSession, revokeSessions } from './sessions';
import { accounts, passwordResets } from './tables';

export async function signUp(
  ctx: Context,
  { email, password, disclaimerVersion }: SignupInput
): Promise<Session> {
  requireCurrentDisclaimer(disclaimerVersion);
  const passwordHash = await hashPassword(password);
  return inTransaction(ctx, async inner => {
    const account = await createAccount(inner, { email, passwordHash });
    if (!account) throw emailTaken();
    return openSession(inner, account);
  });
}

export async function logIn(
  ctx: Context,
  { email, password }: LoginInput,
  networkAddress: string
): Promise<Session> {
  // Counted before the check, so that guesses sent at once are all counted.
  const guesser = `${networkAddress} ${email}`;
  await enforceLimit(ctx, PASSWORD_GUESSES, guesser);
  const account = await findAccountByEmail(ctx.db, email);
  const isRight = await passwordMatches(account?.passwordHash, password);
  if (!account || !isRight) throw badLogin();
  await resetLimit(ctx, PASSWORD_GUESSES, guesser);
  return openSession(ctx, account);
}

/** Ends every other way in: reset links, and all sessions but the one kept. */
export async function setPassword(
  db: Db,
  uid: string,
  password: string,
  keptSessionHash?: string
): Promise<void> {
  const passwordHash = await hashPassword(password);
  await db.transaction(async tx => {
    await updateAccount(tx, uid, { passwordHash });
    await revokeSessions(tx, uid, keptSessionHash);
    await tx.delete(passwordResets).where(eq(passwordResets.uid, uid));
  });
}

export async function changePassword(
  ctx: Context,
  { uid, sessionHash }: Teacher,
  { currentPassword, newPassword }: PasswordChangeInput
): Promise<void> {
  await enforceLimit(ctx, PASSWORD_CHANGES, uid);
  const { passwordHash } = found(
    await ctx.db.select().from(accounts).where(eq(accounts.uid, uid))
  );
  if (!passwordHash)
    throw invalid('currentPassword', 'Entras con Google, sin contraseña.');
  if (!(await passwordMatches(passwordHash, currentPassword)))
    throw invalid('currentPassword', 'La contraseña actual no es correcta.');
  await setPassword(ctx.db, uid, newPassword, sessionHash);
}
