import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  HEADINGS,
  linesIn,
  recordsIn,
  sampleCareer,
} from '../../testing/careers';
import { HEADER } from '../../testing/fakePortal';
import { drawPdf, tablesPdf } from '../../testing/pdf';

const CREST =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAIAAAACCAAAAABX3VL4AAAAC0lEQVR4nGNgAAEAAAYAAf6MZ8gAAAAASUVORK5CYII=';
const widths = [200, 90, 90];
const row = (year: number) => ['IES Sur', `01/09/${year}`, `30/09/${year}`];
const line = (type: string, year: number) =>
  `${type} IES Sur ${year}-09-01 ${year}-09-30`;

test('generated reports read back whatever their widths, alignment and page breaks', () =>
  fc.assert(
    fc.asyncProperty(
      fc
        .record({
          widths: fc
            .tuple(
              ...[
                [110, 260],
                [70, 130],
                [110, 200],
                [66, 125],
                [66, 110],
              ].map(([min, max]) => fc.integer({ min, max }))
            )
            .filter(all => all.reduce((a, b) => a + b) < 800),
          size: fc.constantFrom(7, 8, 9, 10),
          padding: fc.constantFrom(0, 1, 2, 4, 7),
          align: fc.constantFrom('left', 'center', 'right'),
          headerAlign: fc.constantFrom(undefined, 'center'),
          valign: fc.constantFrom(0, 0.5, 1),
          repeatsHeader: fc.boolean(),
          hasMargins: fc.boolean(),
        })
        // With no space between rows, only top-aligned cells can be told apart.
        .filter(({ padding, valign }) => padding > 0 || valign === 0),
      fc.shuffledSubarray([0, 1, 2, 3, 4], { minLength: 5 }),
      fc.integer({ min: 1, max: 45 }),
      async (style, order, count) => {
        const { records, cells } = sampleCareer(count, count);
        const arrange = <T>(values: T[]) => order.map(at => values[at]);
        const table = {
          title: 'Servicios prestados',
          rows: [HEADINGS, ...cells].map(arrange),
          after: 'Total: 120 días',
        };
        expect(
          await recordsIn(
            tablesPdf([table], { ...style, widths: arrange(style.widths) })
          )
        ).toMatchObject(records);
      }
    ),
    { seed: 11, numRuns: 150, endOnFailure: true }
  ));

test('each table keeps its type across pages, under a running title that names another', async () => {
  const many = Array.from({ length: 40 }, (_, index) => 1980 + index);
  const pdf = tablesPdf(
    [
      { title: '1. Tiempo de servicio', rows: [HEADER, row(2020)] },
      { title: '2. Destinos', rows: [HEADER, ...many.map(row)] },
      {
        title: 'Formación',
        rows: [
          ['Actividad', 'Inicio', 'Fin'],
          ['Curso TIC', '01/02/2020', '05/02/2020'],
        ],
      },
      {
        title: 'Ceses',
        rows: [
          ['Fecha de cese', 'Centro'],
          ['30/06/2021', 'IES Sur'],
        ],
        after: 'Sevilla, a 5 de enero de 2027',
      },
    ],
    { widths }
  );
  expect(await linesIn(pdf)).toEqual([
    line('service_period', 2020),
    ...many.map(year => line('post', year)),
    'termination IES Sur 2021-06-30 2021-06-30',
  ]);
});

const PAGE_BREAK = '\f';
/** A crest, and lines at one pitch whose cells are parted by bars. */
const printed = (lines: string[], options = {}) =>
  drawPdf(doc => {
    doc.image(CREST, 400, 10);
    let y = 60;
    for (const text of lines) {
      if (text === PAGE_BREAK) doc.addPage();
      else
        for (const [at, cell] of text.split('|').entries())
          doc.fontSize(9).text(cell, 40 + at * 130, y, { lineBreak: false });
      y = text === PAGE_BREAK ? 60 : y + 14;
    }
  }, options);

test('lines at one pitch, with wrapped schools and dates', async () => {
  const pdf = printed([
    'Centro|Desde|Hasta',
    'IES|1 de septiembre|30 de septiembre',
    'Sur|de 2020|de 2020',
    'IES Sur|1-sep-2021|30-sep-2021',
    'IES Sur|01/09/22|30/09/22',
  ]);
  expect(await linesIn(pdf)).toEqual(
    [2020, 2021, 2022].map(year => line('service_period', year))
  );
});

