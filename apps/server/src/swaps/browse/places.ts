import { distanceKm } from '@trayecto/domain/common/geo';
import { PROVINCES } from '@trayecto/domain/catalogue/provinces';
import type { Place } from '@trayecto/domain/catalogue/schemas';
import { MUNICIPALITIES } from '../../places/municipalities';

const TOWNS = new Map(
  PROVINCES.map(({ code }) => [
    code,
    MUNICIPALITIES.filter(town => town.province === code),
  ])
);

/** Places with their ranks, as parallel arrays for `unnest`. */
export interface RankedPlaces {
  places: string[];
  placeRanks: number[];
}

export const allAlike = (provinces: string[]): RankedPlaces => ({
  places: provinces,
  placeRanks: provinces.map(() => 0),
});

/** The provinces' municipalities, then together the posts that name none. */
export function nearestFirst(provinces: string[], wanted: Place): RankedPlaces {
  const towns = provinces
    .flatMap(code => TOWNS.get(code) ?? [])
    .map(town => ({ code: town.code, km: distanceKm(wanted, town) }))
    .sort((a, b) => a.km - b.km || +a.code - +b.code);
  return {
    places: [...towns.map(town => town.code), ...provinces],
    placeRanks: [...towns.keys(), ...provinces.map(() => towns.length)],
  };
}
