import table from './provinces.json';

export interface Province {
  /** The two-digit INE code. */
  code: string;
  name: string;
  /** The ISO 3166-2 code of its autonomous community. */
  region: string;
}

export const LAUNCH_REGION = 'ES-AN';

/** Andalucía's provinces first, then the rest by name. */
export const PROVINCES: readonly Province[] = table;

const byCode = new Map(PROVINCES.map(province => [province.code, province]));

export function findProvince(code: string): Province | undefined {
  return byCode.get(code);
}

export function provinceName(code: string): string {
  return byCode.get(code)?.name ?? code;
}

export function provinceOfMunicipality(municipality: string): string {
  return municipality.slice(0, 2);
}
