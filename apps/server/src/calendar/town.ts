import type { HolidayPatch } from '@trayecto/domain/calendar/holiday';
import { provinceName } from '@trayecto/domain/catalogue/provinces';
import type { Place } from '@trayecto/domain/catalogue/schemas';
import { findMunicipality, MUNICIPALITIES } from '../places/municipalities';
import { keyWordsOf, variantsOf } from '../places/placeNames';
import { invalid } from '../platform/errors';

const keyOf = (name: string): string => keyWordsOf(name).join(' ');

function townNamed(locality: string, province?: string | null): Place {
  const key = keyOf(locality);
  const [town, namesake] = MUNICIPALITIES.filter(
    place =>
      (!province || place.province === province) &&
      variantsOf(place.name).some(name => keyOf(name) === key)
  );
  if (!town) throw invalid('locality', 'No hay un municipio con ese nombre');
  if (namesake)
    throw invalid('municipality', 'Varios municipios se llaman así: elige uno');
  return town;
}

/** The INE code of the town that an editor's input names. */
export function townOf({
  municipality,
  locality,
  province,
}: HolidayPatch): string {
  const town =
    !municipality && locality
      ? townNamed(locality, province)
      : findMunicipality(municipality);
  if (!town) throw invalid('municipality', 'Elige un municipio de la lista');
  if (province && town.province !== province)
    throw invalid(
      'municipality',
      `${town.name} no está en la provincia de ${provinceName(province)}`
    );
  return town.code;
}
