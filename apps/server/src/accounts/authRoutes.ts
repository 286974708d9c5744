import {
  authOptionsSchema,
  googleLoginSchema,
  loginSchema,
  sessionSchema,
  signupSchema,
  type AuthOptions,
} from '@trayecto/domain/accounts/auth';
import type { App } from '../platform/area';
import type { Context } from '../platform/context';
import { noContent } from '../platform/http/schemas';
import { enforceLimit } from '../platform/limits';
import { createGoogleSignIn } from './googleSignIn';
import { SIGN_INS, SIGN_UPS } from './limits';
import { logIn, signUp } from './passwordSignIn';
import { signOut } from './sessions';

export type SampleTeachers = AuthOptions['sampleTeachers'];

export function authRoutes(
  app: App,
  ctx: Context,
  sampleTeachers: SampleTeachers
): void {
  const { settings } = ctx;
  const config = { access: 'public' } as const;
  const signInWithGoogle = createGoogleSignIn(ctx);

  app.get(
    '/auth/options',
    { config, schema: { response: { 200: authOptionsSchema } } },
    () => ({
      localMode: settings.mode === 'local',
      passwordReset: !!settings.SMTP_URL,
      googleClientIds: {
        web: settings.GOOGLE_WEB_CLIENT_ID ?? null,
        ios: settings.GOOGLE_IOS_CLIENT_ID ?? null,
        android: settings.GOOGLE_ANDROID_CLIENT_ID ?? null,
      },
      sampleTeachers,
    })
  );

  app.post(
    '/auth/signup',
    {
      config,
      schema: { body: signupSchema, response: { 201: sessionSchema } },
    },
    async ({ body, ip }, reply) => {
      await enforceLimit(ctx, SIGN_UPS, ip);
      return reply.code(201).send(await signUp(ctx, body));
    }
  );

  app.post(
    '/auth/login',
    { config, schema: { body: loginSchema, response: { 200: sessionSchema } } },
    async ({ body, ip }) => {
      await enforceLimit(ctx, SIGN_INS, ip);
      return logIn(ctx, body, ip);
    }
  );

  app.post(
    '/auth/google',
    {
      config,
      schema: { body: googleLoginSchema, response: { 200: sessionSchema } },
    },
    async ({ body, ip }) => {
      await enforceLimit(ctx, SIGN_INS, ip);
      return signInWithGoogle(body);
    }
  );

  app.post(
    '/auth/logout',
    { config: { access: 'anyDisclaimer' }, schema: { response: noContent } },
    async ({ teacher }, reply) => {
      await signOut(ctx, teacher);
      return reply.code(204).send();
    }
  );
}
