import {
  findProvince,
  LAUNCH_REGION,
} from '@trayecto/domain/catalogue/provinces';
import type { Place, PlaceQuery } from '@trayecto/domain/catalogue/schemas';
import { keyWordsOf, variantsOf, wordsOf } from './placeNames';

const MAX_RESULTS = 20;

interface Entry {
  place: Place;
  names: string[];
  keys: string[];
  /** Every word of its name and its town's, each after a space. */
  words: string;
  isInLaunchRegion: boolean;
}

function toEntry(place: Place): Entry {
  const variants = variantsOf(place.name);
  return {
    place,
    names: variants.map(name => wordsOf(name).join(' ')),
    keys: variants.map(name => keyWordsOf(name).join(' ')),
    words: ` ${wordsOf(`${place.name} ${place.municipalityName}`).join(' ')}`,
    isInLaunchRegion: findProvince(place.province)?.region === LAUNCH_REGION,
  };
}

/** Lower is better: the very name, the name but for articles, its start, the rest. */
function nameRank({ names, keys }: Entry, name: string, key: string): number {
  if (names.includes(name)) return 0;
  if (keys.includes(key)) return 1;
  const starts =
    names.some(each => each.startsWith(name)) ||
    keys.some(each => each.startsWith(key));
  return starts ? 2 : 3;
}

function homeRank(entry: Entry, province: string | undefined): number {
  if (entry.place.province === province) return 0;
  return entry.isInLaunchRegion ? 1 : 2;
}

/** Searches in memory. Places that tie keep the order they are given in. */
export function indexPlaces(
  places: readonly Place[]
): (query: PlaceQuery) => Place[] {
  const entries = places.map(toEntry);
  return ({ q, kind, province }) => {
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
  };
}
