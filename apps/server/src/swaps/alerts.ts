import { provinceName } from '@trayecto/domain/catalogue/provinces';
import { eq, sql } from 'drizzle-orm';
import { holdAccounts } from '../accounts/locks';
import { lockInboxes, notify, type Notice } from '../notifications/notify';
import { inTransaction, type Context } from '../platform/context';
import { lockName } from '../platform/database/locks';
import type { Job } from '../platform/jobs';
import { SINGLE_ALERTS_PER_DAY } from './limits';
import { ifActive } from './offer/store';
import { isNewTo, openSpells } from './spells';
import { swapOffers, swapTallies, swapWishes, type OfferRow } from './tables';
import { given, isWishShown, seekerOf } from './visible';

type Party = Pick<OfferRow, 'id' | 'uid' | 'province'>;

/** The matches that nobody has been told of, which from now on count as told. */
async function claimNewMatches(ctx: Context, mine: OfferRow): Promise<Party[]> {
  const { db } = ctx;
  await lockName(db, `matches ${mine.body} ${mine.specialty}`);
  const { offerId: id, uid, province } = swapWishes;
  const found = await db
    .select({ id, uid, province })
    .from(swapWishes)
    .where(
      sql`${isWishShown} and target = ${given('home')}
          and province in ${mine.desiredProvinces}
          and kind = any(${given('suitableKinds')}::text[]) and ${isNewTo(mine.id)}`
    )
    .execute({ ...seekerOf(ctx, mine) });
  const held = await holdAccounts(
    db,
    found.map(other => other.uid)
  );
  await openSpells(db, eq(swapOffers.id, mine.id));
  return found.filter(other => held.has(other.uid));
}

/** Adds to today's new matches of each offer; gives the ids of those with a crowd. */
async function tally(
  { db, clock }: Context,
  mine: Party,
  others: Party[]
): Promise<Set<string>> {
  const ids = [mine, ...others].map(offer => offer.id);
  const { rows } = await db.execute<{ id: string; matches: number }>(sql`
    insert into ${swapTallies} as tally (offer_id, day, matches)
    select id, ${clock.today()}::date,
      case when id = ${mine.id} then ${others.length}::int else 1 end
    from unnest(${sql.param(ids)}::uuid[]) id order by id
    on conflict (offer_id) do update set day = excluded.day, matches =
      excluded.matches + case when tally.day = excluded.day then tally.matches else 0 end
    returning offer_id as id, matches`);
  return new Set(
    rows.filter(row => row.matches > SINGLE_ALERTS_PER_DAY).map(row => row.id)
  );
}

const matchWith = ({ id, province }: Party): Notice => ({
  kind: 'swap_match',
  title: `Nueva coincidencia de permuta en ${provinceName(province)}`,
  targetId: id,
});

async function announce(ctx: Context, uid: string): Promise<void> {
  await holdAccounts(ctx.db, [uid]);
  const [offer] = await ctx.db
    .select()
    .from(swapOffers)
    .where(eq(swapOffers.uid, uid))
    .for('share');
  const mine = ifActive(ctx, offer);
  const others = mine ? await claimNewMatches(ctx, mine) : [];
  if (!mine || others.length === 0) return;
  const crowded = await tally(ctx, mine, others);
  const uidsOf = (offers: Party[], isCrowded: boolean): string[] =>
    offers.filter(one => crowded.has(one.id) === isCrowded).map(one => one.uid);

  await lockInboxes(
    ctx.db,
    [mine, ...others].map(party => party.uid)
  );
  await notify(ctx, ctx.db, uidsOf(others, false), matchWith(mine));
  if (!crowded.has(mine.id))
    for (const other of others)
      await notify(ctx, ctx.db, [uid], matchWith(other));
  await notify(ctx, ctx.db, uidsOf([mine, ...others], true), {
    kind: 'swap_digest',
    title: 'Hoy tienes varias coincidencias de permuta nuevas',
    dedupeKey: `swap-digest:${ctx.clock.today()}`,
  });
}

/** Runs after the offer's commit, so two who publish at once still find each other. */
export const announceMatches: Job<{ uid: string }> = {
  name: 'announce-swap-matches',
  run: (ctx, { uid }) => inTransaction(ctx, inner => announce(inner, uid)),
};
