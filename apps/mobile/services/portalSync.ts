import {
  SYNC_TIMEOUT_MS,
  syncErrorCodeSchema,
  type SyncErrorCode,
  type SyncResult,
  type SyncRun,
  type SyncStage,
} from '@trayecto/domain/career/sync';
import type { Page } from '@trayecto/domain/common/schemas';
import { api, request } from './api';
import { errorMessage, hasCode, type ApiError } from './apiError';
import { newId } from './newId';
import type { PortalLogin } from './portalLogin';
import { currentSession } from './session';

export const POLL_MS = 600;

/** A request whose reply was lost may still be on its way to the server. */
const POLLS_BEFORE_UNSENT = 4;

export type SyncReport = SyncResult & Pick<SyncRun, 'missing' | 'changes'>;

export type SyncOutcome =
  | { status: 'ok'; report: SyncReport }
  | { status: 'failed'; code: SyncErrorCode }
  /** It never reached the portal. */
  | { status: 'refused'; message: string };

type OnStage = (stage: SyncStage) => void;

const pause = (): Promise<void> =>
  new Promise(resolve => setTimeout(resolve, POLL_MS));

/** Null while the run is going on. */
export function outcomeOf(run: SyncRun): SyncOutcome | null {
  if (run.status === 'running') return null;
  return run.errorCode
    ? { status: 'failed', code: run.errorCode }
    : { status: 'ok', report: run };
}

function outcomeOfRefusal(error: unknown): SyncOutcome {
  const code = syncErrorCodeSchema.safeParse((error as ApiError).code).data;
  return code
    ? { status: 'failed', code }
    : { status: 'refused', message: errorMessage(error) };
}

/**
 * Reads a run until it ends, through any loss of connection. `reply` is what
 * the request that started it came to: an outcome, or the error that hid it.
 */
async function watchRun(
  runId: string,
  onStage: OnStage,
  reply: Promise<SyncOutcome | ApiError | null>
): Promise<SyncOutcome | null> {
  const session = currentSession();
  let answer: Awaited<typeof reply> | undefined;
  const answered = reply.then(value => void (answer = value));

  for (let misses = 0; ;) {
    await (answer === undefined ? Promise.race([answered, pause()]) : pause());
    if (session !== currentSession()) return null;
    const known = answer;
    if (hasCode(known, 'SYNC_RUNNING')) throw known;
    try {
      const run = await api.get<SyncRun>(`/sync-runs/${runId}`);
      const outcome = outcomeOf(run);
      if (outcome) return outcome;
      onStage(run.stage);
    } catch (error) {
      if (known && !(known instanceof Error)) return known;
      if (known === undefined || hasCode(error, 'OFFLINE')) continue;
      if (++misses >= POLLS_BEFORE_UNSENT)
        return outcomeOfRefusal(known ?? error);
    }
  }
}

/** Follows a run begun earlier or elsewhere. Null if the teacher signs out. */
export function followSync(
  runId: string,
  onStage: OnStage
): Promise<SyncOutcome | null> {
  return watchRun(runId, onStage, Promise.resolve(null));
}

/**
 * Sends the login once and follows the run. If another run was already going,
 * that one is followed, and its outcome says nothing about this login.
 */
export async function startSync(
  login: PortalLogin,
  onStage: OnStage
): Promise<{ outcome: SyncOutcome | null; usedLogin: boolean }> {
  const runId = newId();
  const reply = request<SyncResult>({
    method: 'POST',
    url: '/sync',
    data: { ...login, runId },
    timeout: SYNC_TIMEOUT_MS,
  }).then<SyncOutcome, SyncOutcome | ApiError>(
    result => ({
      status: 'ok',
      report: { ...result, missing: 0, changes: [] },
    }),
    (error: ApiError) =>
      hasCode(error, 'OFFLINE') || hasCode(error, 'SYNC_RUNNING')
        ? error
        : outcomeOfRefusal(error)
  );
  try {
    return { outcome: await watchRun(runId, onStage, reply), usedLogin: true };
  } catch {
    const outcome = await api
      .get<Page<SyncRun>>('/sync-runs', { limit: 1 })
      .then(({ items: [latest] }) => followSync(latest!.id, onStage))
      .catch(outcomeOfRefusal);
    return { outcome, usedLogin: false };
  }
}
