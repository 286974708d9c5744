import { addRecords, days, period, rows, total } from './support/career';
import {
  button,
  expect,
  field,
  openAs,
  openTab,
  test,
  text,
} from './support/test';

test.beforeEach(async ({ page, server }) => {
  const now = '2027-01-12T10:00:00Z';
  await server.setClock(now);
  await page.clock.setSystemTime(now);
});

test('days still to come stand beside the days to date, and are explained', async ({
  page,
  teacher,
}) => {
  const ana = await teacher();
  await addRecords(
    ana,
    period('2024-09-01', '2024-09-10'),
    period('2024-09-05', '2024-09-15'),
    period('2027-01-01', '2027-01-31')
  );
  await openAs(page, ana);
  await expect(button(page, /^46.*27 hasta hoy/)).toBeVisible();
  await expect(text(page, 'Quedan 19 días')).toBeVisible();
  await openTab(page, 'Carrera');
  await expect(total(page)).toContainText('46días de servicio27hasta hoy');

  await button(page, '¿Cómo se calcula?').click();
  for (const line of [
    /^Suma de tus periodos52$/,
    /^Días solapados.*− 6$/,
    /^Aún no han llegado.*19$/,
    /^Son manuales.*46$/,
    /^1\ssep\s2024 – 15\ssep\s2024$/,
    /^837 días sin servicio$/,
  ])
    await expect(text(page, line)).toBeVisible();
});

test('the estimate, the trienio and the chart, which also reads as a list', async ({
  page,
  teacher,
}) => {
  const ana = await teacher();
  await addRecords(ana, period('2025-09-01', null));
  await openAs(page, ana, '/career');
  await expect(total(page)).toContainText('1 año, 4 meses y 12 días');
  await button(page, 'Cursos y trienios').click();
  await expect(text(page, /trienio hacia el 31 ago 2028/)).toBeVisible();
  await expect(
    page.getByRole('img', { name: '2026/27: 134 días, 2025/26: 365 días' })
  ).toBeVisible();
  await button(page, 'Ver como lista').click();
  await expect(text(page, /^Curso 2026\/27134 días$/)).toBeVisible();
});

test('appointments that do not count are pointed out, and one tap adds them', async ({
  page,
  teacher,
}) => {
  const ana = await teacher();
  await addRecords(
    ana,
    period('2024-09-01', '2024-09-10'),
    period('2024-10-01', '2024-10-20', { type: 'assignment' }),
    period('2024-11-01', '2024-11-30', { type: 'assignment' })
  );
  await openAs(page, ana);
  await expect(button(page, /Total por revisar/)).toBeVisible();
  await openTab(page, 'Carrera');
  await expect(text(page, '2 nombramientos no cuentan')).toBeVisible();
  await expect(text(page, /tendrías 50 días más/)).toBeVisible();
  await button(page, 'Añadir como periodos').click();

  await expect(total(page)).toHaveText(days(60));
  await expect(text(page, /no cuentan/)).toHaveCount(0);
  await expect(text(page, '2 periodos añadidos')).toBeVisible();
});

test('an appointment with no end counts once the teacher gives one', async ({
  page,
  teacher,
}) => {
  const ana = await teacher();
  await addRecords(
    ana,
    period('2023-10-01', null, { type: 'assignment', schoolName: 'IES Uno' }),
    period('2024-10-01', '2024-10-20', { type: 'assignment' }),
    period('2024-10-01', '2024-10-20')
  );
  await openAs(page, ana, '/career');
  await button(page, '1 nombramiento sin fin no cuenta').click();
  await button(page, 'IES Uno').click();
  await button(page, 'Indicar hasta cuándo').click();
  await button(page, 'Guardar').click();
  await expect(text(page, 'Indica el último día')).toBeVisible();
  await field(page, 'Fecha de fin').fill('2023-10-05');
  await button(page, 'Guardar').click();
  await expect(text(page, 'Registro guardado')).toBeVisible();
  await button(page, 'Volver').click();

  await expect(text(page, 'No hay nada que revisar')).toBeVisible();
  await expect(total(page)).toHaveText(days(25));
});

test('an open period that has ended is closed or left out, and either is undone', async ({
  page,
  teacher,
}) => {
  const ana = await teacher();
  await addRecords(
    ana,
    period('2026-09-01', null),
    period('2026-09-30', null, { type: 'termination' })
  );
  await openAs(page, ana, '/career');
  await expect(total(page)).toHaveText(days(134));
  await button(page, 'Cerrar el 30 sep 2026').click();
  await expect(total(page)).toHaveText(days(30));

  await rows(page).filter({ hasText: 'Cerrado por ti' }).click();
  await button(page, 'Reabrirlo').click();
  await button(page, 'No contarlo').click();
  await expect(button(page, 'Volver a contarlo')).toBeVisible();
  await button(page, /^Volver$/).click();
  await expect(total(page)).toHaveText(days(0));
});

test('a synced open period takes the end that the teacher gives it', async ({
  page,
  teacher,
}) => {
  const ana = await teacher();
  await ana.post('/sync', { username: 'definitivo', password: 'practica' });
  await openAs(page, ana, '/career');
  await rows(page)
    .filter({ hasText: /^Periodo.*Desde el/ })
    .click();
  await button(page, 'Poner fecha de fin').click();
  await field(page, 'Fecha de fin').fill('2026-06-30');
  await button(page, 'Cerrar el periodo').click();
  await expect(text(page, '1 sep 2021 – 30 jun 2026')).toBeVisible();
});