test('cells set closer than two words are kept apart, under a group heading', async () => {
  const pdf = drawPdf(doc => {
    const write = (text: string, x: number, y: number) =>
      doc.fontSize(10).text(text, x, y, { lineBreak: false });
    write('Periodo', 152, 40);
    for (const [y, cells] of [
      [54, ['Centro', 'Localidad', 'Desde', 'Hasta']],
      [68, ['IES Sur', 'Los Palacios', '01/09/2020', '30/09/2020']],
    ] as const)
      for (const [at, x] of [40, 77, 135, 188].entries())
        write(cells[at], at === 2 && y === 54 ? 123 : x, y);
  });
  expect(await recordsIn(pdf)).toMatchObject([
    {
      schoolName: 'IES Sur',
      locality: 'Los Palacios',
      startDate: '2020-09-01',
      endDate: '2020-09-30',
    },
  ]);
});

test('a row cut by a page break is put together again', async () => {
  const pdf = printed([
    'Centro|Desde|Hasta',
    'IES|01/09/2020|30/09/2020',
    PAGE_BREAK,
    'Centro|Desde|Hasta',
    'Sur',
    '',
    'IES Sur|01/09/2021|30/09/2021',
  ]);
  expect(await linesIn(pdf)).toEqual(
    [2020, 2021].map(year => line('service_period', year))
  );
});

test.each([
  ['close under a repeated header', ['Centro|Desde|Hasta']],
  ['close above the last row', []],
])('the end of a cut row, %s, stays with its row', async (_, header) => {
  const pdf = drawPdf(doc => {
    const write = (text: string, y: number) => {
      for (const [at, cell] of text.split('|').entries())
        doc.fontSize(12).text(cell, 40 + at * 130, y, { lineBreak: false });
    };
    write('Centro|Desde|Hasta', 60);
    write('IES|01/09/2019|30/09/2019', 76);
    write('Sur', 89.5);
    write('IES Virgen de la|01/09/2020|30/09/2020', 105.5);
    doc.addPage();
    for (const text of header) write(text, 60);
    write('Cabeza', 75);
    write('IES Sur|01/09/2021|30/09/2021', 90);
  });
  expect((await recordsIn(pdf)).map(record => record.schoolName)).toEqual([
    'IES Sur',
    'IES Virgen de la Cabeza',
    'IES Sur',
  ]);
});

test('a fixed-width listing on a turned page', async () => {
  const pdf = drawPdf(doc =>
    doc
      .rotate(90, { origin: [300, 300] })
      .font('Courier')
      .text(
        'CENTRO       DESDE      HASTA\n----------------------------------\nIES Sur      01/09/2020 30/09/2020\nIES Sur      01/09/2021 30/09/2021',
        50,
        50
      )
  );
  expect(await linesIn(pdf)).toEqual(
    [2020, 2021].map(year => line('service_period', year))
  );
});

test.each([
  [['IES Sur', '31/02/2021', ''], /^Página 1, fila 2: .*no existe/],
  [
    ['IES Sur', '', '30/06/2021'],
    /^Página 1, fila 2: falta la fecha de inicio/,
  ],
  [['Los Olivos', 'pendiente', ''], /^Página 1, fila 2: .*no se entiende/],
])('the row %j is named', async (bad, message) => {
  const pdf = tablesPdf(
    [{ rows: [HEADER, row(2020), bad, row(2022), row(2023)] }],
    { widths }
  );
  await expect(recordsIn(pdf)).rejects.toThrow(message);
});

test.each([
  [
    'a scan',
    () => drawPdf(doc => doc.image(CREST, 0, 0, { width: 500 })),
    /escaneo/,
  ],
  [
    'a protected PDF',
    () => printed(['Centro|Desde|Hasta'], { userPassword: 'x' }),
    /contraseña/,
  ],
  [
    'a letter',
    () => printed(['Estimada docente:', 'Desde hoy y hasta nuevo aviso.']),
    /ninguna tabla/,
  ],
  ['half a PDF', async () => (await printed(['a'])).subarray(0, 300), /dañado/],
])('%s gets a message naming the cause', (_, make, message) =>
  expect(recordsIn(make())).rejects.toThrow(message)
);
