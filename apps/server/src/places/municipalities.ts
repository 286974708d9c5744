import { readFileSync } from 'node:fs';
import { provinceOfMunicipality } from '@trayecto/domain/catalogue/provinces';
import type { Place } from '@trayecto/domain/catalogue/schemas';
import { invalid } from '../platform/errors';
import { dataFile } from '../platform/paths';

export type MunicipalityRow = [
  code: string,
  name: string,
  lat: number,
  lng: number,
];

const rows: MunicipalityRow[] = JSON.parse(
  readFileSync(dataFile('municipalities.generated.json'), 'utf8')
);

/** Most populous first. */
export const MUNICIPALITIES: readonly Place[] = rows.map(
  ([code, name, lat, lng]) => ({
    kind: 'municipality',
    code,
    name,
    province: provinceOfMunicipality(code),
    lat,
    lng,
    municipality: code,
    municipalityName: name,
  })
);

const byCode = new Map(MUNICIPALITIES.map(place => [place.code, place]));

export function findMunicipality(
  code: string | null | undefined
): Place | undefined {
  return code ? byCode.get(code) : undefined;
}

/** The municipality that an input's field names, if it names one. */
export function chosenMunicipality(
  field: string,
  code: string | null | undefined
): Place | undefined {
  const town = findMunicipality(code);
  if (code && !town) throw invalid(field, 'Elige un municipio de la lista');
  return town;
}
