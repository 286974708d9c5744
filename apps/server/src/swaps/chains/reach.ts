import { PROVINCES } from '@trayecto/domain/catalogue/provinces';
import { sql } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { swapWishes } from '../tables';
import { given, isWishShown, seekerOf, type Seeker } from '../visible';

const provincesWanting = prepared(db =>
  db
    .select({ province: sql<string>`origin` })
    .from(
      sql`unnest(${given('provinces')}::text[]) origin, lateral (
        select from unnest(${given('targets')}::text[]) goal, lateral (
          select from ${swapWishes}
          where ${isWishShown} and target = goal and province = origin
            and kind = any(${given('suitableKinds')}::text[])
          limit 1) wish
        limit 1) anyone`
    )
    .prepare('swap_reach')
);

/**
 * For each seat of a ring after the seeker's, the provinces that its holder may
 * want, such that the later seats can still lead back to the seeker's province.
 */
export async function waysHome(
  ctx: Context,
  seeker: Seeker,
  seats: number
): Promise<string[][]> {
  const ways = [[seeker.province]];
  while (ways.length < seats) {
    const origins = await provincesWanting(ctx.db).execute({
      ...seekerOf(ctx, seeker),
      provinces: PROVINCES.map(province => province.code),
      targets: ways[0],
    });
    ways.unshift(origins.map(origin => origin.province));
  }
  return ways;
}
