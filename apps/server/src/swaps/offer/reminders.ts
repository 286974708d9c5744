import { and, eq, inArray, isNull, lte } from 'drizzle-orm';
import { notify } from '../../notifications/notify';
import { inTransaction, type Context } from '../../platform/context';
import type { Job } from '../../platform/jobs';
import { swapOffers } from '../tables';
import { ASKS_AFTER_MS, lapseLine } from './ageing';
import { rewriteWishes } from './wishes';

const { id, uid, status, updatedAt, renewalNotice } = swapOffers;

async function tell(
  ctx: Context,
  offers: { id: string; uid: string }[],
  title: string
): Promise<void> {
  for (const offer of offers)
    await notify(ctx, ctx.db, [offer.uid], {
      kind: 'swap_renewal',
      title,
      targetId: offer.id,
    });
}

async function pauseLapsed(ctx: Context): Promise<void> {
  const lapsed = await ctx.db
    .update(swapOffers)
    .set({ status: 'paused', renewalNotice: 'lapsed' })
    .where(and(eq(status, 'active'), lte(updatedAt, lapseLine(ctx.clock))))
    .returning({ id, uid });
  const ids = lapsed.map(offer => offer.id);
  await rewriteWishes(ctx.db, inArray(id, ids));
  await tell(ctx, lapsed, 'Tu oferta de permuta se ha pausado: renuévala');
}

async function askDue(ctx: Context): Promise<void> {
  const due = await ctx.db
    .update(swapOffers)
    .set({ renewalNotice: 'due' })
    .where(
      and(
        eq(status, 'active'),
        isNull(renewalNotice),
        lte(updatedAt, ctx.clock.fromNow(-ASKS_AFTER_MS))
      )
    )
    .returning({ id, uid });
  await tell(ctx, due, '¿Sigues buscando? Renueva tu oferta de permuta');
}

export const remindRenewals: Job = {
  name: 'remind-swap-renewals',
  cron: '10 10 * * *',
  async run(ctx) {
    await inTransaction(ctx, pauseLapsed);
    await inTransaction(ctx, askDue);
  },
};
