import { strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { TooLarge } from '../reading/grid';
import { HEADINGS, linesIn, recordsIn, sampleCareer } from '../testing/careers';
import { HEADER, table } from '../testing/fakePortal';
import { FileReader, ReaderBusy } from './fileReader';

const { records, cells } = sampleCareer(8);
const rows = [HEADINGS, ...cells];
const joined = (delimiter: string, end = '\n', quote = '') =>
  rows
    .map(row => row.map(cell => quote + cell + quote).join(delimiter))
    .join(end);
const workbook = (sheets: Record<string, unknown[][]>) =>
  writeWorkbook(
    Object.entries(sheets).map(([sheet, data]) => ({
      sheet,
      data,
      dateFormat: 'dd/mm/yyyy',
    })) as any
  ).toBuffer();

test.each([
  ['commas and quotes', joined(',', '\r\n', '"')],
  ['Windows-1252', Buffer.from(joined(';', '\r\n'), 'latin1')],
  ['a BOM', `\ufeff${joined(';')}`],
  ['UTF-16 with tabs', Buffer.from(`\ufeff${joined('\t', '\r\n')}`, 'utf16le')],
  ['a sep= line', `sep=;\n${joined(';')}`],
  ['old Mac line ends', joined(';', '\r')],
  [
    'a title with commas and empty rows',
    `Ejemplo, Ana, hoja de servicios\n;;;;\n\n${joined(';', '\n;;;;\n')}\nTotal;;;;80\n`,
  ],
  ['padded cells', joined(' ; ', '\n', '"')],
  ['bars', joined(' | ')],
  [
    'a page in Latin-1',
    Buffer.from(`<html><meta charset=iso-8859-1>${table(rows)}`, 'latin1'),
  ],
  ['a page that declares nothing', table(rows)],
  ['a workbook of text', workbook({ Hoja1: [['Mi carrera'], [], ...rows] })],
])('%s gives the clean result', async (_, file) => {
  expect(await recordsIn(file)).toMatchObject(records);
});

test('a table pasted with spaces for columns', async () => {
  expect(
    await linesIn(
      'Centro     Desde       Hasta\nIES Sur    1/9/2020    30/6/2021'
    )
  ).toEqual(['service_period IES Sur 2020-09-01 2021-06-30']);
});

test('a workbook with date cells, merged headings and a sheet for each type', async () => {
  const period = ['IES Sur', new Date('2020-09-01'), new Date('2021-06-30')];
  const file = workbook({
    Portada: [['Ana Ejemplo']],
    Servicios: [['Centro', 'Fechas', null], [null, 'Inicio', 'Fin'], period],
    Destinos: [HEADER, ['IES Sur', 44075, null]],
  });
  expect(await linesIn(file)).toEqual([
    'service_period IES Sur 2020-09-01 2021-06-30',
    'post IES Sur 2020-09-01 null',
  ]);
});

test.each([
  ['an empty file', '', /vacío/],
  ['an old .xls', Buffer.from('d0cf11e0a1b11ae1', 'hex'), /\.xls/],
  ['a photo', Buffer.from('ffd8ffe000104a46', 'hex'), /imagen/],
  [
    'a Word file',
    Buffer.from(zipSync({ 'word/document.xml': strToU8('<a/>') })),
    /Word/,
  ],
  [
    'an unclosed quote',
    'Centro;Desde;Hasta\n"IES;1/9/20;\nIES;1/9/21;',
    /^Fila 2: .*comillas/,
  ],
  [
    'a bad row after blank lines',
    'Título\n\nCentro;Desde;Hasta\n\nIES;30/02/2020;',
    /^Fila 5: /,
  ],
  [
    'a bad row on a second sheet',
    workbook({ A: [['x']], B: [[], HEADER, ['IES', 'ayer']] }),
    /^Hoja «B», fila 3: /,
  ],
  ['rows with no header', 'IES Sur;01/09/2020;30/06/2021', /encabezados/],
])('%s gets a message naming the cause', (_, file, message) =>
  expect(recordsIn(file)).rejects.toThrow(message)
);

describe('limits', () => {
  const periods = (count: number) =>
    `Centro;Desde;Hasta\n${'IES;1/9/20;2/9/20\n'.repeat(count)}`;
  async function withSheetEnd(xml: string) {
    const parts = unzipSync(await workbook({ Hoja1: rows }));
    const name = 'xl/worksheets/sheet1.xml';
    parts[name] = strToU8(
      Buffer.from(parts[name])
        .toString()
        .replace('</sheetData>', `${xml}</sheetData>`)
    );
    return Buffer.from(zipSync(parts));
  }

  test('5,000 rows are read and one more is refused', async () => {
    expect(await recordsIn(periods(5000))).toHaveLength(5000);
    await expect(recordsIn(periods(5001))).rejects.toThrow(TooLarge);
    await expect(recordsIn(periods(250_000))).rejects.toThrow(TooLarge);
  });

  test('a workbook that swells, or has a far cell, is refused', async () => {
    await expect(recordsIn(withSheetEnd(' '.repeat(40e6)))).rejects.toThrow(
      TooLarge
    );
    await expect(
      recordsIn(
        withSheetEnd('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>')
      )
    ).rejects.toThrow(TooLarge);
  });

  test('far cells that hold only a format are ignored', async () => {
    expect(
      await recordsIn(
        withSheetEnd('<row r="1048576"><c r="XFD1048576" s="0"/></row>')
      )
    ).toMatchObject(records);
  });

  test.each([{ timeMs: 1 }, { memoryMb: 16 }])(
    'a reader past %j is stopped',
    async limits => {
      await expect(
        new FileReader(limits).read(Buffer.from(periods(5000)))
      ).rejects.toThrow(TooLarge);
    }
  );

  test('only so many files wait their turn', async () => {
    const reader = new FileReader({ processes: 1, waiting: 1 });
    const outcomes = await Promise.allSettled(
      [1, 2, 3].map(() => reader.read(Buffer.from(periods(1))))
    );
    expect(outcomes).toMatchObject([
      { status: 'fulfilled' },
      { status: 'fulfilled' },
      { reason: expect.any(ReaderBusy) },
    ]);
  });
});
