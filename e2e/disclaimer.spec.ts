import { newEmail, PASSWORD } from './support/teachers';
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

const DISCLAIMER =
  /No está afiliada a la Junta de Andalucía.*no tiene validez oficial/;

test('Welcome shows the whole disclaimer before any field, with no API', async ({
  page,
}) => {
  await page.route(
    url => !url.pathname.startsWith('/app'),
    route => route.abort()
  );
  await page.goto('/app');
  await expect(text(page, DISCLAIMER)).toBeInViewport({ ratio: 1 });
  const spoken = await page.locator('body').ariaSnapshot();
  expect(spoken.search(DISCLAIMER)).toBeGreaterThan(0);
  expect(spoken.search(DISCLAIMER)).toBeLessThan(spoken.indexOf('textbox'));

  await button(page, 'Leer el aviso').click();
  await expect(
    heading(page, 'Tu usuario y contraseña del portal')
  ).toBeAttached();
  await expect(
    page.getByRole('link', { name: 'Portal Docente' })
  ).toBeAttached();
});

test('an account cannot be created without the tick', async ({ page }) => {
  await page.goto('/');
  await pill(page, 'Registrarme').click();
  await field(page, 'Correo electrónico').fill(newEmail());
  await field(page, 'Contraseña nueva').fill(PASSWORD);
  await expect(page.getByRole('checkbox')).not.toBeChecked();
  await button(page, 'Crear cuenta').click();
  await expect(page.getByRole('alert')).toContainText('Marca la casilla');

  await button(page, 'Leer el aviso').click();
  await button(page, 'Volver').click();
  await expect(field(page, 'Contraseña nueva')).toHaveValue(PASSWORD);
});

test('the full page says when it was accepted', async ({ page, teacher }) => {
  await openAs(page, await teacher(), '/settings');
  await button(page, 'Aviso de independencia').click();
  await expect(
    text(page, /Aceptaste la versión \S+ el \d+ \w+ \d{4}, \d\d:\d\d/)
  ).toBeVisible();
});

test('a new version is put once, and the ways out stay open', async ({
  page,
  server,
  teacher,
}) => {
  const ana = await teacher();
  await server.sql(
    `update accounts set disclaimer_version = 'old' where email = '${ana.email}'`
  );
  await openAs(page, ana, '/settings');
  await expect(heading(page, 'El aviso ha cambiado')).toBeVisible();
  await expect(button(page, 'Eliminar mi cuenta')).toBeEnabled();
  await expect(button(page, 'Cerrar sesión')).toBeEnabled();
  const download = page.waitForEvent('download');
  await button(page, 'Descargar mis datos').click();
  await download;

  await page.getByRole('checkbox').click();
  await button(page, 'Aceptar y continuar').click();
  await expect(heading(page, '¡Hola, Ana!')).toBeVisible();
  await page.reload();
  await expect(heading(page, '¡Hola, Ana!')).toBeVisible();
});

test('the full page, opened from a link with no account, leads back to Welcome', async ({
  page,
}) => {
  await page.goto('/app/legal');
  await button(page, 'Volver').click();
  await expect(button(page, /^Entrar$/)).toBeVisible();
});
