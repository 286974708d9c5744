import { eq, getTableColumns, sql } from 'drizzle-orm';
import { profiles } from '../../accounts/tables';
import type { Context } from '../../platform/context';
import { givenList, prepared } from '../../platform/database/prepared';
import type { Db } from '../../platform/database/types';
import { swapOffers, type OfferRow } from '../tables';
import { statusOf } from './ageing';

export type NamedOffer = OfferRow & { displayName: string | null };

/** What a query that joins `profiles` selects for a `NamedOffer`. */
export const NAMED_OFFER = {
  ...getTableColumns(swapOffers),
  displayName: profiles.displayName,
};

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle derives row types from the builder's inferred type.
export const selectNamed = (db: Db) =>
  db
    .select(NAMED_OFFER)
    .from(swapOffers)
    .leftJoin(profiles, eq(profiles.uid, swapOffers.uid));

const byTeacher = prepared(db =>
  selectNamed(db)
    .where(eq(swapOffers.uid, sql.placeholder('uid')))
    .prepare('swap_offer_of')
);

const byIds = prepared(db =>
  selectNamed(db)
    .where(sql`${swapOffers.id} = any(${givenList('ids', 'uuid')})`)
    .prepare('swap_offers_by_id')
);

export async function findOfferOf(
  db: Db,
  uid: string
): Promise<NamedOffer | null> {
  return (await byTeacher(db).execute({ uid }))[0] ?? null;
}

/** Only an active offer has matches and chains. */
export function ifActive<Row extends OfferRow>(
  { clock }: Context,
  row: Row | null | undefined
): Row | null {
  return row && statusOf(clock, row) === 'active' ? row : null;
}

/** Those that still exist, by id. */
export async function loadOffers(
  db: Db,
  ids: string[]
): Promise<Map<string, NamedOffer>> {
  const rows = ids.length ? await byIds(db).execute({ ids }) : [];
  return new Map(rows.map(row => [row.id, row]));
}

export async function findOffer(
  db: Db,
  id: string
): Promise<NamedOffer | undefined> {
  return (await byIds(db).execute({ ids: [id] }))[0];
}
