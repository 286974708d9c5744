import { describe, expect, test } from 'vitest';
import {
  fakePortal,
  HEADER,
  link,
  LOGIN_FORM,
  redirect,
  reply,
  table,
  years,
  type Site,
} from '../testing/fakePortal';
import { tablesPdf } from '../testing/pdf';
import { periods, visit } from '../testing/visit';

const portal = await fakePortal();
const other = await fakePortal();
const visitSite = (site: Site) => (portal.serve(site), visit(portal.origin));
const PDF = await tablesPdf(
  [{ rows: [HEADER, ['IES Sur', '01/09/2020', '30/09/2020']] }],
  { widths: [200, 90, 90] }
);

describe('reaching the records', () => {
  const MENU =
    link('/hoja', 'Hoja de servicios') +
    link('/servicios', 'Tiempo de servicio');
  test.each<[string, Site]>([
    ['on the home page', { '/home': years(2020) }],
    [
      'two menus deep',
      {
        '/home': link('/m', 'Mi expediente'),
        '/m': link('/n', 'Datos profesionales'),
        '/n': link('/servicios', 'Consultar mis servicios'),
      },
    ],
    [
      'through an index named like a record page',
      { '/home': link('/hoja', 'Hoja de servicios'), '/hoja': MENU },
    ],
    [
      'through an index that repeats the menu',
      {
        '/home': MENU,
        '/hoja': MENU + link('/servicios', 'Ver servicios prestados'),
      },
    ],
    [
      'by a picture',
      { '/home': link('/servicios', '<img alt="Hoja de Servicios">') },
    ],
    [
      'by a title',
      { '/home': '<a href="/servicios" title="Servicios prestados">Ver</a>' },
    ],
    [
      'by a link in a dated layout row',
      {
        '/home': `<table><tr><td>${link('/servicios', 'Servicios prestados')}<td>Último acceso: 01/01/2027</table>`,
      },
    ],
    [
      'from a menu frame',
      {
        '/home': '<frameset><frame src="/m"><frame src="/b"></frameset>',
        '/m': link('/servicios', 'SERVICIOS'),
        '/b': 'Hola',
      },
    ],
    [
      'inside an iframe',
      { '/servicios': '<iframe src="/t"></iframe>', '/t': years(2020) },
    ],
    ['as a PDF', { '/servicios': reply(PDF, 200, 'application/octet-stream') }],
    [
      'as both a page and a PDF',
      {
        '/servicios':
          years(2020) + link('/h.pdf', 'Descargar hoja de servicios (PDF)'),
        '/h.pdf': reply(PDF),
      },
    ],
    [
      'past the latest post on the home page',
      {
        '/home': `<table><tr><td>Lo último<td>IES Sur<td>01/09/2020</table>${link('/servicios', 'Hoja de servicios')}`,
      },
    ],
    [
      'past a box to sign in again',
      {
        '/home': LOGIN_FORM + link('/servicios', 'Hoja de servicios'),
        '/servicios': LOGIN_FORM + years(2020),
      },
    ],
    [
      'with a fresh token in every menu',
      {
        '/servicios': (response, hit) =>
          reply(
            years(2020) +
              link(`/servicios?t=${portal.hits.length}`, 'Servicios prestados')
          )(response, hit),
      },
    ],
    [
      'beside services of another kind',
      {
        '/home':
          link('/x', 'Servicios') + link('/servicios', 'Hoja de servicios'),
        '/x': 'Comedor y transporte',
      },
    ],
    ['by two addresses', { '/home': MENU, '/hoja': years(2020) }],
    [
      'past deadlines on the home page',
      {
        '/home':
          table([
            ['Concepto', 'Desde', 'Hasta'],
            ['Concurso', '01/11/2026', '20/11/2026'],
          ]) + link('/servicios', 'Hoja de servicios'),
      },
    ],
  ])('%s', async (_, site) => {
    expect(await visitSite(site)).toEqual(periods(2020));
  });

  test('follows no other link, however tempting', async () => {
    other.serve({});
    const traps = [
      link('/logout', 'Hoja de servicios'),
      link('/x?accion=cerrarSesion', 'Mis destinos'),
      link(`${other.origin}/x`, 'Adjudicaciones'),
      ...[
        'Salir de la hoja de servicios',
        'Solicitar cese',
        'Renunciar al nombramiento',
        'Puestos ofertados',
        'Otros servicios',
        'Servicios de comedor',
        'Mis datos',
        'Nóminas',
        'Cese de sesión',
        'Baja del servicio',
      ].map(label => link('/x', label)),
    ].join('');
    await visitSite({
      '/home': traps + link('/servicios', 'Hoja de servicios'),
      '/servicios':
        traps +
        table([
          [...HEADER, ''],
          [
            'IES Sur',
            '1/9/2020',
            '',
            link('/x', 'Nombramiento') + link('/servicios/1', '1'),
          ],
        ]),
    });
    expect(portal.hits.map(hit => hit.url)).toEqual([
      '/',
      '/login',
      '/home',
      '/servicios',
    ]);
    expect(other.hits).toEqual([]);
  });

  test('a link names the type of an unlabelled table, and of its next pages', async () => {
    expect(
      await visitSite({
        '/home': link('/d', 'Mis destinos'),
        '/d': years(2020) + link('/d2', 'Siguiente'),
        '/d2': years(2021),
      })
    ).toEqual(['post 2020', 'post 2021']);
  });
});

