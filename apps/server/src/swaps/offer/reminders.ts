import { and, eq, isNull, lte, type SQL } from 'drizzle-orm';
import { holdAccounts } from '../../accounts/locks';
import { notify } from '../../notifications/notify';
import { inTransaction, type Context } from '../../platform/context';
import type { Job } from '../../platform/jobs';
import { closeLapsedSpells } from '../spells';
import { swapOffers, type OfferRow } from '../tables';
import { ASKS_AFTER_MS, lapseLine } from './ageing';
import { rewriteWishes } from './wishes';

const { id, uid, status, updatedAt, renewalNotice } = swapOffers;

/** A transaction for each offer, so that each can lock its teacher's account first. */
async function changeAndTell(
  outer: Context,
  condition: SQL | undefined,
  changes: Partial<OfferRow>,
  title: string
): Promise<void> {
  const isDue = and(eq(status, 'active'), condition);
  const due = await outer.db.select({ id, uid }).from(swapOffers).where(isDue);
  for (const offer of due)
    await inTransaction(outer, async ctx => {
      await holdAccounts(ctx.db, [offer.uid]);
      const [changed] = await ctx.db
        .update(swapOffers)
        .set(changes)
        .where(and(eq(id, offer.id), isDue))
        .returning({ id });
      if (!changed) return;
      if (changes.status) {
        await closeLapsedSpells(ctx, offer.id);
        await rewriteWishes(ctx.db, eq(id, offer.id));
      }
      await notify(ctx, ctx.db, [offer.uid], {
        kind: 'swap_renewal',
        title,
        targetId: offer.id,
      });
    });
}

export const remindRenewals: Job = {
  name: 'remind-swap-renewals',
  cron: '10 10 * * *',
  async run(ctx) {
    await changeAndTell(
      ctx,
      lte(updatedAt, lapseLine(ctx.clock)),
      { status: 'paused', renewalNotice: 'lapsed' },
      'Tu oferta de permuta se ha pausado: renuévala'
    );
    await changeAndTell(
      ctx,
      and(
        isNull(renewalNotice),
        lte(updatedAt, ctx.clock.fromNow(-ASKS_AFTER_MS))
      ),
      { renewalNotice: 'due' },
      '¿Sigues buscando? Renueva tu oferta de permuta'
    );
  },
};
