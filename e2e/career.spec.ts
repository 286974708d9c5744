import {
  addRecords,
  days,
  fillPeriod,
  period,
  rows,
  total,
} from './support/career';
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

test('acceptance check 3: service-day total', async ({ page, teacher }) => {
  await openAs(page, await teacher(), '/career');
  await button(page, 'Añadir a mano').click();
  await fillPeriod(page, '2024-09-01', '2024-09-10');
  await expect(total(page)).toHaveText(days(10));
  await button(page, 'Añadir o sincronizar').click();
  await button(page, 'Añadir a mano').click();
  await fillPeriod(page, '2024-09-05', '2024-09-15');

  await expect(total(page)).toHaveText(days(15));
  await expect(rows(page)).toHaveCount(2);
  await expect(text(page, /no tiene validez oficial/)).toBeVisible();
});

test('a manual record is corrected, edited and deleted', async ({
  page,
  teacher,
}) => {
  await openAs(page, await teacher(), '/career');
  await button(page, 'Añadir a mano').click();
  await fillPeriod(page, '2025-03-29', '2025-03-01');
  await expect(text(page, /no puede ser anterior/)).toBeVisible();
  await field(page, 'Fecha de fin').fill('2025-03-31');
  await button(page, 'Guardar').click();
  await expect(total(page)).toHaveText(days(3));

  await rows(page).click();
  await button(page, 'Editar').click();
  await field(page, 'Fecha de fin').fill('2025-04-07');
  await button(page, 'Guardar').click();
  await expect(text(page, '29 mar 2025 – 7 abr 2025')).toBeVisible();
  await button(page, 'Volver').click();
  await expect(total(page)).toHaveText(days(10));

  await rows(page).click();
  await button(page, 'Eliminar').click();
  await button(page.getByRole('alertdialog'), 'Eliminar').click();
  await expect(text(page, 'Tu historial está vacío')).toBeVisible();
});

test('the timeline filters by type, by every year touched and by text', async ({
  page,
  teacher,
}) => {
  const ana = await teacher();
  await addRecords(
    ana,
    period('2020-09-01', '2023-06-30', { locality: 'Écija' }),
    period('2020-09-01', '2021-06-30', { type: 'assignment' }),
    period('2024-01-08', '2024-02-08', { schoolName: 'I.E.S. Zaidín' })
  );
  await openAs(page, ana, '/career');
  await expect(heading(page, 'Curso 2023/24')).toBeVisible();

  await pill(page, 'Nombramientos').click();
  await expect(rows(page)).toHaveText([/Nombramiento/]);
  await pill(page, 'Todo').click();
  await button(page, 'Año').click();
  await pill(page, '2022/23').click();
  await expect(rows(page)).toHaveText([/30\sjun\s2023/]);
  await expect(text(page, '1 de 3 registros')).toBeVisible();

  await field(page, 'Buscar').fill('ies zaidin');
  await button(page, 'Quitar los filtros').click();
  await expect(text(page, /^3 registros/)).toBeVisible();
  await field(page, 'Buscar').pressSequentially('ies zaidin');
  await expect(rows(page)).toHaveText([/Zaidín/]);
});

test('the history, a record and the explanation read offline', async ({
  page,
  teacher,
}) => {
  const ana = await teacher();
  await addRecords(ana, period('2024-09-01', '2024-09-10', { note: 'Baja' }));
  await openAs(page, ana);
  await expect(total(page)).toHaveText(days(10));
  await page.waitForFunction(() =>
    /Alhambra/.test(JSON.stringify(localStorage))
  );

  await page.route(
    url => !url.pathname.startsWith('/app'),
    route => route.abort()
  );
  await page.goto('/app/career');
  await expect(text(page, /pueden estar desactualizados/)).toBeVisible();
  await button(page, '¿Cómo se calcula?').click();
  await expect(text(page, '1 sep 2024 – 10 sep 2024')).toBeVisible();
  await button(page, 'Volver').click();
  await rows(page).click();
  await expect(text(page, /^Baja$/)).toBeVisible();
  await expect(button(page, /Editar.*Sin conexión/)).toBeDisabled();
});

test('with no record for today, the dashboard falls back on the profile', async ({
  page,
  teacher,
}) => {
  await openAs(page, await teacher({ schoolName: 'CEIP del Perfil' }));
  await expect(button(page, /CEIP del Perfil/)).toBeVisible();
  await openAs(page, await teacher());
  await expect(text(page, 'Sin puesto actual')).toBeVisible();
});

test('a long history draws few rows, and keeps its place behind a record', async ({
  page,
  teacher,
}) => {
  const ana = await teacher();
  const lines = Array.from({ length: 300 }, (_, index) => {
    const day = `1/${(index % 12) + 1}/${2000 + Math.floor(index / 12)}`;
    return `IES ${index};${day};${day}`;
  });
  await ana.post('/service-records/import', {
    text: ['Centro;Desde;Hasta', ...lines].join('\n'),
  });
  await openAs(page, ana, '/career');
  await rows(page).first().hover();
  await page.mouse.wheel(0, 1500);
  const row = rows(page).filter({ hasText: 'IES 284' });
  await row.click();
  await expect(button(page, 'Editar')).toBeVisible();
  expect(await page.getByTestId('career-record').count()).toBeLessThan(40);

  await button(page, 'Volver').click();
  await expect(row).toBeInViewport();
});
