import { distanceKm } from '@trayecto/domain/common/geo';
import { firstName } from '@trayecto/domain/common/text';
import type { FoundOffer } from '@trayecto/domain/swaps/finding';
import { offersMatch } from '@trayecto/domain/swaps/matching';
import type { OwnOffer, SwapOffer } from '@trayecto/domain/swaps/offer';
import { findMunicipality } from '../../places/municipalities';
import type { Context } from '../../platform/context';
import type { OfferRow } from '../tables';
import { PAUSES_AFTER_MS, renewalOf, statusOf } from './ageing';
import { ifActive, type NamedOffer } from './store';

/** Field by field, so that nothing private can come along. */
export function toSwapOffer({ clock }: Context, row: NamedOffer): SwapOffer {
  return {
    id: row.id,
    uid: row.uid,
    firstName: firstName(row.displayName),
    body: row.body,
    specialty: row.specialty,
    province: row.province,
    currentPost: row.currentPost,
    desiredProvinces: row.desiredProvinces,
    status: statusOf(clock, row),
    updatedAt: row.updatedAt.toISOString(),
    postKind: row.postKind,
    isBilingual: row.isBilingual,
    municipality: row.municipality,
    municipalityName: findMunicipality(row.municipality)?.name ?? null,
    note: row.note,
  };
}

export function toOwnOffer(ctx: Context, row: NamedOffer): OwnOffer {
  const pausesAt = new Date(+row.updatedAt + PAUSES_AFTER_MS);
  return {
    ...toSwapOffer(ctx, row),
    wantedMunicipality: row.wantedMunicipality,
    wantedMunicipalityName:
      findMunicipality(row.wantedMunicipality)?.name ?? null,
    facts: row.facts,
    serviceYears: row.serviceYears,
    serviceYearsFixedUntil: row.serviceYearsFixedUntil?.toISOString() ?? null,
    renewal: renewalOf(ctx.clock, row),
    pausesAt: ifActive(ctx, row) && pausesAt.toISOString(),
    isRemoved: row.removedAt !== null,
  };
}

function kmFromWanted(mine: OfferRow | null, post: OfferRow): number | null {
  const wanted = findMunicipality(mine?.wantedMunicipality);
  const place = findMunicipality(post.municipality);
  return wanted && place ? Math.round(distanceKm(wanted, place)) : null;
}

export function toFoundOffer(
  ctx: Context,
  mine: OfferRow | null,
  row: NamedOffer
): FoundOffer {
  const active = ifActive(ctx, mine);
  const fromTheirs = kmFromWanted(mine, row);
  const fromMine = mine && kmFromWanted(mine, mine);
  return Object.assign(toSwapOffer(ctx, row), {
    isMatch: active !== null && offersMatch(active, row),
    distanceKm: fromTheirs,
    closerKm:
      fromTheirs === null || fromMine === null ? null : fromMine - fromTheirs,
  });
}
