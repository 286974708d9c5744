import type { OfferFilter } from '@trayecto/domain/swaps/finding';
import {
  kindRank,
  POST_KINDS,
  shareSpecialty,
} from '@trayecto/domain/swaps/matching';
import { desc, eq, sql } from 'drizzle-orm';
import { profiles } from '../../accounts/tables';
import { findMunicipality } from '../../places/municipalities';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import type { Db } from '../../platform/database/types';
import { NAMED_OFFER } from '../offer/store';
import { swapOffers, swapWishes, type OfferRow } from '../tables';
import { given, isWishShown, kindKey, seekerOf } from '../visible';
import { allAlike, nearestFirst } from './places';
import { TOP, type Position, type Ranked } from './position';

/** More than there are municipalities. */
const STEPS_PER_KIND = 10_000;

/**
 * Matches are never sorted. What is sorted is their shelves, one for each kind
 * of post and place; the index holds each shelf freshest first, and shelves are
 * opened in turn only until the page is full.
 */
const shelvedBy = (by: 'province' | 'place') => (db: Db) => {
  const shelves = sql`(
    select kind, place, kind_step + place_rank as step
    from unnest(${given('kinds')}::text[], ${given('kindSteps')}::int[]) kinds (kind, kind_step),
      unnest(${given('places')}::text[], ${given('placeRanks')}::int[]) places (place, place_rank)
    where kind_step + place_rank >= ${given('step')}::int
      and (${given('alsoWants')}::text is null or exists (
        select from ${swapWishes}
        where body = ${given('body')} and specialty = ${given('specialty')}
          and target = ${given('alsoWants')} and ${swapWishes[by]} = places.place offset 0))
    order by step)`;
  const onShelf = sql`(
    select offer_id, updated_at from ${swapWishes}
    where ${isWishShown} and target = ${given('home')}
      and ${swapWishes[by]} = shelf.place and kind = shelf.kind
      and (updated_at, offer_id) < (
        case when shelf.step = ${given('step')}::int
          then ${given('updatedAt')}::timestamptz else 'infinity' end,
        ${given('id')}::uuid)
      and (${given('alsoWants')}::text is null or exists (
        select from ${swapWishes} also
        where also.offer_id = ${swapWishes.offerId} and also.target = ${given('alsoWants')} offset 0))
    order by updated_at desc, offer_id desc limit ${given('rows')})`;
  const step = sql<number>`page.step`;
  return db
    .select({ ...NAMED_OFFER, step })
    .from(
      sql`(select step, offer_id from ${shelves} shelf, lateral ${onShelf} wish
        order by step, updated_at desc, offer_id desc limit ${given('rows')}) page`
    )
    .innerJoin(swapOffers, sql`${swapOffers.id} = page.offer_id`)
    .leftJoin(profiles, eq(profiles.uid, swapOffers.uid))
    .orderBy(step, desc(swapOffers.updatedAt), desc(swapOffers.id))
    .prepare(`swap_matches_by_${by}`);
};

const byProvince = prepared(shelvedBy('province'));
const byPlace = prepared(shelvedBy('place'));

/** The same kind of post first, then the nearest, then the freshest. */
export async function readMatches(
  ctx: Context,
  mine: OfferRow,
  filter: OfferFilter,
  after: Position | null,
  rows: number
): Promise<Ranked[]> {
  const { body = mine.body, specialty = mine.specialty } = filter;
  if (!shareSpecialty(mine, { body, specialty })) return [];
  const provinces = mine.desiredProvinces.filter(
    code => code === (filter.province ?? code)
  );
  const wanted = findMunicipality(mine.wantedMunicipality);
  const [step, updatedAt, id] = after ?? [0, ...TOP];
  return (wanted ? byPlace : byProvince)(ctx.db).execute({
    ...seekerOf(ctx, mine),
    ...(wanted ? nearestFirst(provinces, wanted) : allAlike(provinces)),
    kinds: POST_KINDS.map(kindKey),
    kindSteps: POST_KINDS.map(
      kind => kindRank(mine.postKind, kind) * STEPS_PER_KIND
    ),
    alsoWants: filter.targetProvince ?? null,
    step,
    updatedAt,
    id,
    rows,
  });
}
