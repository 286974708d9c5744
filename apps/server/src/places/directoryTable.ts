import { fold } from '@trayecto/domain/common/text';
import { CsvError } from 'csv-parse/sync';
import { OperatorError } from '../platform/errors';
import { decodeFile, parseCsv } from '../platform/textFiles';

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

export type DirectoryRow = Record<keyof typeof HEADINGS, string> & {
  /** As a spreadsheet numbers it. */
  number: number;
};

const headingKey = (text: string): string => fold(text).replace(/[\W_]/g, '');

/** Whatever follows the code's heading, or else comes before it, parts the cells. */
const DELIMITER = /c[oó]digo["\s]*?([;,\t|])|([;,\t|])["\s]*c[oó]digo"?\s*$/im;

function readCells(text: string): string[][] {
  const [, after, before] = DELIMITER.exec(text.normalize()) ?? [];
  try {
    return parseCsv(text, after ?? before ?? ';');
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new OperatorError(
      `Row ${Number(error.records) + 1}: a quote is misplaced, or the file is cut short.`
    );
  }
}

/** The rows under the directory's header, wherever it stands and in any column order. */
export function directoryRows(bytes: Buffer): DirectoryRow[] {
  const text = decodeFile(bytes);
  const rows = /c[oó]digo/i.test(text) ? readCells(text) : [];
  const isHeader = (cells: string[]): boolean =>
    cells.some(cell => cell.length < 12 && headingKey(cell) === HEADINGS.code);
  const headerAt = rows.findIndex(isHeader);
  const header = rows[headerAt]?.map(headingKey) ?? [];
  const missing = Object.values(HEADINGS).filter(
    heading => !header.includes(headingKey(heading))
  );
  if (missing.length > 0)
    throw new OperatorError(
      `This is not the school directory as CSV. Missing columns: ${missing.join(', ')}.`
    );

  const columns = Object.entries(HEADINGS).map(
    ([field, heading]) => [field, header.indexOf(headingKey(heading))] as const
  );
  const width = Math.max(...columns.map(([, column]) => column)) + 1;
  return rows.flatMap((cells, at) => {
    if (at <= headerAt || !cells.some(cell => cell.trim())) return [];
    if (headingKey(cells[columns[0]![1]] ?? '') === HEADINGS.code) return [];
    if (cells.length < width || cells.slice(header.length).some(Boolean))
      throw new OperatorError(
        `Row ${at + 1} has ${cells.length} cells, and the header ${header.length}.`
      );
    const fields = columns.map(([field, column]) => [
      field,
      cells[column]!.normalize().replace(/\s+/g, ' ').trim(),
    ]);
    return { ...Object.fromEntries(fields), number: at + 1 };
  });
}
