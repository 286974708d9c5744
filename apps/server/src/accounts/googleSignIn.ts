import {
  emailSchema,
  type GoogleLoginInput,
  type Session,
} from '@trayecto/domain/accounts/auth';
import { requiredText } from '@trayecto/domain/common/schemas';
import { z } from '@trayecto/domain/common/zod';
import { eq } from 'drizzle-orm';
import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import type { Context } from '../platform/context';
import { ApiError } from '../platform/errors';
import { googleClientIds } from '../platform/settingRules';
import {
  createAccount,
  emailTaken,
  findAccountByEmail,
  requireCurrentDisclaimer,
  type AccountRow,
} from './accounts';
import { badLogin, openSession } from './sessions';
import { accounts } from './tables';

const ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];
const REFUSED = 'Google no ha confirmado tu identidad. Inténtalo de nuevo.';
const KEY_FETCH_FAILURES = [
  'ERR_JOSE_GENERIC',
  'ERR_JWKS_TIMEOUT',
  'ERR_JWKS_INVALID',
];

const claimsSchema = z.object({
  sub: requiredText(255),
  email: emailSchema,
  email_verified: z.literal(true),
});
type Claims = z.infer<typeof claimsSchema>;

function createVerifier(ctx: Context): (idToken: string) => Promise<Claims> {
  const audience = googleClientIds(ctx.settings);
  const keysUrl = ctx.settings.GOOGLE_JWKS_URL;
  if (!keysUrl || audience.length === 0)
    return () => Promise.reject(badLogin('Aquí no se entra con Google.'));

  const keys = createRemoteJWKSet(new URL(keysUrl));
  return async idToken => {
    const { payload } = await jwtVerify(idToken, keys, {
      algorithms: ['RS256'],
      issuer: ISSUERS,
      audience,
      requiredClaims: ['exp'],
      currentDate: ctx.clock.now(),
    }).catch((err: unknown) => {
      if (
        err instanceof errors.JOSEError &&
        !KEY_FETCH_FAILURES.includes(err.code)
      )
        throw badLogin(REFUSED);
      ctx.log.warn({ err }, "could not fetch Google's keys");
      throw new ApiError(503, 'UNAVAILABLE', 'Google no responde ahora.');
    });
    const { data } = claimsSchema.safeParse(payload);
    if (!data) throw badLogin(REFUSED);
    return data;
  };
}

async function findOrCreate(
  ctx: Context,
  { sub, email }: Claims,
  disclaimerVersion: string | undefined
): Promise<AccountRow> {
  const [known] = await ctx.db
    .select()
    .from(accounts)
    .where(eq(accounts.googleSubject, sub));
  if (known) return known;

  let account = await findAccountByEmail(ctx.db, email);
  if (!account) {
    requireCurrentDisclaimer(disclaimerVersion);
    account =
      (await createAccount(ctx, { email, googleSubject: sub })) ??
      (await findAccountByEmail(ctx.db, email));
  }
  // Sign-up does not verify addresses, so a match proves nothing: never merge.
  if (account?.googleSubject !== sub) throw emailTaken();
  return account;
}

export function createGoogleSignIn(
  ctx: Context
): (input: GoogleLoginInput) => Promise<Session> {
  const verify = createVerifier(ctx);
  return async ({ idToken, disclaimerVersion }) => {
    const claims = await verify(idToken);
    return openSession(ctx, await findOrCreate(ctx, claims, disclaimerVersion));
  };
}
