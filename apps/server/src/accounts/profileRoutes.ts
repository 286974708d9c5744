import {
  profileInputSchema,
  profileSchema,
  pushTokenSchema,
  type Profile,
} from '@trayecto/domain/accounts/profile';
import type { App } from '../platform/area';
import type { Context } from '../platform/context';
import { notFound } from '../platform/errors';
import { noContent } from '../platform/http/schemas';
import { findProfile, saveProfile, savePushToken } from './profiles';

export function profileRoutes(app: App, ctx: Context): void {
  const response = { 200: profileSchema };

  async function getProfile(uid: string): Promise<Profile> {
    const profile = await findProfile(ctx.db, uid);
    if (!profile) throw notFound('Todavía no has completado tu perfil.');
    return profile;
  }

  app.get('/profile', { schema: { response } }, ({ teacher }) =>
    getProfile(teacher.uid)
  );

  app.put(
    '/profile',
    { schema: { body: profileInputSchema, response } },
    async ({ teacher, body }) => {
      await saveProfile(ctx, teacher.uid, body);
      return getProfile(teacher.uid);
    }
  );

  app.put(
    '/profile/push-token',
    { schema: { body: pushTokenSchema, response: noContent } },
    async ({ teacher, body }, reply) => {
      await savePushToken(ctx.db, teacher.uid, body.pushToken);
      return reply.code(204).send();
    }
  );
}
