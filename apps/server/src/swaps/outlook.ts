import { PROVINCES } from '@trayecto/domain/catalogue/provinces';
import type { Outlook, ProvinceCount } from '@trayecto/domain/swaps/finding';
import { COUNT_CEILING } from '@trayecto/domain/common/limits';
import { POST_KINDS } from '@trayecto/domain/swaps/matching';
import { sql } from 'drizzle-orm';
import { findProfile } from '../accounts/profiles';
import type { Context } from '../platform/context';
import { prepared } from '../platform/database/prepared';
import { findOfferOf, ifActive } from './offer/store';
import { swapWishes } from './tables';
import {
  given,
  isWishShown,
  kindKey,
  seekerOf,
  suitableKinds,
  type Seeker,
} from './visible';

const HINTS_SHOWN = 3;

const countWishes = prepared(db =>
  db
    .select({
      province: sql<string>`origin`,
      count: sql<number>`wishes`,
    })
    .from(
      sql`unnest(${given('provinces')}::text[]) origin, lateral (
        select count(*)::int as wishes from (
          select from ${swapWishes}
          where ${isWishShown} and target = ${given('home')}
            and province = origin and kind = any(${given('kinds')}::text[])
          limit ${sql.raw(String(COUNT_CEILING))}) first) counted`
    )
    .where(sql`wishes > 0`)
    .orderBy(sql`wishes desc, origin`)
    .prepare('swap_demand')
);

/** Offers that want the seeker's province, by the province they are in. */
const demandFor = (
  ctx: Context,
  seeker: Seeker,
  provinces: string[],
  kinds: string[]
): Promise<ProvinceCount[]> =>
  countWishes(ctx.db).execute({ ...seekerOf(ctx, seeker), provinces, kinds });

async function countMatches(
  ctx: Context,
  mine: Seeker & { desiredProvinces: string[] }
): Promise<number> {
  const kinds = POST_KINDS.map(kindKey);
  const counts = await demandFor(ctx, mine, mine.desiredProvinces, kinds);
  const total = counts.reduce((sum, { count }) => sum + count, 0);
  return Math.min(total, COUNT_CEILING);
}

/** How a teacher's search stands, and what would improve it. */
export async function getOutlook(ctx: Context, uid: string): Promise<Outlook> {
  const own = await findOfferOf(ctx.db, uid);
  const basis =
    own && own.status !== 'closed' ? own : await findProfile(ctx.db, uid);
  if (!basis) return { matchCount: 0, basis: null, demand: [], hints: [] };
  const seeker = { postKind: null, ...basis };
  const everywhere = PROVINCES.map(province => province.code);
  const demand = await demandFor(
    ctx,
    seeker,
    everywhere,
    suitableKinds(seeker)
  );
  const mine = ifActive(ctx, own);
  if (!mine) return { matchCount: 0, basis, demand, hints: [] };
  return {
    matchCount: await countMatches(ctx, mine),
    basis,
    demand,
    hints: demand
      .filter(({ province }) => !mine.desiredProvinces.includes(province))
      .slice(0, HINTS_SHOWN),
  };
}
