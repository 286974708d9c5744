import { days, rows, syncAs, total } from './support/career';
import {
  button,
  expect,
  field,
  heading,
  openAs,
  openTab,
  pill,
  test,
  text,
} from './support/test';

const runsOf = async teacher => (await teacher.get('/sync-runs')).items;

test('a newcomer syncs and sees a timeline and a total', async ({
  page,
  teacher,
}) => {
  const ana = await teacher();
  await openAs(page, ana);
  await openTab(page, 'Carrera');
  await button(page, 'Sincronizar con el portal').click();
  await expect(text(page, 'No uses tu contraseña real')).toBeVisible();
  await expect(text(page, /no tiene validez oficial/)).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(0);
  await syncAs(page, 'definitivo');

  await expect(text(page, 'Sincronización completada')).toBeVisible();
  await expect(heading(page, 'Añadidos')).toBeVisible();
  await button(page, 'Ver mi historial').click();
  const { totalDays } = await ana.get('/service-records/summary');
  expect(totalDays).toBeGreaterThan(12 * 365);
  await expect(total(page)).toHaveText(days(totalDays));
  await expect(rows(page).first()).toContainText('Ejemplo de la Vega');
  await expect(text(page, 'Sincronizado hoy')).toBeVisible();

  await openTab(page, 'Inicio');
  await expect(button(page, /Ejemplo de la Vega/)).toBeVisible();
  await expect(total(page)).toHaveText(days(totalDays));
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
    /portalCredentials/
  );
});

test('acceptance check 2: wrong portal credentials', async ({
  page,
  teacher,
}) => {
  const ana = await teacher();
  await openAs(page, ana, '/career/sync');
  await field(page, 'Usuario del portal').fill('sustituta');
  await field(page, 'Contraseña del portal').fill('no es esta');
  await button(page, 'Sincronizar ahora').dblclick();

  await expect(page.getByRole('alert')).toContainText(
    'Usuario o contraseña incorrectos'
  );
  expect(await runsOf(ana)).toMatchObject([
    { status: 'failed', errorCode: 'BAD_CREDENTIALS' },
  ]);
  expect((await ana.get('/service-records')).items).toEqual([]);
  await expect(field(page, 'Usuario del portal')).toHaveValue('sustituta');
});

test('a rejected password is sent again only after a warning', async ({
  page,
  teacher,
}) => {
  const ana = await teacher();
  await openAs(page, ana, '/career/sync');
  await syncAs(page, 'olvidadizo');
  await button(page, 'Reintentar').click();
  await button(page, 'Revisarlos').click();
  expect(await runsOf(ana)).toHaveLength(1);

  await syncAs(page, 'vacia');
  await expect(text(page, /no muestra ningún servicio/)).toBeVisible();
});

test('each failure has its own message and next step', async ({
  page,
  teacher,
}) => {
  await openAs(page, await teacher(), '/career/sync');
  const alert = page.getByRole('alert');
  for (const [account, message, importButtons] of [
    ['bloqueada', 'está bloqueada', 1],
    ['caido', 'El portal no responde', 0],
    ['dospasos', 'pide un segundo paso', 1],
    ['cambiado', 'No entendemos las páginas', 1],
  ] as const) {
    await syncAs(page, account);
    await expect(alert).toContainText(message);
    await expect(alert.getByRole('button')).toHaveCount(importButtons);
  }
  await alert.getByRole('button', { name: 'Importar un archivo' }).click();
  await expect(button(page, 'Elegir un archivo')).toBeVisible();
});

test('a running sync shows its stage after leaving and after a restart, until it times out', async ({
  page,
  teacher,
  server,
}) => {
  const ana = await teacher();
  const stage = page.getByRole('status', {
    name: 'Iniciando sesión: en curso',
  });
  await openAs(page, ana, '/career');
  await button(page, 'Sincronizar con el portal').click();
  await syncAs(page, 'lento');
  await expect(stage).toBeVisible();

  await button(page, 'Volver').click();
  await button(page, /Sincronizando/).click();
  await expect(stage).toBeVisible();
  await page.reload();
  await expect(stage).toBeVisible();
  await expect(button(page, 'Sincronizar ahora')).toHaveCount(0);

  await server.sql(
    `update sync_runs set status = 'failed', error_code = 'TIMEOUT' where uid = '${ana.uid}'`
  );
  await expect(page.getByRole('alert')).toContainText('ha tardado demasiado');
  await expect(button(page, 'Reintentar')).toBeEnabled();
  expect(await runsOf(ana)).toHaveLength(1);
});

test('a lost reply still ends in the true outcome', async ({
  page,
  teacher,
}) => {
  const ana = await teacher();
  await openAs(page, ana, '/career/sync');
  await page.route('**/sync-runs/*', route => route.abort());
  const delivered = new Promise(resolve => {
    void page.route(/:\d+\/sync$/, async route => {
      await route.fetch();
      resolve(await route.abort());
    });
  });
  await syncAs(page, 'definitivo');
  await delivered;
  await expect(text(page, 'Se ha perdido la conexión')).toBeVisible();

  await page.unroute('**/sync-runs/*');
  await expect(text(page, 'Sincronización completada')).toBeVisible();
  expect(await runsOf(ana)).toMatchObject([{ status: 'ok' }]);
});

test('a later sync lists what changed, keeps the note and stays among past runs', async ({
  page,
  teacher,
}) => {
  const ana = await teacher();
  await ana.post('/sync', { username: 'cambiante', password: 'practica' });
  await openAs(page, ana, '/career');
  await rows(page).filter({ hasText: 'Doñana' }).click();
  await expect(button(page, /Editar|Eliminar/)).toHaveCount(0);
  await button(page, 'Añadir una nota').click();
  await field(page, 'Nota').fill('Tutoría de 2.º B');
  await button(page, 'Guardar').click();
  await expect(button(page, 'Editar la nota')).toBeVisible();
  await button(page, 'Volver').click();

  await button(page, /^Sincronizar$/).click();
  await syncAs(page, 'cambiante');
  for (const kind of ['Actualizados', 'Ya no están en el portal', 'Añadidos'])
    await expect(heading(page, kind)).toBeVisible();
  await button(page, 'Doñana').click();
  await expect(text(page, 'Tutoría de 2.º B')).toBeVisible();
  await button(page, 'Volver').click();
  await button(page, 'Ver mi historial').click();

  await button(page, /^Sincronizar$/).click();
  await expect(pill(page, 'cambiante')).toBeVisible();
  await button(page, '1 añadido, 1 actualizado, 1 desaparecido').click();
  await expect(page.getByRole('dialog')).toContainText('Doñana');
});
