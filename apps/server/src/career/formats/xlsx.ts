import { unzipSync, zipSync, type Unzipped } from 'fflate';
import readWorkbook, { type CellValue } from 'read-excel-file/node';
import { TooLarge, Unreadable, type Grid } from '../reading/grid';

const MAX_INFLATED_BYTES = 30 * 1024 * 1024;
/** The library allocates every cell up to the farthest one. */
const MAX_SHEET_CELLS = 2_000_000;
const SWOLLEN =
  'La hoja de cálculo es demasiado grande. Copia solo la tabla de servicios en un libro nuevo.';

/** Only the XML parts, each inflated to no more than the size it declares. */
function inflateParts(bytes: Buffer): Unzipped {
  let size = 0;
  return unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      size += originalSize;
      if (size > MAX_INFLATED_BYTES) throw new TooLarge(SWOLLEN);
      return true;
    },
  });
}

/** Drops the cells and rows that hold only a format, then bounds the rest. */
function trimSheet(part: Uint8Array): Buffer<ArrayBuffer> {
  const xml = Buffer.from(part)
    .toString()
    .replace(/<(?:\w+:)?(?:c|dimension) [^<>]*\/>/g, '')
    .replace(/<(?:\w+:)?row [^<>]*(?:\/>|><\/(?:\w+:)?row>)/g, '');
  let [rows, columns] = [1, 1];
  for (const [, letters, row] of xml.matchAll(/ r=["']([A-Z]*)(\d+)["']/g)) {
    const column = [...letters!].reduce(
      (sum, letter) => sum * 26 + letter.charCodeAt(0) - 64,
      0
    );
    [rows, columns] = [Math.max(rows, +row!), Math.max(columns, column)];
  }
  if (rows * Math.max(columns, 20) > MAX_SHEET_CELLS)
    throw new TooLarge(SWOLLEN);
  return Buffer.from(xml);
}

function cellText(value: CellValue | null): string {
  // A date cell comes as UTC.
  if (value instanceof Date)
    return Number.isNaN(+value) ? '?' : value.toISOString().slice(0, 10);
  return String(value ?? '');
}

export async function xlsxGrids(bytes: Buffer): Promise<Grid[]> {
  const parts = inflateParts(bytes);
  if (!parts['xl/workbook.xml'])
    throw new Unreadable(
      'Es un archivo comprimido, de Word o de LibreOffice. Guarda la tabla como .xlsx, CSV o PDF.'
    );
  for (const [name, part] of Object.entries(parts))
    if (name.includes('worksheets/')) parts[name] = trimSheet(part);
  const sheets = await readWorkbook(Buffer.from(zipSync(parts, { level: 0 })));
  return sheets.map(({ sheet, data }) => ({
    labels: [sheet],
    rows: data.map((cells, index) => ({
      cells: cells.map(cellText),
      place: `${sheets.length > 1 ? `Hoja «${sheet}», fila` : 'Fila'} ${index + 1}`,
    })),
  }));
}
