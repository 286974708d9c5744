import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { linesIn, recordsIn, sampleCareer } from '../testing/careers';
import { HEADER, table } from '../testing/fakePortal';
import { Unreadable } from './grid';

const ROW = ['IES Sur', '01/09/2020', '30/06/2021'];
const TDS = '<td>IES Sur<td>01/09/2020<td>30/06/2021';
const THS = '<th>Centro<th>Desde<th>Hasta';
const ONE = table([HEADER, ROW]);
const read = (type = 'service_period') =>
  `${type} IES Sur 2020-09-01 2021-06-30`;

describe('layouts', () => {
  test.each([
    [
      'a header of plain cells',
      `<table><tr><td><b>CENTRO</b><td>F.Inicio ▲<td>Fec. fin<tr>${TDS}</table>`,
    ],
    [
      'unclosed tags',
      '<table><tr><td><font>Centro<td><font>Alta<td><font>Baja<tr><td><font>IES Sur<td><font>1/9/2020<td><font>30/6/2021</table>',
    ],
    [
      'two header rows',
      `<table><tr><th rowspan=2>Centro<th colspan=2>Periodo<tr><th>Desde<th>Hasta<tr>${TDS}</table>`,
    ],
    [
      'dates headed by their group',
      '<table><tr><th rowspan=2>Centro<th colspan=2>Posesión<th colspan=2>Cese<tr><th>Forma<th>Fecha<th>Motivo<th>Fecha<tr><td>IES Sur<td>Concurso<td>1/9/20<td>Fin<td>30/6/21</table>',
    ],
    [
      'dates in three columns',
      '<table><tr><th rowspan=2>Centro<th colspan=3>Desde<th colspan=3>Hasta<tr><th>Día<th>Mes<th>Año<th>Día<th>Mes<th>Año<tr><td>IES Sur<td>1<td>9<td>2020<td>30<td>6<td>2021</table>',
    ],
    [
      'one column for the period',
      table([
        ['Centro', 'Periodo'],
        ['IES Sur', 'Del 01/09/2020 al 30/06/2021'],
      ]),
    ],
    [
      'look-alike columns',
      table([
        [
          'Nº',
          'Tipo de centro',
          'Motivo de cese',
          'F. nombramiento',
          'Centro de destino',
          'Toma de posesión',
          'Cese',
        ],
        ['1', 'Público', 'Fin', '20/07/2020', ...ROW],
      ]),
    ],
    [
      'title, section and total rows',
      `<table><tr><td colspan=3>Ana Ejemplo<tr>${THS}<tr><td colspan=3>Curso 2020/21<tr>${TDS}<tr><td colspan=2>Total días<td>303<tr><td>TOTAL<td>01/09/2020<td>30/06/2021<tr><td>Años: 0<td>Meses: 10<td></table>`,
    ],
    [
      'layout tables around it',
      `<table><tr><td>${link('Inicio')}<td>${link('Ceses')}<td>Centro</tr><tr><td>${link('Destinos')}<td colspan=2><table><tr><td>${ONE}</table></table>`,
    ],
    [
      'a table inside a cell',
      table([HEADER, ['<table><tr><td>IES<td>Sur</table>', ROW[1], ROW[2]]]),
    ],
    [
      'the header in a table of its own',
      `<table><tr>${THS}</table><div><table><tr>${TDS}</table></div>`,
    ],
    [
      'a filter row and a pager',
      `<table><tr>${THS}<tr><td><input><td><input><td><tr>${TDS}<tr><td>« Anterior<td>1<td>Siguiente »</table>`,
    ],
    [
      'odd spaces and sort keys',
      table([
        HEADER,
        [
          '&nbsp;IES<br>Sur',
          '<span hidden>20200901</span>1/9/2020&nbsp;',
          '30/06/2021<sup>1</sup>',
        ],
      ]),
    ],
    [
      'the school as a section',
      '<table><tr><th>Desde<th>Hasta<tr><td colspan=2>IES Sur<tr><td>1/9/2020<td>30/6/2021</table>',
    ],
    [
      'personal data above it',
      `<h1>Servicios prestados</h1><table><tr><td>Centro actual<td>IES Sur<td>Fecha de alta<td>01/09/2010</table>${ONE}`,
    ],
    [
      'tables of courses and leave',
      `${ONE}<h2>Licencias y permisos</h2>${table([HEADER, ['IES Sur', '1/1/2000', '']])}<h2>Otros</h2>${table(
        [
          ['Actividad', 'Inicio', 'Fin'],
          ['Curso TIC', '1/1/2001', '2/1/2001'],
        ]
      )}`,
    ],
    ['a side box above it', `<div><h3>Avisos</h3></div>${ONE}`],
    [
      "a script's row template",
      `<table><tr>${THS}<tr hidden><td>{c}<td>{d}<td>{h}<tr>${TDS}</table>`,
    ],
    [
      'headings repeated in each cell',
      table([HEADER, ROW.map((cell, at) => `<b>${HEADER[at]}: </b>${cell}`)]),
    ],
    [
      'a planned end and a real one',
      table([
        ['Centro', 'Del', 'Fecha de cese', 'Cese', 'Fin previsto'],
        [...ROW, 'Renuncia', '31/08/2021'],
      ]),
    ],
    [
      'sums and a dated stamp under it',
      table([
        HEADER,
        ROW,
        ['Tiempo acumulado', '', '1 año'],
        ['Exportado el', '05/01/2027'],
      ]),
    ],
    [
      'a table of other dates',
      `${ONE}${table([
        ['Documento', 'Fecha de alta'],
        ['Foto', '1/1/2001'],
      ])}`,
    ],
  ])('%s', async (_, html) => expect(await linesIn(html)).toEqual([read()]));

  function link(label: string) {
    return `<a href="/">${label}</a>`;
  }

  test('a cell that spans rows belongs to each', async () => {
    const html = `<table><tr>${THS}<tr><td rowspan=2>IES Sur<td>1/9/2020<td>30/6/2021<tr><td>1/9/2021<td>-</table>`;
    expect(await linesIn(html)).toEqual([
      read(),
      'service_period IES Sur 2021-09-01 null',
    ]);
  });

  test('a code joins its name, and the specialty is preferred to the post', async () => {
    const html =
      '<table><tr><th colspan=2>Centro<th rowspan=2>Cuerpo<th rowspan=2>Especialidad<th rowspan=2>Localidad del centro<th rowspan=2>Ref.<th colspan=2>Fechas<tr><th>Código<th>Nombre<th>Inicio<th>Fin<tr><td>41011129<td>IES Sur<td>590<td>CMPEFPB<td>Écija<td>A-7<td>1/9/20<td></table>';
    expect(await recordsIn(html)).toMatchObject([
      {
        schoolName: '41011129 - IES Sur',
        specialty: 'CMPEFPB',
        locality: 'Écija',
        sourceId: 'A-7',
      },
    ]);
  });
});

