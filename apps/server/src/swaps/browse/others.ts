import type { OfferFilter } from '@trayecto/domain/swaps/finding';
import { and, arrayContains, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { selectNamed } from '../offer/store';
import { swapOffers, type OfferRow } from '../tables';
import { isOfferShown, viewerOf } from '../visible';
import { LAST_STEP, TOP, type Position, type Ranked } from './position';

const { id, body, specialty, province, desiredProvinces, updatedAt } =
  swapOffers;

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
  const offers = await selectNamed(ctx.db)
    .where(
      and(
        isOfferShown,
        sql`(${updatedAt}, ${id}) < (${afterInstant}::timestamptz, ${afterId}::uuid)`,
        mine ? isNoMatchOf(mine) : undefined,
        filter.body ? eq(body, filter.body) : undefined,
        filter.specialty ? eq(specialty, filter.specialty) : undefined,
        filter.province ? eq(province, filter.province) : undefined,
        filter.targetProvince
          ? arrayContains(desiredProvinces, [filter.targetProvince])
          : undefined
      )
    )
    .orderBy(desc(updatedAt), desc(id))
    .limit(rows)
    .execute({ ...viewerOf(ctx, uid) });
  return offers.map(offer => ({ step: LAST_STEP, offer }));
}
