import { provinceName } from '@trayecto/domain/catalogue/provinces';
import { sql } from 'drizzle-orm';
import type { Subject } from '../messages/subject';
import { givenList, prepared } from '../platform/database/prepared';
import { notFound } from '../platform/errors';
import { OFFER_GONE } from './browse/detail';
import { findOffer, ifActive } from './offer/store';
import { swapOffers, type OfferRow } from './tables';

const offersOf = prepared(db =>
  db
    .select()
    .from(swapOffers)
    .where(sql`${swapOffers.uid} = any(${givenList('uids', 'uuid')})`)
    .prepare('swap_offers_of')
);

/** Offers as what a conversation is about. */
export const swapSubject: Subject = {
  async findContact(ctx, _uid, { contextId }) {
    const offer = await findOffer(ctx.db, contextId);
    if (!offer) throw notFound(OFFER_GONE);
    return {
      otherUid: offer.uid,
      refusal: ifActive(ctx, offer) ? undefined : notFound(OFFER_GONE),
    };
  },

  async describe(ctx, uid, threads) {
    const uids = [uid, ...threads.map(thread => thread.otherUid)];
    const offers = await offersOf(ctx.db).execute({ uids });
    const activeOf = (owner: string): OfferRow | null =>
      ifActive(
        ctx,
        offers.find(offer => offer.uid === owner)
      );
    const mine = offers.find(offer => offer.uid === uid);

    return threads.map(({ contextId, otherUid }) => {
      const theirs = activeOf(otherUid);
      if (theirs)
        return {
          title: `Permuta con ${provinceName(theirs.province)}: ${theirs.currentPost}`,
          hasEnded: false,
          linkId: theirs.id,
        };
      // Someone who never published may write about the viewer's offer.
      const isAboutMine =
        contextId === mine?.id && offers.every(one => one.uid !== otherUid);
      const linkId = (isAboutMine && activeOf(uid)?.id) || null;
      return {
        title: isAboutMine ? 'Tu oferta de permuta' : 'Oferta de permuta',
        hasEnded: linkId === null,
        linkId,
      };
    });
  },
};
