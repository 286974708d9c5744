/**
 * Two offers have been told of each other if they ever matched at the same time.
 * So the times are kept, a few rows for each offer, and not the millions of pairs.
 */
import { sql, type SQL } from 'drizzle-orm';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database/types';
import { lapseLine } from './offer/ageing';
import { swapOffers, swapPairs, swapSpells, swapWishes } from './tables';

const isOfWish = sql`spell.closed_at is null
  and (spell.offer_id, spell.target, spell.body, spell.specialty, spell.province, spell.kind)
    = (${swapWishes}.offer_id, ${swapWishes}.target, ${swapWishes}.body,
      ${swapWishes}.specialty, ${swapWishes}.province, ${swapWishes}.kind)`;

const isAnnounced = sql`exists (select from ${swapSpells} as spell where ${isOfWish})`;

/** For another's wish. One that is not announced yet will itself find this offer. */
export const isNewTo = (offerId: string): SQL => sql`${isAnnounced}
  and not exists (
    select from ${swapSpells} as mine, ${swapSpells} as theirs
    where mine.offer_id = ${offerId} and theirs.offer_id = ${swapWishes}.offer_id
      and (mine.body, mine.specialty, mine.province, mine.target)
        = (theirs.body, theirs.specialty, theirs.target, theirs.province)
      and (mine.kind = theirs.kind or '' in (mine.kind, theirs.kind))
      and tstzrange(mine.opened_at, mine.closed_at)
        && tstzrange(theirs.opened_at, theirs.closed_at))
  and not exists (select from ${swapPairs}
    where lesser_id = least(${swapWishes}.offer_id, ${offerId})
      and greater_id = greatest(${swapWishes}.offer_id, ${offerId}))`;

/** Marks the present wishes of the offers which `which` selects as announced. */
export async function openSpells(tx: Db, which: SQL): Promise<void> {
  await tx.execute(sql`
    insert into ${swapSpells} (offer_id, target, body, specialty, province, kind, opened_at)
    select offer_id, target, body, specialty, province, kind, clock_timestamp()
    from ${swapWishes}
    where offer_id in (select id from ${swapOffers} where ${which}) and not ${isAnnounced}`);
}

/** Ends the spells that the offers which `which` selects no longer wish for. */
export async function closeSpells(tx: Db, which: SQL): Promise<void> {
  await tx.execute(sql`
    update ${swapSpells} as spell set closed_at = greatest(clock_timestamp(), opened_at)
    where offer_id in (select id from ${swapOffers} where ${which})
      and closed_at is null
      and not exists (select from ${swapWishes} where ${isOfWish})`);
}

/** An offer leaves the lists the moment it lapses, which is noticed only later. */
export async function closeLapsedSpells(
  { db, clock }: Context,
  offerId: string
): Promise<void> {
  const line = sql`${lapseLine(clock).toISOString()}::timestamptz`;
  await db.execute(sql`
    update ${swapSpells}
    set closed_at = greatest(clock_timestamp() - (${line} - updated_at), opened_at)
    from ${swapOffers} as offer
    where offer.id = ${offerId} and offer_id = offer.id
      and closed_at is null and updated_at <= ${line}`);
}
