import type { RecordType, ServiceRecord } from '@trayecto/domain/career/record';
import { SHORT_NOTICE } from '@trayecto/domain/legal/disclaimer';
import { stringify } from 'csv-stringify/sync';
import { spanishDay } from '../../platform/writtenDates';
import { FORMULA_START } from '../formats/formula';

const TYPE_NAMES: Record<RecordType, string> = {
  service_period: 'Periodo de servicio',
  post: 'Puesto',
  assignment: 'Nombramiento',
  termination: 'Cese',
};

/** The headings are in the table reader's vocabulary, so the file imports back. */
const COLUMNS: Record<string, (record: ServiceRecord) => string | null> = {
  'Tipo de registro': record => TYPE_NAMES[record.type],
  Centro: record => record.schoolName,
  Localidad: record => record.locality,
  Especialidad: record => record.specialty,
  'Fecha de inicio': record => spanishDay(record.startDate),
  'Fecha de fin': record => record.endDate && spanishDay(record.endDate),
  Nota: record => record.note,
  'Excluido del total': record =>
    record.adjustment === 'left_out' ? 'Sí' : '',
  Origen: record =>
    record.missingNote ?? (record.source === 'sync' ? 'Portal' : 'Manual'),
};

/** Semicolons, a BOM and CRLF are what Spanish Excel opens with a double click. */
export function historyCsv(records: readonly ServiceRecord[]): string {
  const rows = records.map(record =>
    Object.values(COLUMNS).map(cell => cell(record))
  );
  return stringify([Object.keys(COLUMNS), ...rows, [SHORT_NOTICE]], {
    bom: true,
    delimiter: ';',
    record_delimiter: 'windows',
    // Commas and tabs too: another locale splits there, and could find a formula.
    quoted_match: /[\r\n,\t]/,
    cast: { string: text => (FORMULA_START.test(text) ? `'${text}` : text) },
  });
}
