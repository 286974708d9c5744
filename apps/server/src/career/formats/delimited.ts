import { CsvError } from 'csv-parse/sync';
import { parseCsv, tidy } from '../../platform/textFiles';
import { Unreadable, type Grid, type Row } from '../reading/grid';
import { readLayout } from '../reading/layout';
import { unguard } from './formula';

const SPACES = / {2,}/;
const DELIMITERS = [';', '\t', ',', '|', SPACES];
const LINES_TO_HEADER = 200;

/** The delimiter with which some line near the top reads best as a header. */
function findDelimiter(lines: string[]): string | RegExp {
  let best = { delimiter: DELIMITERS[0]!, score: 0 };
  for (const delimiter of DELIMITERS)
    for (const line of lines) {
      const cells = line.split(delimiter, 200);
      const score = cells.length > 1 ? readLayout(cells.map(tidy))?.score : 0;
      if (score && score > best.score) best = { delimiter, score };
    }
  return best.delimiter;
}

function splitCells(text: string, delimiter: string | RegExp): string[][] {
  if (typeof delimiter !== 'string')
    return text.split(/\r\n|\n|\r/).map(line => line.trim().split(delimiter));
  try {
    return parseCsv(text, delimiter);
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new Unreadable(
      `Fila ${Number(error.records) + 1}: hay unas comillas sin cerrar o fuera de sitio.`
    );
  }
}

/** CSV, TSV or a pasted table. */
export function delimitedGrid(text: string): Grid {
  const delimiter = findDelimiter(text.split(/[\r\n]+/, LINES_TO_HEADER));
  const rows: Row[] = [];
  for (const [index, cells] of splitCells(text, delimiter).entries())
    if (cells.some(cell => !/^[\s:=-]*$/.test(cell)))
      rows.push({ cells: cells.map(unguard), place: `Fila ${index + 1}` });
  return { labels: [], rows };
}
