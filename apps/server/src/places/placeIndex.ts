import {
  findProvince,
  LAUNCH_REGION,
} from '@trayecto/domain/catalogue/provinces';
import type { Place, PlaceQuery } from '@trayecto/domain/catalogue/schemas';
import { keyWordsOf, nameKey, variantsOf, wordsOf } from './placeNames';

const MAX_RESULTS = 20;

export interface IndexedPlace extends Place {
  /** A school's name without its kind. */
  shortName?: string;
  /** More words that it is found by. */
  otherWords?: string;
}

export interface PlaceIndex {
  /** Best first. Places that tie keep the order they were given in. */
  search(query: PlaceQuery): Place[];
  /** The places with that very name, but for accents, dots and articles. */
  named(name: string): Place[];
  withCode(code: string): Place | undefined;
}

interface Entry {
  place: Place;
  shortKey: string;
  /** A school's name and then its town's. */
  keyWithTown: string;
  names: string[];
  keys: string[];
  /** Every word of its name and its town's, each after a space. */
  words: string;
  isInLaunchRegion: boolean;
}

function toEntry({
  shortName = '',
  otherWords = '',
  ...place
}: IndexedPlace): Entry {
  const variants = variantsOf(place.name);
  return {
    place,
    names: variants.map(name => wordsOf(name).join(' ')),
    keys: variants.map(nameKey),
    shortKey: nameKey(shortName),
    keyWithTown: nameKey(`${place.name} ${place.municipalityName}`),
    words: ` ${wordsOf(`${place.name} ${place.municipalityName} ${otherWords}`).join(' ')}`,
    isInLaunchRegion: findProvince(place.province)?.region === LAUNCH_REGION,
  };
}

/** Lower is better: the very name, the name but for articles, its start, the same without the kind. */
function nameRank(
  { names, keys, shortKey, keyWithTown }: Entry,
  name: string,
  key: string
): number {
  if (names.includes(name)) return 0;
  if (keys.includes(key) || keyWithTown === key) return 1;
  const starts =
    names.some(each => each.startsWith(name)) ||
    keys.some(each => each.startsWith(key));
  if (starts) return 2;
  if (shortKey === key) return 3;
  return shortKey.startsWith(key) ? 4 : 5;
}

function homeRank(entry: Entry, province: string | undefined): number {
  if (entry.place.province === province) return 0;
  return entry.isInLaunchRegion ? 1 : 2;
}

function search(entries: Entry[], { q, kind, province }: PlaceQuery): Place[] {
  const keyWords = keyWordsOf(q);
  if (keyWords.length === 0) return [];
  const name = wordsOf(q).join(' ');
  const key = keyWords.join(' ');
  const starts = keyWords.map(word => ` ${word}`);
  return entries
    .filter(
      ({ words, place }) =>
        starts.every(start => words.includes(start)) &&
        (!kind || place.kind === kind)
    )
    .map(entry => ({
      place: entry.place,
      byName: nameRank(entry, name, key),
      byHome: homeRank(entry, province),
    }))
    .sort((a, b) => a.byName - b.byName || a.byHome - b.byHome)
    .slice(0, MAX_RESULTS)
    .map(({ place }) => place);
}

export function indexPlaces(places: readonly IndexedPlace[]): PlaceIndex {
  const entries = places.map(toEntry);
  const byCode = new Map(entries.map(({ place }) => [place.code, place]));
  const byKey = new Map<string, Place[]>();
  for (const { place, keys } of entries)
    for (const key of keys) byKey.set(key, [...(byKey.get(key) ?? []), place]);
  return {
    search: query => search(entries, query),
    named: name => byKey.get(nameKey(name)) ?? [],
    withCode: code => byCode.get(code),
  };
}
