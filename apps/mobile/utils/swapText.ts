import { t } from 'i18next';
import { bodyName, specialtyName } from '@trayecto/domain/catalogue/bodies';
import { provinceName } from '@trayecto/domain/catalogue/provinces';
import { madridDay } from '@trayecto/domain/common/madrid';
import type { FoundOffer, OfferFilter } from '@trayecto/domain/swaps/finding';
import { COUNT_CEILING } from '@trayecto/domain/common/limits';
import { kindsDiffer } from '@trayecto/domain/swaps/matching';
import type { OwnOffer, SwapOffer } from '@trayecto/domain/swaps/offer';
import { formatDay } from './format';

export const cappedCount = (count: number): string =>
  count < COUNT_CEILING ? String(count) : `${COUNT_CEILING - 1}+`;

export const longDayOf = (instant: string | null): string =>
  instant
    ? formatDay(madridDay(new Date(instant)), "d 'de' MMMM 'de' yyyy")
    : '';

/** `Sevilla, Cádiz o Huelva` */
export function anyOf(provinces: string[]): string {
  const names = provinces.map(provinceName);
  const last = names.pop() ?? '';
  return names.length ? t('swaps.or', { first: names.join(', '), last }) : last;
}

/** `Tomares (Sevilla)`, or the province alone. */
export function placeOf({ municipalityName, province }: SwapOffer): string {
  const name = provinceName(province);
  return municipalityName && municipalityName !== name
    ? `${municipalityName} (${name})`
    : name;
}

export function whyItMatches(offer: SwapOffer, mine: SwapOffer): string {
  const isWithin = offer.province === mine.province;
  return t(isWithin ? 'swaps.offer.whyWithin' : 'swaps.offer.why', {
    theirs: provinceName(offer.province),
    mine: provinceName(mine.province),
  });
}

export function nearness(
  { distanceKm, closerKm }: FoundOffer,
  town: string | null | undefined
): string | null {
  if (distanceKm === null || !town) return null;
  if (closerKm)
    return t(closerKm > 0 ? 'swaps.offer.closer' : 'swaps.offer.farther', {
      km: Math.abs(closerKm),
      town,
    });
  return t(distanceKm ? 'swaps.offer.distance' : 'swaps.offer.inTown', {
    km: distanceKm,
    town,
  });
}

export function warningsOf(offer: SwapOffer, mine: OwnOffer): string[] {
  const languages = [offer.isBilingual, mine.isBilingual];
  return [
    kindsDiffer(offer.postKind, mine.postKind) && t('swaps.offer.otherKind'),
    languages.includes(true) &&
      languages.includes(false) &&
      t('swaps.offer.otherLanguage'),
  ].filter(warning => warning !== false);
}

/** Empty when nothing is filtered. */
export function describeFilter({
  body,
  specialty,
  province,
  targetProvince,
}: OfferFilter): string {
  return [
    body && (specialty ? specialtyName(body, specialty) : bodyName(body)),
    province &&
      t('swaps.filter.inProvince', { province: provinceName(province) }),
    targetProvince &&
      t('swaps.filter.wants', { province: provinceName(targetProvince) }),
  ]
    .filter(Boolean)
    .join(' · ');
}
