import { findMunicipality } from '../../places/municipalities';
import { saveSchools } from '../../places/schools';
import type { Context } from '../../platform/context';

const SECONDARY = 'Instituto de Educación Secundaria';
const PRIMARY = 'Colegio de Educación Infantil y Primaria';

const SCHOOLS: [kind: string, name: string, municipality: string][] = [
  [SECONDARY, 'Ejemplo de la Vega', '18087'],
  [PRIMARY, 'Ejemplo de la Costa', '18140'],
  [SECONDARY, 'Ejemplo del Puerto', '29067'],
  [SECONDARY, 'Ejemplo del Altiplano', '18089'],
  [SECONDARY, 'Ejemplo de la Campiña', '41039'],
  [PRIMARY, 'Ejemplo del Poniente', '04902'],
  [SECONDARY, 'Ejemplo de la Bahía', '11012'],
  [PRIMARY, 'Ejemplo de la Sierra', '21007'],
  [SECONDARY, 'Ejemplo del Olivar', '23092'],
  [PRIMARY, 'Ejemplo de la Ribera', '14021'],
];

/** Fictitious schools, with codes that no real one has. */
export async function seedSchools({ db }: Context): Promise<void> {
  await saveSchools(
    db,
    SCHOOLS.map(([kind, name, municipality], at) => ({
      code: String(99000001 + at),
      kind,
      name,
      municipality,
      locality: findMunicipality(municipality)!.name,
      lat: null,
      lng: null,
    }))
  );
}
