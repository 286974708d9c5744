import type { OfferStatus, OwnOffer } from '@trayecto/domain/swaps/offer';
import { DAY_MS, type Clock } from '../../platform/clock';
import type { OfferRow } from '../tables';

export const ASKS_AFTER_MS = 150 * DAY_MS;
export const PAUSES_AFTER_MS = 180 * DAY_MS;

/** An offer last touched at this instant or before it has lapsed. */
export const lapseLine = (clock: Clock): Date =>
  clock.fromNow(-PAUSES_AFTER_MS);

export function renewalOf(clock: Clock, row: OfferRow): OwnOffer['renewal'] {
  if (row.status === 'paused' && row.renewalNotice === 'lapsed')
    return 'lapsed';
  if (row.status !== 'active') return null;
  if (row.updatedAt <= lapseLine(clock)) return 'lapsed';
  return row.updatedAt <= clock.fromNow(-ASKS_AFTER_MS) ? 'due' : null;
}

/** Right to the millisecond, without waiting for the daily job. */
export function statusOf(clock: Clock, row: OfferRow): OfferStatus {
  return renewalOf(clock, row) === 'lapsed' ? 'paused' : row.status;
}
