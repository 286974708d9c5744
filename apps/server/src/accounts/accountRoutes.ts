import {
  acceptanceSchema,
  passwordChangeSchema,
} from '@trayecto/domain/accounts/auth';
import { accountSchema } from '@trayecto/domain/accounts/profile';
import { instantSchema } from '@trayecto/domain/common/schemas';
import { z } from '@trayecto/domain/common/zod';
import type { App, Area } from '../platform/area';
import type { Context } from '../platform/context';
import { noContent } from '../platform/http/schemas';
import { sendJson } from '../platform/http/sendJson';
import { enforceLimit } from '../platform/limits';
import { acceptDisclaimer } from './accounts';
import { EXPORTS } from './limits';
import { changePassword } from './passwordSignIn';
import { deleteAccount, exportAccount } from './personalData';
import { getAccount } from './profiles';

const exportSchema = z.looseObject({
  notice: z.string(),
  exportedAt: instantSchema,
});

export function accountRoutes(app: App, ctx: Context, areas: Area[]): void {
  // A teacher who declines a new disclaimer can still take their data and go.
  const config = { access: 'anyDisclaimer' } as const;

  app.get(
    '/account',
    { config, schema: { response: { 200: accountSchema } } },
    ({ teacher }) => getAccount(ctx.db, teacher.uid)
  );

  app.post(
    '/account/disclaimer',
    { config, schema: { body: acceptanceSchema, response: noContent } },
    async ({ teacher, body }, reply) => {
      await acceptDisclaimer(ctx, teacher.uid, body.disclaimerVersion);
      return reply.code(204).send();
    }
  );

  app.get(
    '/account/export',
    { config, schema: { response: { 200: exportSchema } } },
    async ({ teacher }, reply) => {
      await enforceLimit(ctx, EXPORTS, teacher.uid);
      const json = await exportAccount(ctx, areas, teacher.uid);
      return sendJson(reply, Buffer.from(json));
    }
  );

  app.delete(
    '/account',
    { config, schema: { response: noContent } },
    async ({ teacher }, reply) => {
      await deleteAccount(ctx, areas, teacher.uid);
      return reply.code(204).send();
    }
  );

  app.put(
    '/account/password',
    { schema: { body: passwordChangeSchema, response: noContent } },
    async ({ teacher, body }, reply) => {
      await changePassword(ctx, teacher, body);
      return reply.code(204).send();
    }
  );
}