describe('record types', () => {
  test.each([
    [table([HEADER, ROW], 'Puestos desempeñados'), 'post'],
    [
      `<h1>Ceses</h1>${table([HEADER, ROW], 'Tiempo de servicio')}`,
      'service_period',
    ],
    [`<h2>Adjudicaciones</h2><h3>Curso 2020/21</h3>${ONE}`, 'assignment'],
    [
      `<h2>Ceses</h2><p>Ninguno</p><h2>Otros datos</h2>${ONE}`,
      'service_period',
    ],
    [`<p><b>Mis nombramientos</b></p>${ONE}`, 'assignment'],
    [`<table><tr><td>DESTINOS</table>${ONE}`, 'post'],
    [
      `<h1>Hoja de servicios</h1><p>Puesto: Inglés</p><p>Destino actual IES Sur</p><p>Aquí no figuran sus ceses ni sus destinos.</p><ul><li>Ceses</ul>${ONE}`,
      'service_period',
    ],
    [
      `<h1>Servicios prestados</h1><h3>Destino actual: IES Sur</h3>${ONE}`,
      'service_period',
    ],
    [
      `<section><h2>Ceses</h2></section><section>${ONE}</section>`,
      'service_period',
    ],
    [
      `<ul><li><a href="#a">Ceses</a><li><a href="#b">Destinos</a></ul><div id=a></div><div id=b hidden>${ONE}</div>`,
      'post',
    ],
    [
      `<fieldset><legend>Nombramientos y ceses</legend>${ONE}</fieldset>`,
      'assignment',
    ],
    [
      table(
        [
          ['Tipo', ...HEADER],
          ['Nombramiento', ...ROW],
        ],
        'Servicios prestados'
      ),
      'service_period',
    ],
    [
      table([
        ['Tipo', ...HEADER],
        ['Nombramiento', ...ROW],
      ]),
      'assignment',
    ],
  ])('%s holds %s', async (html, type) =>
    expect(await linesIn(html)).toEqual([read(type)])
  );

  test('a heading labels the next table, and later ones only through their school years', async () => {
    const html = `<h2>Destinos</h2>${ONE}<p>Curso 2021/22</p>${ONE}${table([HEADER, ROW], 'Curso 2022/23')}${ONE}`;
    expect(await linesIn(html)).toEqual([
      read('post'),
      read('post'),
      read('post'),
      read(),
    ]);
  });

  test('a section row changes the type', async () => {
    const html = `<table><tr>${THS}<tr><td colspan=3>Destinos<tr>${TDS}<tr><td colspan=3>Servicios prestados<tr>${TDS}</table>`;
    expect(await linesIn(html)).toEqual([read('post'), read()]);
  });

  test.each([
    ['Fecha de cese', 'Ceses'],
    ['Fecha', 'Ceses'],
    ['Fecha de efectos', 'Ceses'],
    ['Fecha de cese', ''],
  ])(
    'a termination headed only "%s" under "%s" is that day',
    async (heading, caption) => {
      const html = table(
        [
          ['Centro', heading, 'Motivo'],
          ['IES Sur', '30/06/2021', 'Fin'],
        ],
        caption
      );
      expect(await linesIn(html)).toEqual([
        'termination IES Sur 2021-06-30 2021-06-30',
      ]);
    }
  );
});

