import { distanceKm, type Point } from '@trayecto/domain/common/geo';
import { isStorable } from '@trayecto/domain/common/schemas';
import { fold } from '@trayecto/domain/common/text';
import { csvRows, type CsvRow } from '../platform/csvTable';
import { OperatorError } from '../platform/errors';
import { findMunicipality } from './municipalities';
import type { School } from './tables';

/** The columns that are read, by their published headings. */
const HEADINGS = {
  code: 'codigo',
  kind: 'D_DENOMINA',
  name: 'D_ESPECIFICA',
  ownership: 'D_TIPO',
  locality: 'D_LOCALIDAD',
  municipality: 'cod_municipio',
  lat: 'N_LATITUD',
  lng: 'N_LONGITUD',
};
type DirectoryRow = CsvRow<keyof typeof HEADINGS>;

/** Twice as far as any real school is from its town's centre. */
const MAX_KM_FROM_TOWN = 60;

const degrees = (text: string): number =>
  Number(text.replace(',', '.').replace('−', '-'));

function pointNear(town: Point, row: DirectoryRow): Point | undefined {
  const point = { lat: degrees(row.lat), lng: degrees(row.lng) };
  const isOnEarth = Math.abs(point.lat) <= 90 && Math.abs(point.lng) <= 180;
  return isOnEarth && distanceKm(town, point) <= MAX_KM_FROM_TOWN
    ? point
    : undefined;
}

function toSchool(row: DirectoryRow): School {
  const fault = (cause: string): OperatorError =>
    new OperatorError(`Row ${row.number}: ${cause}.`);
  // Spreadsheets drop the leading zero of Almería's codes.
  if (!/^\d{7,8}$/.test(row.code))
    throw fault(`"${row.code}" is not a school's eight-digit code`);
  const town = findMunicipality(row.municipality.padStart(5, '0'));
  if (!town) throw fault(`"${row.municipality}" is no municipality's INE code`);
  if (!row.kind) throw fault('D_DENOMINA is empty');
  if (!isStorable(row.kind + row.name + row.locality))
    throw fault('its text is damaged');
  const point = pointNear(town, row);
  return {
    code: row.code.padStart(8, '0'),
    kind: row.kind,
    name: row.name,
    locality: row.locality || town.name,
    municipality: town.code,
    lat: point?.lat ?? null,
    lng: point?.lng ?? null,
  };
}

/** The public schools of the published directory. One bad row refuses it whole. */
export function readSchools(bytes: Buffer): {
  schools: School[];
  notPublic: number;
} {
  const rows = csvRows(bytes, 'the school directory', HEADINGS);
  const publicRows = rows.filter(row => fold(row.ownership) === 'publico');
  if (publicRows.length === 0)
    throw new OperatorError(
      'No row has "Público" in D_TIPO. If its accents look wrong, download the file again.'
    );
  const byCode = new Map(
    publicRows.map(toSchool).map(school => [school.code, school])
  );
  return {
    schools: [...byCode.values()],
    notPublic: rows.length - publicRows.length,
  };
}
