import { MAX_IMPORT_ROWS } from '@trayecto/domain/career/import';
import { decodeFile } from '../../platform/textFiles';
import { parseHtml } from '../../platform/web/dom';
import { VisitFailure } from '../../platform/web/failure';
import { isPdf } from '../../platform/web/isPdf';
import { TooLarge, Unreadable, type Grid, type Table } from '../reading/grid';
import { readTables } from '../reading/readTables';
import { delimitedGrid } from './delimited';
import { htmlGrids, pageTitle } from './htmlGrids';

/** Room for titles, repeated headers and totals around the records. */
const MAX_GRID_ROWS = 3 * MAX_IMPORT_ROWS;
const TOO_MANY_ROWS =
  'El archivo tiene más de 5.000 filas. Divídelo en varios.';

const REFUSED: [signature: RegExp, message: string][] = [
  [
    /^\xd0\xcf\x11\xe0/,
    'Es un archivo de Excel antiguo (.xls), de Word o protegido con contraseña. Guárdalo como .xlsx sin contraseña, o como CSV.',
  ],
  [
    /^(\xff\xd8\xff|\x89PNG|GIF8|II\*\0|MM\0\*|RIFF|.{4}ftyp)/s,
    'Es una imagen (foto o escaneo) y no contiene texto. Descarga el PDF original del portal.',
  ],
  [
    /^(From: <Saved by|MIME-Version:|bplist)/,
    'Es una página guardada en un solo archivo (.mhtml o .webarchive). Guárdala como «solo HTML» o imprímela a PDF.',
  ],
];

async function gridsOf(bytes: Buffer): Promise<Grid[]> {
  const head = bytes.toString('latin1', 0, 32);
  const refusal = REFUSED.find(([signature]) => signature.test(head));
  if (refusal) throw new Unreadable(refusal[1]);
  // The two heavy libraries are loaded only by the process that needs them.
  if (head.startsWith('PK\x03\x04'))
    return (await import('./xlsx')).xlsxGrids(bytes);
  if (isPdf(bytes))
    return [await (await import('./pdf/pdfGrid')).pdfGrid(bytes)];
  const text = decodeFile(bytes);
  const isPage = /^\s*<|<html[\s>]/i.test(text.slice(0, 200));
  if (!isPage) return [delimitedGrid(text)];
  if (text.split(/<tr[\s>]/i, MAX_GRID_ROWS + 1).length > MAX_GRID_ROWS)
    throw new TooLarge(TOO_MANY_ROWS);
  const document = parseHtml(text);
  return htmlGrids(document, [pageTitle(document)]);
}

/**
 * Reads a file by its content, whatever its name. `labels` say what it holds
 * where the file itself does not. A server calls it through `FileReader`.
 */
export async function readFile(
  bytes: Buffer,
  labels: string[] = []
): Promise<Table[]> {
  if (bytes.length === 0) throw new Unreadable('El archivo está vacío.');
  const grids = await gridsOf(bytes).catch((error: unknown) => {
    if (error instanceof Unreadable) throw error;
    if (error instanceof VisitFailure)
      throw new Unreadable('La página web está mal formada.');
    throw new Unreadable(
      'El archivo está dañado o incompleto. Descárgalo de nuevo.'
    );
  });
  const rows = grids.flatMap(grid => grid.rows);
  if (rows.filter(row => row.cells.some(Boolean)).length > MAX_GRID_ROWS)
    throw new TooLarge(TOO_MANY_ROWS);
  const tables = readTables(
    grids.map(grid => ({ ...grid, labels: [...grid.labels, ...labels] }))
  );
  if (tables.length === 0)
    throw new Unreadable(
      'No se encuentra ninguna tabla de servicios. Debe tener una fila de encabezados con las fechas, como «Desde» y «Hasta», y ser texto y no un escaneo.'
    );
  if (tables.flatMap(table => table.records).length > MAX_IMPORT_ROWS)
    throw new TooLarge(TOO_MANY_ROWS);
  return tables;
}
