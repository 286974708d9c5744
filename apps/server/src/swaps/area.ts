import type { Area } from '../platform/area';
import { announceMatches } from './alerts';
import { toOwnOffer } from './offer/present';
import { remindRenewals } from './offer/reminders';
import { findOfferOf } from './offer/store';
import { suspendOffer } from './offer/withdraw';
import { swapRoutes } from './routes';

export const swapsArea: Area = {
  routes: swapRoutes,
  suspend: (_ctx, tx, uid) => suspendOffer(tx, uid),
  async export(ctx, uid) {
    const offer = await findOfferOf(ctx.db, uid);
    return { swapOffer: offer && toOwnOffer(ctx, offer) };
  },
  jobs: [announceMatches, remindRenewals],
};
