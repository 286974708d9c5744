import { desc, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { swapOffers, type OfferRow } from '../tables';
import { given, isOfferShown, seekerOf, type Seeker } from '../visible';

export type Candidate = Pick<
  OfferRow,
  'id' | 'serial' | 'province' | 'desiredProvinces'
>;

/** Who could take a seat: in one of `provinces`, and wanting one of `targets`. */
export interface Seat {
  provinces: string[];
  targets: string[];
}

/** Up to `count` candidates with a serial under `below`, highest first. */
export type CandidateReader = (
  seat: Seat,
  below: number,
  count: number
) => Promise<Candidate[]>;

const READ_AHEAD_GROWTH = 4;

// The outer `coalesce` hides the seat from the planner, which would take it for
// rare and sort the whole specialty instead of walking its index.
const nextCandidates = prepared(db => {
  const { id, serial, province, desiredProvinces } = swapOffers;
  return db
    .select({ id, serial, province, desiredProvinces })
    .from(swapOffers)
    .where(
      sql`${isOfferShown} and body = ${given('body')}
        and specialty = ${given('specialty')} and serial < ${given('below')}
        and coalesce(province = any(${given('provinces')}::text[])
          and desired_provinces && ${given('targets')}::text[]
          and coalesce(post_kind, '') = any(${given('suitableKinds')}::text[]), false)`
    )
    .orderBy(desc(serial))
    .limit(given('rows'))
    .prepare('swap_candidates');
});

interface Stretch {
  below: number;
  asked: number;
  found: Candidate[];
}

/**
 * For one request. A search that keeps coming back for more is reading through
 * dead ends, so each read is longer and the queries stay few.
 */
export function candidateReader(ctx: Context, seeker: Seeker): CandidateReader {
  const stretches = new Map<string, Stretch>();
  return async (seat, below, count) => {
    const key = JSON.stringify(seat);
    const known = stretches.get(key);
    let asked = count;
    if (known && below <= known.below) {
      const rest = known.found.filter(one => one.serial < below);
      if (rest.length >= count || known.found.length < known.asked)
        return rest.slice(0, count);
      asked = known.asked * READ_AHEAD_GROWTH;
    }
    const found = await nextCandidates(ctx.db).execute({
      ...seekerOf(ctx, seeker),
      ...seat,
      below,
      rows: asked,
    });
    stretches.set(key, { below, asked, found });
    return found.slice(0, count);
  };
}
