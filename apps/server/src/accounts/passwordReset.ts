import type { PasswordResetInput } from '@trayecto/domain/accounts/auth';
import { SHORT_NOTICE } from '@trayecto/domain/legal/disclaimer';
import { and, eq, gt } from 'drizzle-orm';
import { HOUR_MS } from '../platform/clock';
import type { Context } from '../platform/context';
import { digest } from '../platform/digest';
import { ApiError } from '../platform/errors';
import type { Job } from '../platform/jobs';
import { countAgainst } from '../platform/limits';
import { sendMail } from '../platform/mail';
import { findAccountByEmail } from './accounts';
import { RESET_MAILS } from './limits';
import { setPassword } from './passwordSignIn';
import { newToken } from './sessions';
import { accounts, passwordResets } from './tables';

/** The token goes in the fragment, which browsers send to no server or log. */
async function newLink(ctx: Context, uid: string): Promise<string> {
  const token = newToken();
  const reset = {
    tokenHash: digest(token),
    expiresAt: ctx.clock.fromNow(HOUR_MS),
  };
  await ctx.db
    .insert(passwordResets)
    .values({ uid, ...reset })
    .onConflictDoUpdate({ target: passwordResets.uid, set: reset });
  return new URL(`/app/reset-password#token=${token}`, ctx.settings.PUBLIC_URL)
    .href;
}

/** The link is made here, so that the queue never holds one. */
export const mailResetLink: Job<{ uid: string }> = {
  name: 'mail-reset-link',
  async run(ctx, { uid }) {
    const [account] = await ctx.db
      .select()
      .from(accounts)
      .where(eq(accounts.uid, uid));
    if (!account) return;
    const steps = account.passwordHash
      ? [
          'Para elegir una contraseña nueva de Trayecto, abre este enlace. Sirve una sola vez y caduca en una hora.',
          await newLink(ctx, uid),
        ]
      : ['Tu cuenta de Trayecto no tiene contraseña: entra con Google.'];
    await sendMail(ctx.settings, {
      to: account.email,
      subject: 'Tu contraseña de Trayecto',
      text: [
        ...steps,
        'Si no lo has pedido tú, no tienes que hacer nada. Este correo no tiene que ver con tu contraseña del Portal Docente.',
        SHORT_NOTICE,
      ].join('\n\n'),
    });
  },
};

/** Ends the same way whether or not the address has an account. */
export async function requestReset(ctx: Context, email: string): Promise<void> {
  if ((await countAgainst(ctx, RESET_MAILS, email)) !== null) return;
  const account = await findAccountByEmail(ctx.db, email);
  if (account) await ctx.jobs.send(ctx.db, mailResetLink, { uid: account.uid });
}

export function resetPassword(
  { db, clock }: Context,
  { token, newPassword }: PasswordResetInput
): Promise<void> {
  const isValid = and(
    eq(passwordResets.tokenHash, digest(token)),
    gt(passwordResets.expiresAt, clock.now())
  );
  return db.transaction(async tx => {
    // The account before its link, as when a password is changed.
    await tx
      .select({ uid: accounts.uid })
      .from(accounts)
      .innerJoin(passwordResets, eq(passwordResets.uid, accounts.uid))
      .where(isValid)
      .for('no key update', { of: accounts });
    const [used] = await tx.delete(passwordResets).where(isValid).returning();
    if (!used)
      throw new ApiError(
        400,
        'BAD_RESET_LINK',
        'El enlace ha caducado o ya se ha usado. Pide uno nuevo.'
      );
    await setPassword(tx, used.uid, newPassword);
  });
}
