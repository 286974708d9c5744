import { expect, it } from 'vitest';
import { importingServer } from '../testing/importing';
import { atom, bojaEntry } from '../testing/sourceServer';
import { suggestCategory } from './boja';

const { sites, run, drafts, lastCheck } = await importingServer();

it("makes calls and news of the education department's entries only", async () => {
  sites.pages['/boja.xml'] = atom(
    bojaEntry(1, 'Bolsa de trabajo de Música en Córdoba'),
    bojaEntry(2, 'Oposiciones, con sedes en Jaén y Huelva'),
    bojaEntry(3, 'Orden que regula los comedores', 'Desarrollo Educativo'),
    bojaEntry(4, 'Oposiciones de educadores', 'Consejería de Salud')
  );
  await run();
  expect(await drafts('calls')).toMatchObject([
    {
      category: 'job_pool',
      province: '14',
      summary: 'Organismo: Consejería de Educación y Ciencia',
      publishedOn: '2027-01-12',
      sourceRef: 'https://boja.example.test/1',
    },
    { category: 'exam', province: null },
  ]);
  expect(await drafts('news')).toMatchObject([
    {
      title: 'Orden que regula los comedores',
      publishedAt: '2027-01-12T00:00:00.000Z',
    },
  ]);
});

it("dates a call by Madrid's day", async () => {
  sites.pages['/boja.xml'] = atom(
    bojaEntry(1, 'Oposiciones', undefined, '2027-01-13T23:30:00Z')
  );
  await run();
  expect(await drafts('calls')).toMatchObject([
    { publishedOn: '2027-01-14', isTueThu: true },
  ]);
});

it('reports a change if entries stop naming their department', async () => {
  sites.pages['/boja.xml'] = atom(
    bojaEntry(1, 'Oposiciones').replace('Organismo', 'Emisor')
  );
  await run();
  expect(await lastCheck('boja')).toMatchObject({ outcome: 'changed' });
});

it.each([
  ['Se convoca procedimiento selectivo de ingreso', 'exam'],
  ['Lista de admitidos al concurso-oposición', 'exam'],
  ['Acceso extraordinario a las bolsas de trabajo docentes', 'job_pool'],
  ['Relación definitiva del personal interino', 'sub_list'],
  ['Se resuelve el concurso de traslados', 'assignment'],
  ['Adjudicación de destinos provisionales', 'assignment'],
  ['Se convoca un puesto de libre designación', 'assignment'],
  ['Disposición por la que se convocan los premios de lectura', undefined],
])('suggests a category for "%s"', (title, category) => {
  expect(suggestCategory(title)).toBe(category);
});