test.each([
  [
    [HEADER, ROW, ['IES Sur', '31/02/2021', '']],
    /^Fila 3: .*«31\/02\/2021» no existe/,
  ],
  [
    [HEADER, ['IES Sur', '02/09/2021', '01/09/2021']],
    /^Fila 2: .*anterior a la de inicio/,
  ],
  [
    [HEADER, ['Los Olivos', '', '01/09/2021']],
    /^Fila 2: falta la fecha de inicio/,
  ],
  [
    [HEADER, ROW, ['Los Olivos', '', ''], ROW],
    /^Fila 3: falta la fecha de inicio/,
  ],
  [[HEADER, ROW, ['I.E.S. Sur', '', '']], /^Fila 3: falta la fecha de inicio/],
  [
    [HEADER, ['Los Olivos', 'pendiente', '']],
    /^Fila 2: .*«pendiente» no se entiende/,
  ],
  [
    [HEADER, ['IES Sur', '01/09/2021', 'junio']],
    /^Fila 2: la fecha de fin «junio»/,
  ],
  [
    [HEADER, ROW, ['Total', '', '30'], ['Los Olivos', 'ayer', 'hoy'], ROW],
    /^Fila 4: .*«ayer»/,
  ],
  [
    [HEADER, ['Interinidades'], ['Los Olivos', 'ayer', '']],
    /^Fila 3: .*«ayer»/,
  ],
  [[['Centro', 'Desde', 'Salida'], ROW], /columna de la fecha de fin/],
  [[['Centro', 'Entrada', 'Hasta'], ROW], /columna de la fecha de inicio/],
])('%j is refused', (rows, message) =>
  expect(recordsIn(table(rows))).rejects.toThrow(message)
);

