import { DISCLAIMER } from '@trayecto/domain/legal/disclaimer';
import { eq } from 'drizzle-orm';
import type { Access, App, Teacher } from '../platform/area';
import { DAY_MS } from '../platform/clock';
import type { Context } from '../platform/context';
import { digest } from '../platform/digest';
import { ApiError, conflict } from '../platform/errors';
import { findSession } from './findSession';
import { sessions } from './tables';

/** `lastUsedAt` only decides pruning, so reads seldom need to write it. */
const TOUCH_AFTER_MS = 7 * DAY_MS;

async function admit(
  { db, clock }: Context,
  authorization: string | undefined,
  access: Access | undefined
): Promise<Teacher> {
  const token = authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  const sessionHash = digest(token ?? '');
  const session = token && (await findSession(db, sessionHash));
  if (!session)
    throw new ApiError(401, 'NO_SESSION', 'Inicia sesión para continuar.');

  const { uid, isEditor, province, disclaimerVersion, lastUsedAt } = session;
  if (disclaimerVersion !== DISCLAIMER.version && access !== 'anyDisclaimer')
    throw conflict(
      'DISCLAIMER_REQUIRED',
      'El aviso ha cambiado. Acéptalo para seguir usando Trayecto.'
    );
  if (access === 'editor' && !isEditor)
    throw new ApiError(403, 'FORBIDDEN', 'Solo para el equipo de edición.');

  if (lastUsedAt < clock.fromNow(-TOUCH_AFTER_MS))
    await db
      .update(sessions)
      .set({ lastUsedAt: clock.now() })
      .where(eq(sessions.tokenHash, sessionHash));
  return { uid, isEditor, province, sessionHash };
}

/** Closes every route, before its body is read, unless its `access` opens it. */
export function guardRoutes(api: App, ctx: Context): void {
  api.decorateRequest('teacher');
  api.addHook('onRequest', async request => {
    const { access } = request.routeOptions.config;
    if (access !== 'public')
      request.teacher = await admit(ctx, request.headers.authorization, access);
  });
}
