import type { Page } from '@trayecto/domain/common/schemas';
import type { FoundOffer, OfferQuery } from '@trayecto/domain/swaps/finding';
import type { Context } from '../../platform/context';
import { toFoundOffer } from '../offer/present';
import { findOfferOf, ifActive } from '../offer/store';
import { readMatches } from './matches';
import { readOthers } from './others';
import { cursor, LAST_STEP } from './position';

/** Other teachers' active offers, with the caller's matches first. */
export async function listOffers(
  ctx: Context,
  uid: string,
  query: OfferQuery
): Promise<Page<FoundOffer>> {
  const after = cursor.read(query.cursor);
  const own = await findOfferOf(ctx.db, uid);
  const mine = ifActive(ctx, own);
  const rows =
    mine && after?.[0] !== LAST_STEP
      ? await readMatches(ctx, mine, query, after, query.limit + 1)
      : [];
  const room = query.limit + 1 - rows.length;
  if (room > 0 && !query.matchesOnly)
    rows.push(...(await readOthers(ctx, { uid, mine }, query, after, room)));
  const { items, nextCursor } = cursor.page(
    rows,
    query.limit,
    ({ step, updatedAt, id }) => [step, updatedAt.toISOString(), id]
  );
  return {
    items: items.map(offer => toFoundOffer(ctx, own, offer)),
    nextCursor,
  };
}