describe('next pages', () => {
  const numbers = [1, 2, 3].map(page => link(`?p=${page}`, `${page}`)).join('');
  test.each<[string, (next: number) => string]>([
    ['Siguiente', next => link(`?p=${next}`, 'Página siguiente &gt;')],
    ['»', next => link(`?p=${next}`, '&raquo;')],
    ['rel=next', next => `<a rel="next" href="?p=${next}"><i></i></a>`],
    ['a picture', next => link(`?p=${next}`, '<img alt="Siguiente">')],
    ['numbers', () => numbers],
    ['numbers and a jump to the last', () => numbers + link('?p=3', '»')],
  ])('by %s, looping back to the first', async (_, pager) => {
    const pages = {
      '/servicios': years(2020) + pager(2),
      '/servicios?p=2': years(2021) + pager(3),
      '/servicios?p=3': years(2022) + pager(1),
    };
    expect(await visitSite(pages)).toEqual(periods(2020, 2021, 2022));
  });

  test('a last page that offers a "next" for ever ends the listing', async () => {
    let page = 1;
    const pages: Site = {
      '/servicios': (response, hit) =>
        reply(years(2020) + link(`?p=${++page}`, 'Siguiente'))(response, hit),
    };
    expect(await visitSite(pages)).toEqual(periods(2020));
  });

  test('identical rows stay two, also across a page break', async () => {
    const pages = {
      '/servicios': years(2019, 2019, 2020) + link('?p=2', 'Siguiente'),
      '/servicios?p=2': years(2020, 2021),
    };
    expect(await visitSite(pages)).toEqual(
      periods(2019, 2019, 2020, 2020, 2021)
    );
  });

  test('a disabled "next" is the end', async () => {
    const pager =
      '<li class="disabled"><a href="javascript:void(0)">Siguiente</a></li><a href="#">»</a>';
    expect(await visitSite({ '/servicios': years(2020) + pager })).toEqual(
      periods(2020)
    );
  });
});

test.each([
  ['a sentence', '<p>No se han encontrado registros.</p>'],
  ['a bare header', table([HEADER])],
  [
    'a row that says so',
    `<table><tr><th>Centro<th>Desde<th>Hasta<tr><td colspan=3>Sin datos</table>`,
  ],
])('an empty career is known by %s', async (_, page) => {
  expect(await visitSite({ '/servicios': page })).toEqual([]);
});

describe('one bad record page fails the whole run', () => {
  const MENU =
    link('/servicios', 'Servicios prestados') + link('/ceses', 'Ceses');
  let year = 1900;
  test.each<[string, Site[string], string]>([
    [
      'only the menu',
      `<h1>Ceses</h1>${MENU}<p>No hay mensajes nuevos</p>`,
      'PORTAL_CHANGED',
    ],
    [
      'records with no table',
      `<div>IES Sur 01/09/2020 30/06/2021</div>${link('/d', 'Destinos')}`,
      'PORTAL_CHANGED',
    ],
    [
      'unknown headings beside a known table',
      years(2019) +
        table([
          ['A', 'B', 'C'],
          ['IES Sur', '01/09/2020', '30/06/2021'],
        ]),
      'PORTAL_CHANGED',
    ],
    [
      'only a search form',
      '<table><tr><td>Desde<td>Hasta<tr><td><input><td><input></table>',
      'PORTAL_CHANGED',
    ],
    [
      'a table that a script fills',
      table([HEADER, ['Cargando…']]),
      'PORTAL_CHANGED',
    ],
    [
      'an unreadable row',
      table([HEADER, ['IES Sur', '31/02/2020', '']]),
      'PORTAL_CHANGED',
    ],
    ['the login form again', LOGIN_FORM, 'PORTAL_CHANGED'],
    ['a redirect to the login', redirect('/'), 'PORTAL_CHANGED'],
    ['a redirect to the home page', redirect('/home'), 'PORTAL_CHANGED'],
    ['a missing page', reply('No hay datos', 404), 'PORTAL_CHANGED'],
    [
      'a "next" that needs a form',
      `${years(2019)}<form method=post><button>Siguiente</button></form>`,
      'PORTAL_CHANGED',
    ],
    ['a broken PDF', reply('%PDF-1.4 nada'), 'PORTAL_CHANGED'],
    [
      'endless pages',
      (response, hit) =>
        reply(years(++year) + link(`?p=${year}`, 'Siguiente'))(response, hit),
      'PORTAL_CHANGED',
    ],
    ['endless nesting', '<div>'.repeat(200_000), 'PORTAL_CHANGED'],
    [
      'an endless page',
      response => {
        const more = () => response.write('x'.repeat(100_000));
        response.on('drain', more);
        more();
      },
      'PORTAL_CHANGED',
    ],
    [
      'an outage that says "no data"',
      'No hay datos. Inténtelo más tarde.',
      'PORTAL_DOWN',
    ],
    ['a 500', reply('', 500), 'PORTAL_DOWN'],
    [
      'a page cut short',
      response =>
        response
          .writeHead(200, { 'content-length': 9999 })
          .write(years(2019), () => response.destroy()),
      'PORTAL_DOWN',
    ],
  ])('%s', async (_, page, code) => {
    expect(
      await visitSite({ '/home': MENU, '/ceses': page, '/d': years(2018) })
    ).toBe(code);
    expect(portal.posts()).toHaveLength(1);
  });
});

test('a page that never ends is given up at the deadline', async () => {
  const deadline = new AbortController();
  portal.serve({
    '/servicios': response => response.write('<table>', () => deadline.abort()),
  });
  expect(await visit(portal.origin, { signal: deadline.signal })).toBe(
    'TIMEOUT'
  );
});
