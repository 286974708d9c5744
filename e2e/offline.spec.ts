import {
  banner,
  cutApi,
  expectCutOff,
  isApi,
  untilScreensFetched,
  untilStored,
} from './support/offline';
import {
  button,
  expect,
  heading,
  openAs,
  openTab,
  test,
  text,
} from './support/test';

const RECORD = {
  type: 'service_period',
  schoolName: 'IES Sin Red',
  specialty: 'Matemáticas',
  startDate: '2024-09-01',
  endDate: '2024-09-10',
};

test('calendar and history open after a cold start a week later', async ({
  page,
  teacher,
}) => {
  const ana = await teacher();
  const record = await ana.post('/service-records', RECORD);
  await page.clock.install({ time: '2026-12-10T09:00:00Z' });
  await openAs(page, ana);
  await untilStored(page, RECORD.schoolName, '2026-12-25', '2027-03-01');
  await cutApi(page);
  await page.clock.setSystemTime('2026-12-17T09:00:00Z');

  await page.goto('/app/calendar');
  await expect(banner(page)).toBeVisible();
  await expect(text(page, 'Natividad del Señor')).toBeVisible();
  await button(page, 'Mes siguiente').click();
  await expect(text(page, 'Epifanía del Señor')).toBeVisible();

  await page.goto(`/app/career/${record.id}`);
  await expect(banner(page)).toBeVisible();
  await expect(text(page, RECORD.schoolName)).toBeVisible();
});

test('a screen that was never opened opens in airplane mode', async ({
  page,
  context,
  teacher,
}) => {
  const fetched = untilScreensFetched(page);
  await openAs(page, await teacher());
  await fetched;
  await context.setOffline(true);
  await openTab(page, 'Más');
  await button(page, /^Calendario/).click();
  await expect(
    heading(page, /^(Festivos de|Puentes de)/).first()
  ).toBeVisible();
  await expect(banner(page)).toBeVisible();

  await context.setOffline(false);
  await expect(banner(page)).toBeHidden();
});

test('a slow API disables writes, which come back by themselves', async ({
  page,
  teacher,
}) => {
  await openAs(page, await teacher());
  await untilStored(page, 'Ana Prueba');
  await page.route(isApi, () => undefined);
  await page.goto('/app/settings/profile');
  await expect(banner(page)).toBeVisible();
  await expectCutOff(page, 'Guardar');

  await page.unroute(isApi);
  await expect(button(page, /^Guardar$/)).toBeEnabled();
  await expect(banner(page)).toBeHidden();
});

test('writes are disabled with "Sin conexión"', async ({ page, sample }) => {
  const editor = await sample('editora');
  const { id } = await editor.post('/service-records', RECORD);
  await openAs(page, editor);
  await untilStored(page, RECORD.schoolName);
  await cutApi(page);
  for (const [path, label] of [
    ['/career/new', 'Guardar'],
    [`/career/${id}`, 'Eliminar'],
    [`/career/${id}/edit`, 'Guardar'],
    ['/settings/password', ''],
    ['/editor/holidays', 'Añadir un festivo'],
    ['/editor/holidays/new', 'Guardar'],
    ['/rides/edit', 'Publicar'],
    ['/settings', 'Eliminar'],
  ])
    await test.step(path, async () => {
      await page.goto(`/app${path}`);
      await expectCutOff(page, label);
    });
  await expect(
    page.getByRole('switch', { name: 'Convocatorias' })
  ).toBeDisabled();
});
