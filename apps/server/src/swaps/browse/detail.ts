import { assessEligibility } from '@trayecto/domain/swaps/eligibility';
import type { OfferDetail } from '@trayecto/domain/swaps/finding';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { found } from '../../platform/errors';
import { toFoundOffer } from '../offer/present';
import { findOfferOf, ifActive, selectNamed } from '../offer/store';
import { swapOffers } from '../tables';
import { given, isOfferShown, viewerOf } from '../visible';

export const OFFER_GONE = 'Esta oferta ya no está disponible.';

const shownOffer = prepared(db =>
  selectNamed(db)
    .where(and(eq(swapOffers.id, given('id')), isOfferShown))
    .prepare('swap_offer_shown')
);

export async function getOfferDetail(
  ctx: Context,
  uid: string,
  id: string
): Promise<OfferDetail> {
  const theirs = found(
    await shownOffer(ctx.db).execute({ ...viewerOf(ctx, uid), id }),
    OFFER_GONE
  );
  const mine = await findOfferOf(ctx.db, uid);
  return {
    ...toFoundOffer(ctx, mine, theirs),
    // Whoever looks at another's verdicts must be open to the same look.
    eligibility: assessEligibility(
      mine && { ...mine, facts: ifActive(ctx, mine) && mine.facts },
      theirs
    ),
  };
}
