import type { SyncErrorCode } from '@trayecto/domain/career/sync';

/** `reason` is for the operator's log: fixed words, never the portal's text. */
export class SyncFailure extends Error {
  constructor(
    readonly code: SyncErrorCode,
    readonly reason: string
  ) {
    super(`${code}: ${reason}`);
  }
}

export const notUnderstood = (reason: string): SyncFailure =>
  new SyncFailure('PORTAL_CHANGED', reason);

export const tookTooLong = (): SyncFailure =>
  new SyncFailure('TIMEOUT', 'the run expired');
