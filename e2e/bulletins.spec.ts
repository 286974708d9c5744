import { call, newsItem } from '../apps/server/src/bulletins/testing/bulletins';
import {
  button,
  expect,
  field,
  heading,
  openAs,
  pill,
  test,
  text,
} from './support/test';

const SOURCE = 'https://boja.example.test/1';

test('a teacher filters, searches and reads calls', async ({
  page,
  teacher,
  sample,
}) => {
  const editor = await sample('editora');
  const post = overrides =>
    editor.post('/calls', call({ province: '21', ...overrides }));
  await post({
    title: 'Oposición de Música',
    category: 'exam',
    sourceRef: SOURCE,
    publishedOn: '2026-01-08',
    closesAt: '2026-01-09T13:00:00Z',
  });
  await post({ title: 'Puestos de Cuenca', province: '16' });
  await openAs(page, await teacher({ province: '21' }), '/calls');

  const music = button(page, /Oposición de Música/);
  await expect(music).toContainText(/Sin leer.*Martes\/jueves.*Cerrada/);
  await expect(button(page, /Puestos de Cuenca/)).toBeHidden();
  await pill(page, 'Bolsas').click();
  await expect(music).toBeHidden();
  await pill(page, 'Todas').click();
  await field(page, 'Buscar convocatorias').fill('MUSICA oposicion');
  await expect(button(page, /Ejemplo/)).toHaveCount(0);

  await music.click();
  await expect(text(page, '9 ene 2026, 14:00')).toBeVisible();
  await expect(
    page.getByRole('link', { name: /Fuente oficial/ })
  ).toBeVisible();
  await expect(
    page.getByRole('link', { name: /Más información/ })
  ).toBeVisible();
  await expect(button(page, 'Corregir')).toBeHidden();
  await button(page, 'Volver').click();
  await expect(music).not.toContainText('Sin leer');
  await page.reload();
  await expect(button(page, /Ejemplo/).first()).toContainText('Sin leer');
  await expect(music).not.toContainText('Sin leer');

  await field(page, 'Provincia').selectOption('16');
  await expect(button(page, /Puestos de Cuenca/)).toBeVisible();
});

test("the dashboard's calls follow the teacher's status", async ({
  page,
  teacher,
  sample,
}) => {
  const editor = await sample('editora');
  const latest = { province: '23', publishedOn: '2090-01-05' };
  await editor.post('/calls', call({ ...latest, title: 'Lista de Jaén' }));
  await editor.post(
    '/calls',
    call({ ...latest, title: 'Examen de Jaén', category: 'exam' })
  );
  const first = button(page, /de Jaén/).first();

  await openAs(page, await teacher({ province: '23', status: 'awaiting' }));
  await expect(first).toContainText('Lista de Jaén');
  await expect(text(page, /Fecha estimada/)).toBeVisible();

  await openAs(page, await teacher({ province: '23' }));
  await expect(first).toContainText('Examen de Jaén');
  await button(page, 'Marcar todas como leídas').click();
  await expect(text(page, 'No tienes convocatorias sin leer.')).toBeVisible();
});

test('what the dashboard loaded opens after a cold start with no server', async ({
  page,
  teacher,
  sample,
}) => {
  const editor = await sample('editora');
  await editor.post('/news', newsItem({ title: 'Aviso guardado' }));
  await openAs(page, await teacher());
  await page.waitForFunction(() =>
    ['Aviso guardado', 'bolsa extraordinaria'].every(title =>
      Object.values(localStorage).join().includes(title)
    )
  );
  await page.route(
    url => !url.pathname.startsWith('/app'),
    route => route.abort()
  );

  await page.goto('/app/calls');
  await expect(text(page, /pueden estar desactualizados/)).toBeVisible();
  await pill(page, 'Bolsas').click();
  await expect(button(page, /Ejemplo/)).toHaveCount(1);
  await button(page, /bolsa extraordinaria/).click();
  await expect(text(page, /cuyo plazo ya ha acabado/)).toBeVisible();

  await page.goto('/app/news');
  await button(page, /Aviso guardado/).click();
  await expect(text(page, 'Texto completo')).toBeVisible();
});

test('a withdrawn call says so, and editor mode is closed to teachers', async ({
  page,
  teacher,
  sample,
}) => {
  const editor = await sample('editora');
  const { id } = await editor.post('/calls', call({ status: 'draft' }));
  await openAs(page, await teacher(), `/calls/${id}`);
  await expect(text(page, 'Ya no está disponible')).toBeVisible();
  await button(page, 'Ver las convocatorias').click();
  await expect(field(page, 'Buscar convocatorias')).toBeVisible();
  await page.goto('/app/editor/calls/new');
  await expect(heading(page, /Hola/)).toBeVisible();
});
