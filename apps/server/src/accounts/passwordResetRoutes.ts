import {
  emailOnlySchema,
  passwordResetSchema,
} from '@trayecto/domain/accounts/auth';
import type { App } from '../platform/area';
import type { Context } from '../platform/context';
import { noContent } from '../platform/http/schemas';
import { enforceLimit } from '../platform/limits';
import { RESETS } from './limits';
import { requestReset, resetPassword } from './passwordReset';

export function passwordResetRoutes(app: App, ctx: Context): void {
  const config = { access: 'public' } as const;

  app.post(
    '/auth/forgot',
    { config, schema: { body: emailOnlySchema, response: noContent } },
    async ({ body, ip }, reply) => {
      await enforceLimit(ctx, RESETS, ip);
      await requestReset(ctx, body.email);
      return reply.code(204).send();
    }
  );

  app.post(
    '/auth/reset',
    { config, schema: { body: passwordResetSchema, response: noContent } },
    async ({ body, ip }, reply) => {
      await enforceLimit(ctx, RESETS, ip);
      await resetPassword(ctx, body);
      return reply.code(204).send();
    }
  );
}
