import { fold } from '@trayecto/domain/common/text';
import { CsvError } from 'csv-parse/sync';
import { OperatorError } from './errors';
import { decodeFile, parseCsv } from './textFiles';

export type CsvRow<Field extends string> = Record<Field, string> & {
  /** As a spreadsheet numbers it. */
  number: number;
};

const DELIMITERS = [';', ',', '\t', '|'];
const LINES_TO_HEADER = 200;

const headingKey = (text: string): string => fold(text).replace(/[\W_]/g, '');

/** The line and the delimiter that show most of the headings, as the headings it lacks. */
function likeliestHeader(
  text: string,
  headings: string[]
): { delimiter: string; missing: string[] } {
  let best = { delimiter: ';', missing: headings };
  for (const line of text.split(/[\r\n]+/, LINES_TO_HEADER))
    for (const delimiter of DELIMITERS) {
      const keys = line.split(delimiter, 1000).map(headingKey);
      const missing = headings.filter(one => !keys.includes(headingKey(one)));
      if (missing.length === 0) return { delimiter, missing };
      if (missing.length < best.missing.length) best = { delimiter, missing };
    }
  return best;
}

function readCells(text: string, delimiter: string): string[][] {
  try {
    return parseCsv(text, delimiter);
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new OperatorError(
      `Row ${Number(error.records) + 1}: a quote is misplaced, or the file is cut short.`
    );
  }
}

/**
 * The rows of an operator's CSV file, under a header that may stand anywhere and
 * in any order. `headings` are by field, and `kind` names the file in a refusal.
 */
export function csvRows<Field extends string>(
  bytes: Buffer,
  kind: string,
  headings: Record<Field, string>
): CsvRow<Field>[] {
  const text = decodeFile(bytes);
  const fields = Object.keys(headings) as Field[];
  const keys = fields.map(field => headingKey(headings[field]));
  const { delimiter, missing } = likeliestHeader(text, Object.values(headings));
  if (missing.length > 0)
    throw new OperatorError(
      `This is not ${kind} as CSV. Missing columns: ${missing.join(', ')}.`
    );

  const rows = readCells(text, delimiter);
  const headerAt = rows.findIndex(cells =>
    keys.every(key => cells.some(cell => headingKey(cell) === key))
  );
  const header = rows[headerAt]?.map(headingKey) ?? [];
  const columns = keys.map(key => header.indexOf(key));
  const width = Math.max(...columns) + 1;
  return rows.flatMap((cells, at) => {
    if (at <= headerAt || !cells.some(cell => cell.trim())) return [];
    if (headingKey(cells[columns[0]!] ?? '') === keys[0]) return [];
    if (cells.length < width || cells.slice(header.length).some(Boolean))
      throw new OperatorError(
        `Row ${at + 1} has ${cells.length} cells, and the header ${header.length}.`
      );
    const values = fields.map((field, index) => [
      field,
      cells[columns[index]!]!.normalize().replace(/\s+/g, ' ').trim(),
    ]);
    return { ...Object.fromEntries(values), number: at + 1 };
  });
}
