import type { OfferFilter } from '@trayecto/domain/swaps/finding';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { selectNamed } from '../offer/store';
import { swapOffers, swapWishes, type OfferRow } from '../tables';
import { isOfferShown, viewerOf } from '../visible';
import { LAST_STEP, TOP, type Position, type Ranked } from './position';

const { body, specialty, province, desiredProvinces } = swapOffers;

const isNoMatchOf = (mine: OfferRow): SQL =>
  sql`not (${body} = ${mine.body} and ${specialty} = ${mine.specialty}
    and ${province} in ${mine.desiredProvinces}
    and ${mine.province} = any(${desiredProvinces}))`;

/** What is not a match, freshest first. Not prepared: the best index depends on the filter. */
export async function readOthers(
  ctx: Context,
  { uid, mine }: { uid: string; mine: OfferRow | null },
  filter: OfferFilter,
  after: Position | null,
  rows: number
): Promise<Ranked[]> {
  const [, afterInstant, afterId] =
    after?.[0] === LAST_STEP ? after : [LAST_STEP, ...TOP];
  const named = selectNamed(ctx.db).$dynamic();
  // The offers that want a province are indexed, in order, as its wishes.
  const [source, listed, id] = filter.targetProvince
    ? [
        named.innerJoin(swapWishes, eq(swapWishes.offerId, swapOffers.id)),
        swapWishes,
        swapWishes.offerId,
      ]
    : [named, swapOffers, swapOffers.id];
  const { updatedAt } = listed;
  const offers = await source
    .where(
      and(
        isOfferShown,
        sql`(${updatedAt}, ${id}) < (${afterInstant}::timestamptz, ${afterId}::uuid)`,
        mine ? isNoMatchOf(mine) : undefined,
        filter.body ? eq(listed.body, filter.body) : undefined,
        // Only offers are indexed by a specialty without its body.
        filter.specialty
          ? eq(filter.body ? listed.specialty : specialty, filter.specialty)
          : undefined,
        filter.province ? eq(listed.province, filter.province) : undefined,
        filter.targetProvince
          ? eq(swapWishes.target, filter.targetProvince)
          : undefined
      )
    )
    .orderBy(desc(updatedAt), desc(id))
    .limit(rows)
    .execute({ ...viewerOf(ctx, uid) });
  return offers.map(offer => ({ step: LAST_STEP, ...offer }));
}
