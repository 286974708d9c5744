import type { Place } from '@trayecto/domain/catalogue/schemas';
import type { RouteInput } from '@trayecto/domain/rides/route';
import { placeDirectory } from '../places/directory';
import { chosenMunicipality } from '../places/municipalities';
import type { Context } from '../platform/context';
import type { RouteRow } from './tables';

/** Many schools share a name, and a guess would send a route to the wrong town. */
export const onlyOne = (places: Place[]): Place | undefined =>
  places.length === 1 ? places[0] : undefined;

/** Where a route's school is: by the directory, else by its town, else unknown. */
export async function locateSchool(
  ctx: Context,
  { schoolName, municipality }: RouteInput
): Promise<Pick<RouteRow, 'municipality' | 'schoolPoint'>> {
  const town = chosenMunicipality('municipality', municipality);
  const namesakes = (await placeDirectory(ctx))
    .named(schoolName)
    .filter(each => !town || each.municipality === town.code);
  const place = onlyOne(namesakes) ?? town;
  return {
    municipality: place?.municipality ?? null,
    schoolPoint: place ? { lat: place.lat, lng: place.lng } : null,
  };
}
