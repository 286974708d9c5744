import { addDays } from '@trayecto/domain/common/day';
import { spanishDay } from '../../platform/writtenDates';
import { readFile } from '../formats/readFile';

const SCHOOLS = [
  '41011129 - I.E.S. Ejemplo',
  'IES Sur',
  '18990101 - C.E.I.P. Nuestra Señora de los Remedios y de la Peña del Ejemplo',
  'Conservatorio Profesional de Música Ángel Ejemplo',
];
const TOWNS = ['Écija', '', 'Villanueva del Río y Minas'];
const POSTS = [
  '00590005 - GEOGRAFIA E HISTORIA P.E.S.',
  'CMPEFPB',
  'Servicios a la Comunidad',
  '',
  'Inglés',
];

export const HEADINGS = [
  'Centro',
  'Localidad',
  'Puesto',
  'Fecha de toma de posesión',
  'Fecha de cese',
];

/** Varied periods, as cells under `HEADINGS` and as the records they stand for. */
export function sampleCareer(count: number, seed = 0) {
  const records = Array.from({ length: count }, (_, index) => {
    const startDate = addDays('2001-09-01', index * 20);
    const pick = (list: string[]) => list[(index + seed) % list.length];
    return {
      type: 'service_period',
      schoolName: pick(SCHOOLS),
      locality: pick(TOWNS) || null,
      specialty: pick(POSTS),
      startDate,
      endDate: (index + seed) % 7 === 6 ? null : addDays(startDate, 9),
    };
  });
  const cells = records.map(
    ({ schoolName, locality, specialty, startDate, endDate }) => [
      schoolName,
      locality ?? '',
      specialty,
      spanishDay(startDate),
      endDate ? spanishDay(endDate) : '',
    ]
  );
  return { records, cells };
}

export async function recordsIn(file: Buffer | string | Promise<Buffer>) {
  const tables = await readFile(Buffer.from(await file));
  return tables.flatMap(table => table.records);
}

/** Each record as one line: type, school, start and end. */
export async function linesIn(file: Parameters<typeof recordsIn>[0]) {
  return (await recordsIn(file)).map(
    ({ type, schoolName, startDate, endDate }) =>
      `${type} ${schoolName} ${startDate} ${endDate}`
  );
}
