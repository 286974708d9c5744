import type {
  SyncInput,
  SyncResult,
  SyncStage,
} from '@trayecto/domain/career/sync';
import { eq } from 'drizzle-orm';
import { holdAccounts } from '../../accounts/locks';
import { inTransaction, type Context } from '../../platform/context';
import { ApiError } from '../../platform/errors';
import { enforceLimit } from '../../platform/limits';
import { SYNCS } from '../limits';
import { SyncFailure, tookTooLong } from '../portal/failure';
import type { PortalVisitor } from '../portal/portalVisitor';
import { syncRuns } from '../tables';
import { commitRun } from './commit';
import { syncRefusal } from './refusals';
import { failRuns, LEASE_MS, startRun, updateRun } from './runs';

/** The credentials go from the request to the portal, and nowhere else. */
export async function runSync(
  ctx: Context,
  portal: PortalVisitor,
  uid: string,
  { runId, ...credentials }: SyncInput
): Promise<SyncResult> {
  const { settings, clock, log } = ctx;
  const { PORTAL_URL: url, PORTAL_ORIGINS: origins } = settings;
  if (!url)
    throw new ApiError(
      502,
      'PORTAL_DOWN',
      'Este servidor no está conectado al portal. Importa tu hoja de servicios.'
    );
  const signal = AbortSignal.timeout(
    Math.ceil(settings.SYNC_TIMEOUT_SECONDS * 1000)
  );
  // In one transaction, so that a second tap is not counted against the limit.
  const run = await inTransaction(ctx, async inner => {
    await holdAccounts(inner.db, [uid]);
    await enforceLimit(inner, SYNCS, uid);
    return startRun(inner, uid, runId);
  });

  const heartbeat = setInterval(() => {
    updateRun(ctx, run.id, { leaseUntil: clock.fromNow(LEASE_MS) }).catch(err =>
      log.warn({ err }, 'a sync could not renew its lease')
    );
  }, LEASE_MS / 4);
  const onStage = async (stage: SyncStage): Promise<void> => {
    if (!(await updateRun(ctx, run.id, { stage }))) throw tookTooLong();
  };

  try {
    const records = await portal.visit(
      { url, origins, signal, onStage },
      credentials
    );
    await onStage('saving');
    return await commitRun(ctx, run, records);
  } catch (error) {
    const failure = error instanceof SyncFailure ? error : undefined;
    await failRuns(
      ctx,
      failure?.code ?? 'PORTAL_DOWN',
      eq(syncRuns.id, run.id)
    );
    if (!failure) throw error;
    const { code, reason } = failure;
    log[code === 'PORTAL_CHANGED' ? 'warn' : 'info'](
      { code, reason },
      'sync failed'
    );
    throw syncRefusal(code);
  } finally {
    clearInterval(heartbeat);
  }
}
