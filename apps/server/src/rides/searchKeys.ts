import type { Place } from '@trayecto/domain/catalogue/schemas';
import { distanceKm, type Point } from '@trayecto/domain/common/geo';
import { findMunicipality } from '../places/municipalities';
import { keyWordsOf, nameKey, wordsOf } from '../places/placeNames';
import type { RouteRow } from './tables';

/*
 * A route is filed under a few keys: its school, its town, the map cells of its
 * school and stops, and the start of each word. A search is a list of keys, best
 * first, read until the page is full. Its cost does not grow with the routes.
 */

const NEAR_KM = 10;
/** About 2.8 by 2.2 km, which is how exact "near" is. */
const CELL_DEGREES = 0.025;
/** Cells to each side that cover `NEAR_KM` anywhere in Spain. */
const CELL_REACH = 5;
const WORD_START = 4;

export const EVERY_ROUTE = 'all';

const cellOf = (degrees: number): number => Math.round(degrees / CELL_DEGREES);

const cellAt = ({ lat, lng }: Point): string => `${cellOf(lat)},${cellOf(lng)}`;

/** Nearest first. */
function cellsAround(point: Point): string[] {
  const cells: { cell: string; km: number }[] = [];
  for (let north = -CELL_REACH; north <= CELL_REACH; north++)
    for (let east = -CELL_REACH; east <= CELL_REACH; east++) {
      const centre = {
        lat: (cellOf(point.lat) + north) * CELL_DEGREES,
        lng: (cellOf(point.lng) + east) * CELL_DEGREES,
      };
      const km = distanceKm(point, centre);
      if (km <= NEAR_KM) cells.push({ cell: cellAt(centre), km });
    }
  return cells.sort((a, b) => a.km - b.km).map(({ cell }) => cell);
}

export const schoolKey = (name: string): string => `school:${nameKey(name)}`;

/** `rosal` finds `rosaleda`. A shorter word than `WORD_START` finds only itself. */
export const wordKey = (word: string): string =>
  `word:${word.slice(0, WORD_START)}`;

export const WORD_KEYS = 'word:%';

/** What a route is filed under. */
export function searchTermsOf(
  route: Pick<
    RouteRow,
    'originLabel' | 'schoolName' | 'municipality' | 'schoolPoint' | 'stops'
  >
): Pick<RouteRow, 'keys' | 'words'> {
  const { schoolName, municipality, schoolPoint, stops } = route;
  const names = [
    schoolName,
    findMunicipality(municipality)?.name ?? '',
    route.originLabel,
    ...stops.map(stop => stop.label),
  ];
  const keys = [
    EVERY_ROUTE,
    schoolKey(schoolName),
    `${schoolKey(schoolName)}@${municipality ?? ''}`,
    ...(municipality ? [`town:${municipality}`] : []),
    ...(schoolPoint ? [`end:${cellAt(schoolPoint)}`] : []),
    ...stops.map(stop => `stop:${cellAt(stop)}`),
    ...names.flatMap(keyWordsOf).map(wordKey),
  ];
  return {
    keys: [...new Set(keys)],
    words: ` ${[...new Set(names.flatMap(wordsOf))].join(' ')}`,
  };
}

/** Routes that pass by a point, whether they stop or end there. */
export function keysNear(point: Point): string[] {
  return cellsAround(point).flatMap(cell => [`stop:${cell}`, `end:${cell}`]);
}

/** Routes that end at a place, then those that end near it, then those that stop near it. */
export function keysTo(place: Place): string[] {
  const school = schoolKey(place.name);
  const cells = cellsAround(place);
  return [
    ...(place.kind === 'school'
      ? [`${school}@${place.municipality}`, `${school}@`]
      : [`town:${place.code}`]),
    ...cells.map(cell => `end:${cell}`),
    ...cells.map(cell => `stop:${cell}`),
  ];
}