describe('properties', () => {
  const spelled = (...names: string[]) =>
    fc
      .tuple(fc.constantFrom(...names), fc.boolean())
      .map(([name, shouts]) => (shouts ? name.toUpperCase() : name));
  const headings = fc.tuple(
    spelled('Centro', 'Centro de destino', 'Nombre del centro'),
    spelled('Localidad', 'Municipio', 'Población'),
    spelled('Puesto', 'Especialidad', 'Cuerpo/Especialidad'),
    spelled(
      'Desde',
      'F. inicio',
      'Fecha de alta',
      'Toma de posesión',
      'fecha_inicio',
      'Fecha toma posesion'
    ),
    spelled(
      'Hasta',
      'F. fin',
      'Fecha de baja',
      'Cese',
      'Fecha fin (dd/mm/aaaa)'
    ),
    spelled('Días', 'Observaciones', 'Causa del cese', 'Total días')
  );

  test('any order, spelling and format gives the same records', () =>
    fc.assert(
      fc.asyncProperty(
        headings,
        fc.shuffledSubarray([0, 1, 2, 3, 4, 5], { minLength: 6 }),
        fc.constantFrom('html', ';', ',', '\t'),
        fc.subarray(['title', 'blank', 'total', 'repeat']),
        fc.integer({ min: 1, max: 12 }),
        async (names, order, format, extras, count) => {
          const { records, cells } = sampleCareer(count, count);
          const arrange = (row: string[]) => order.map(at => row[at] ?? '10');
          const extra = (name: string, row: string[]) =>
            extras.includes(name) ? [row] : [];
          const [first, ...rest] = cells.map(arrange);
          const rows = [
            ...extra('title', ['Hoja de servicios']),
            arrange(names),
            first,
            ...extra('blank', ['', '']),
            ...extra('repeat', arrange(names)),
            ...rest,
            ...extra('total', ['Total', '', '', '', '', '120']),
          ];
          const file =
            format === 'html'
              ? table(rows)
              : rows.map(row => row.join(format)).join('\n');
          expect(await recordsIn(file)).toMatchObject(records);
        }
      ),
      { seed: 3, numRuns: 400 }
    ));

  test('random bytes and broken markup give records or a refusal, never a crash', () => {
    const piece = fc.constantFrom(
      '<table>',
      '</table>',
      '<tr>',
      '</tr>',
      '<td>',
      '<td colspan=999 rowspan=0>',
      '<h2>',
      '<caption>',
      'Desde',
      'Hasta',
      'Ceses',
      'Periodo',
      ';',
      '"',
      '\n',
      '\0',
      '1/9/24',
      'IES',
      'Día',
      'Total'
    );
    const soup = fc
      .array(piece, { maxLength: 80, size: 'max' })
      .map(pieces => Buffer.from(pieces.join('')));
    const noise = fc
      .tuple(
        fc.constantFrom(
          '',
          'PK\x03\x04',
          '%PDF-1.7\n',
          '<table>',
          'Desde;Hasta\n'
        ),
        fc.uint8Array({ maxLength: 400, size: 'max' })
      )
      .map(([head, bytes]) => Buffer.concat([Buffer.from(head), bytes]));
    return fc.assert(
      fc.asyncProperty(fc.oneof(soup, noise), async bytes => {
        const result = await recordsIn(bytes).catch(error => error);
        expect(Array.isArray(result) || result instanceof Unreadable).toBe(
          true
        );
      }),
      { seed: 5, numRuns: 1500 }
    );
  });
});
