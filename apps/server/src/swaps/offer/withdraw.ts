import { and, eq } from 'drizzle-orm';
import type { Reportable } from '../../moderation/reportable';
import type { Db } from '../../platform/database/types';
import { swapOffers } from '../tables';
import { findOffer } from './store';
import { rewriteWishes } from './wishes';

export const reportableOffer: Reportable = {
  async snapshot({ db }, _reporterUid, id) {
    const offer = await findOffer(db, id);
    if (!offer) return null;
    const text = [offer.currentPost, offer.note].filter(Boolean).join('\n');
    return { authorUid: offer.uid, text };
  },

  async remove({ db, clock }, id) {
    const isThatOne = eq(swapOffers.id, id);
    await db
      .update(swapOffers)
      .set({ status: 'closed', removedAt: clock.now() })
      .where(isThatOne);
    await rewriteWishes(db, isThatOne);
  },
};

/** Paused, so that a teacher who is let back in can resume it. */
export async function suspendOffer(tx: Db, uid: string): Promise<void> {
  const isTheirs = eq(swapOffers.uid, uid);
  await tx
    .update(swapOffers)
    .set({ status: 'paused' })
    .where(and(isTheirs, eq(swapOffers.status, 'active')));
  await rewriteWishes(tx, isTheirs);
}
