import { DISCLAIMER } from '@trayecto/domain/legal/disclaimer';
import { and, eq, ne } from 'drizzle-orm';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database/types';
import { conflict, invalid, type ApiError } from '../platform/errors';
import { accounts } from './tables';

export type AccountRow = typeof accounts.$inferSelect;

type NewAccount = Pick<
  typeof accounts.$inferInsert,
  'email' | 'passwordHash' | 'googleSubject' | 'isEditor' | 'isSample'
>;

export const emailTaken = (): ApiError =>
  conflict(
    'EMAIL_TAKEN',
    'Ya hay una cuenta con ese correo. Entra como lo hiciste al crearla.'
  );

export function requireCurrentDisclaimer(version: string | undefined): void {
  if (version !== DISCLAIMER.version)
    throw invalid(
      'disclaimerVersion',
      'Debes aceptar la versión vigente del aviso y de las condiciones de uso.'
    );
}

const acceptance = ({
  clock,
}: Context): Pick<
  AccountRow,
  'disclaimerVersion' | 'disclaimerAcceptedAt'
> => ({
  disclaimerVersion: DISCLAIMER.version,
  disclaimerAcceptedAt: clock.now(),
});

/** Records the current disclaimer as accepted. Undefined if the account exists. */
export async function createAccount(
  ctx: Context,
  account: NewAccount
): Promise<AccountRow | undefined> {
  const [created] = await ctx.db
    .insert(accounts)
    .values({ ...account, ...acceptance(ctx), createdAt: ctx.clock.now() })
    .onConflictDoNothing()
    .returning();
  return created;
}

export async function findAccountByEmail(
  db: Db,
  email: string
): Promise<AccountRow | undefined> {
  const [account] = await db
    .select()
    .from(accounts)
    .where(eq(accounts.email, email));
  return account;
}

export async function hasAccounts(
  db: Db,
  { isSample }: Pick<AccountRow, 'isSample'>
): Promise<boolean> {
  return (await db.$count(accounts, eq(accounts.isSample, isSample))) > 0;
}

export async function updateAccount(
  db: Db,
  uid: string,
  changes: Partial<AccountRow>
): Promise<void> {
  await db.update(accounts).set(changes).where(eq(accounts.uid, uid));
}

/** Accepting a version again keeps the time of its first acceptance. */
export async function acceptDisclaimer(
  ctx: Context,
  uid: string,
  version: string
): Promise<void> {
  requireCurrentDisclaimer(version);
  await ctx.db
    .update(accounts)
    .set(acceptance(ctx))
    .where(and(eq(accounts.uid, uid), ne(accounts.disclaimerVersion, version)));
}
