import { readFile } from 'node:fs/promises';
import { newEmail, PASSWORD } from './support/teachers';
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

async function logIn(page, email, password = PASSWORD) {
  await field(page, 'Correo electrónico').fill(email);
  await field(page, 'Contraseña').fill(password);
  await button(page, 'Entrar').click();
}

test('acceptance check 1: fresh install', async ({ page }) => {
  await page.goto('/');
  await pill(page, 'Registrarme').click();
  await field(page, 'Correo electrónico').fill(newEmail());
  await field(page, 'Contraseña nueva').fill(PASSWORD);
  await page.getByRole('checkbox').click();
  await button(page, 'Crear cuenta').click();

  await field(page, 'Nombre').fill('Marta Prueba');
  await pill(page, 'Esperando puesto').click();
  await field(page, 'Provincia').selectOption({ label: 'Almería' });
  await field(page, 'Cuerpo').selectOption('597');
  await field(page, 'Especialidad').selectOption('038');
  await field(page, 'Municipio del centro (opcional)').fill('ejido');
  await button(page, 'El Ejido').click();
  await button(page, 'Empezar').click();

  await expect(heading(page, '¡Hola, Marta!')).toBeVisible();
  await expect(page.getByRole('heading').nth(2)).toHaveText('Convocatorias');
  await openTab(page, 'Carrera');
  await expect(text(page, /Añad\w+ o sincroniz/)).toBeVisible();
});

test('a sample teacher signs in with one tap, marked as practice', async ({
  page,
}) => {
  await page.goto('/');
  await button(page, 'Lucía Ejemplo').click();
  await expect(heading(page, '¡Hola, Lucía!')).toBeVisible();
  await expect(text(page, 'Modo de prueba')).toBeVisible();
});

test('a wrong password keeps what was typed', async ({ page, teacher }) => {
  const ana = await teacher();
  await page.goto('/');
  await expect(button(page, 'Google')).toBeHidden();
  await logIn(page, ana.email, 'otra contraseña');
  await expect(page.getByRole('alert')).toContainText(/contraseña/i);
  await expect(field(page, 'Correo electrónico')).toHaveValue(ana.email);
  await logIn(page, ` ${ana.email.toUpperCase()} `);
  await expect(heading(page, '¡Hola, Ana!')).toBeVisible();
});

test('a 503 on the first request leaves the teacher signed in', async ({
  page,
  teacher,
}) => {
  await page.route('**/account', route => route.fulfill({ status: 503 }), {
    times: 2,
  });
  await openAs(page, await teacher());
  await expect(heading(page, '¡Hola, Ana!')).toBeVisible();
});

test('a revoked session leads to Welcome', async ({ page, teacher }) => {
  const ana = await teacher();
  await openAs(page, ana, '/settings');
  await expect(text(page, ana.email)).toBeVisible();
  await page.route('**/profile', async route => {
    await ana.post('/auth/logout');
    await route.continue();
  });
  await page.getByRole('switch', { name: 'Viajes' }).click();
  await expect(button(page, 'Entrar')).toBeVisible();
});

test('after a sign-out with a request in flight, the next teacher sees nothing of the first', async ({
  page,
  teacher,
}) => {
  const ana = await teacher({ displayName: 'Anacleta Prueba' });
  const blas = await teacher({ displayName: 'Blas Prueba' });
  await openAs(page, ana, '/settings');
  const heldBack = new Promise(resolve =>
    page.route('**/profile', async route => {
      const response = await route.fetch();
      resolve(() => route.fulfill({ response }));
    })
  );
  await page.getByRole('switch', { name: 'Viajes' }).click();
  const deliver = await heldBack;
  await button(page, 'Cerrar sesión').click();
  await logIn(page, blas.email);
  await expect(heading(page, '¡Hola, Blas!')).toBeVisible();
  await deliver();

  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(stored).toContain('Blas Prueba');
  expect(await stored()).not.toMatch(
    new RegExp(`Anacleta|${ana.uid}|${ana.token}`)
  );
  await expect(text(page, 'Anacleta')).toBeHidden();
  await expect(ana.get('/profile')).rejects.toThrow('401');
});

test('leaving the profile with changes asks first, and saving shows at once', async ({
  page,
  teacher,
}) => {
  await openAs(page, await teacher());
  await openTab(page, 'Más');
  await button(page, 'Ana Prueba').click();
  await field(page, 'Nombre').fill('Anabel Prueba');
  await field(page, 'Municipio del centro (opcional)').fill('Motr');
  await button(page, 'Volver').click();
  await button(page, 'Seguir editando').click();
  await button(page, 'Guardar').click();
  await expect(text(page, 'Elige un municipio de la lista')).toBeVisible();
  await button(page, 'Motril').click();
  await button(page, 'Guardar').click();
  await expect(button(page, 'Anabel Prueba')).toBeVisible();
});

test('the password changes, and a wrong current one is named', async ({
  page,
  teacher,
}) => {
  const ana = await teacher();
  await openAs(page, ana, '/settings');
  await button(page, 'Cambiar contraseña').click();
  await field(page, 'Contraseña actual').fill('no es esta');
  await field(page, 'Contraseña nueva').fill('una nueva y larga');
  await button(page, 'Guardar').click();
  await expect(text(page, 'Revisa los campos marcados')).toBeVisible();
  await field(page, 'Contraseña actual').fill(PASSWORD);
  await button(page, 'Guardar').click();
  await button(page, 'Cerrar sesión').click();
  await logIn(page, ana.email, 'una nueva y larga');
  await expect(heading(page, '¡Hola, Ana!')).toBeVisible();
});

test('the data downloads with the notice, and deleting asks first', async ({
  page,
  teacher,
}) => {
  const ana = await teacher();
  await openAs(page, ana, '/settings');
  const download = page.waitForEvent('download');
  await button(page, 'Descargar mis datos').click();
  const saved = await readFile(await (await download).path(), 'utf8');
  expect(saved).toContain(ana.email);
  expect(saved).toContain('no tiene validez oficial');

  await button(page, 'Eliminar mi cuenta').click();
  await button(page, 'Eliminar para siempre').click();
  await logIn(page, ana.email);
  await expect(page.getByRole('alert').first()).toContainText(/contraseña/i);
});
