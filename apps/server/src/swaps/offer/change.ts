import type {
  OfferInput,
  OfferStatus,
  OwnOffer,
} from '@trayecto/domain/swaps/offer';
import { and, eq, isNull } from 'drizzle-orm';
import { accounts } from '../../accounts/tables';
import { chosenMunicipality } from '../../places/municipalities';
import { inTransaction, type Context } from '../../platform/context';
import { conflict, found, notFound } from '../../platform/errors';
import { enforceLimit } from '../../platform/limits';
import { announceMatches } from '../alerts';
import { OFFER_CHANGES } from '../limits';
import { closeLapsedSpells } from '../spells';
import { swapOffers, type OfferRow } from '../tables';
import { statusOf } from './ageing';
import { toOwnOffer } from './present';
import { serviceYearsFor } from './serviceYears';
import { findOfferOf } from './store';
import { rewriteWishes } from './wishes';

type Fields = Omit<typeof swapOffers.$inferInsert, 'uid' | 'updatedAt'>;

const NO_OFFER = 'Aún no has publicado una oferta de permuta.';
const REMOVED =
  'El equipo de edición retiró tu oferta. Corrige su texto para publicarla de nuevo.';

export async function getOwnOffer(
  ctx: Context,
  uid: string
): Promise<OwnOffer> {
  const row = await findOfferOf(ctx.db, uid);
  if (!row) throw notFound(NO_OFFER);
  return toOwnOffer(ctx, row);
}

/** Any change by its teacher renews an offer. */
function changeOffer(
  outer: Context,
  uid: string,
  decide: (ctx: Context, old: OfferRow | undefined) => Promise<Fields>
): Promise<OwnOffer> {
  return inTransaction(outer, async ctx => {
    const { db, clock } = ctx;
    const isTheirs = eq(swapOffers.uid, uid);
    // The account's row orders two first saves, and a save against a suspension.
    found(
      await db
        .select({ uid: accounts.uid })
        .from(accounts)
        .where(and(eq(accounts.uid, uid), isNull(accounts.suspendedAt)))
        .for('no key update')
    );
    await enforceLimit(ctx, OFFER_CHANGES, uid);
    const [old] = await db
      .select()
      .from(swapOffers)
      .where(isTheirs)
      .for('no key update');
    if (old) await closeLapsedSpells(ctx, old.id);
    const values = {
      ...(await decide(ctx, old)),
      renewalNotice: null,
      updatedAt: clock.now(),
    };
    await db
      .insert(swapOffers)
      .values({ ...values, uid })
      .onConflictDoUpdate({ target: swapOffers.uid, set: values });
    await rewriteWishes(db, isTheirs);
    if (values.status === 'active')
      await ctx.jobs.send(db, announceMatches, { uid });
    return getOwnOffer(ctx, uid);
  });
}

export function saveOffer(
  outer: Context,
  uid: string,
  input: OfferInput
): Promise<OwnOffer> {
  for (const field of ['municipality', 'wantedMunicipality'] as const)
    chosenMunicipality(field, input[field]);
  const note = input.note ?? null;
  return changeOffer(outer, uid, async (ctx, old) => {
    if (
      old?.removedAt &&
      old.currentPost === input.currentPost &&
      old.note === note
    )
      throw conflict('OFFER_REMOVED', REMOVED);
    return {
      ...input,
      note,
      postKind: input.postKind ?? null,
      isBilingual: input.isBilingual ?? null,
      municipality: input.municipality ?? null,
      wantedMunicipality: input.wantedMunicipality ?? null,
      facts: input.facts ?? null,
      ...(input.facts && (await serviceYearsFor(ctx, uid, old))),
      status:
        old && statusOf(ctx.clock, old) === 'paused' ? 'paused' : 'active',
      removedAt: null,
    };
  });
}

export function setOfferStatus(
  ctx: Context,
  uid: string,
  status: OfferStatus
): Promise<OwnOffer> {
  return changeOffer(ctx, uid, async (_ctx, old) => {
    if (!old) throw notFound(NO_OFFER);
    if (old.removedAt && status !== 'closed')
      throw conflict('OFFER_REMOVED', REMOVED);
    const { body, specialty, province, currentPost, desiredProvinces } = old;
    return { body, specialty, province, currentPost, desiredProvinces, status };
  });
}
