import type { Page } from '@trayecto/domain/common/schemas';
import { z } from '@trayecto/domain/common/zod';
import type { Chain, ChainQuery } from '@trayecto/domain/swaps/finding';
import type { Context } from '../../platform/context';
import { cursorOf } from '../../platform/cursor';
import { toSwapOffer } from '../offer/present';
import { findOfferOf, ifActive, loadOffers } from '../offer/store';
import type { OfferRow } from '../tables';
import { candidateReader } from './candidates';
import { cellsAfter, type Span } from './cells';
import { waysHome } from './reach';
import { compareOrders, ringsIn, type Ring } from './rings';

type Position = [spans: Span[], order: number[]];
type PlacedRing = Ring & { spans: Span[] };

const serialKey = z.int32().min(0);
const cursor = cursorOf<Position>(
  z.tuple([
    z.array(z.tuple([serialKey, serialKey])).max(3),
    z.array(serialKey).max(4),
  ])
);

/** Enough people to spread a page over, yet a cell holds under 2,000 rings. */
const groupSizeFor = (seats: number): number => (seats === 2 ? 32 : 12);

async function findRings(
  ctx: Context,
  mine: OfferRow,
  seats: number,
  after: Position | null,
  count: number
): Promise<PlacedRing[]> {
  const [resume, lastOrder] = after ?? [[], []];
  const search = {
    read: candidateReader(ctx, mine),
    ways: await waysHome(ctx, mine, seats),
    groupSize: groupSizeFor(seats),
  };
  const rings: PlacedRing[] = [];
  for await (const cell of cellsAfter(search, [mine], resume)) {
    const spans = cell.map(group => group.span);
    const isResumed = spans.every(([below], at) => below === resume[at]?.[0]);
    rings.push(
      ...ringsIn(cell, mine.serial)
        .filter(ring => !isResumed || compareOrders(ring.order, lastOrder) > 0)
        .slice(0, count - rings.length)
        .map(ring => ({ ...ring, spans }))
    );
    if (rings.length === count) break;
  }
  return rings;
}

/** Rings through the caller, found a page at a time: there may be millions. */
export async function listChains(
  ctx: Context,
  uid: string,
  { length, limit, ...query }: ChainQuery
): Promise<Page<Chain>> {
  const after = cursor.read(query.cursor);
  const mine = ifActive(ctx, await findOfferOf(ctx.db, uid));
  if (!mine) return { items: [], nextCursor: null };
  const { items: rings, nextCursor } = cursor.page(
    await findRings(ctx, mine, length - 1, after, limit + 1),
    limit,
    ring => [ring.spans, ring.order]
  );
  const ids = new Set(rings.flatMap(ring => ring.members.map(one => one.id)));
  const offers = await loadOffers(ctx.db, [...ids]);
  const items = rings
    .map(ring => [
      mine,
      ...ring.members.flatMap(({ id }) => offers.get(id) ?? []),
    ])
    // A member may have deleted their account since the search.
    .filter(members => members.length === length)
    .map(members => ({ offers: members.map(row => toSwapOffer(ctx, row)) }));
  return { items, nextCursor };
}
