import type { Page } from '@playwright/test';
import { bubble, messageBox, twoTalking, write } from './support/talk';
import { button, expect, openAs, pill, test, text } from './support/test';

/** The dialog's button, which repeats the words of the one that opened it. */
const agree = (page: Page, label: string) =>
  page.getByRole('button', { name: label, exact: true }).last().click();

test('a teacher blocks from a thread and unblocks in Settings', async ({
  page,
  otherPage,
  teacher,
}) => {
  const { ana, blas, path } = await twoTalking(teacher);
  await openAs(otherPage, blas, path);
  await expect(messageBox(otherPage)).toBeVisible();

  await openAs(page, ana, path);
  await button(page, 'Opciones').click();
  await button(page, 'Bloquear a Blas').click();
  await agree(page, 'Bloquear');
  await expect(text(page, 'No podéis escribiros')).toBeVisible();
  await expect(messageBox(page)).toHaveCount(0);

  await write(otherPage, '¿Hola?');
  await expect(text(otherPage, 'Ya no puedes escribir')).toBeVisible();

  await page.goto('/app/settings');
  await button(page, 'Personas bloqueadas').click();
  await button(page, 'Desbloquear').click();
  await expect(text(page, 'No has bloqueado a nadie')).toBeVisible();

  await button(otherPage, 'Reintentar').click();
  await expect(messageBox(otherPage)).toBeVisible();
  await page.goto(`/app${path}`);
  await expect(bubble(page, '¿Hola?')).toBeVisible();
});

test('a reported message reaches an editor, who suspends and reinstates', async ({
  page,
  otherPage,
  teacher,
  sample,
}) => {
  const { ana, blas, path, say } = await twoTalking(teacher);
  await say(blas, 'Algo privado');
  await say(blas, 'Te la vendo por 500 euros');
  await openAs(page, ana, path);
  await bubble(page, 'Te la vendo por 500 euros').click();
  await button(page, 'Denunciar el mensaje').click();
  await button(page, 'Enviar denuncia').click();
  await expect(text(page, 'Este campo es obligatorio')).toBeVisible();
  await pill(page, 'Pide dinero').click();
  await button(page, 'Enviar denuncia').click();
  await expect(text(page, 'Denuncia enviada')).toBeVisible();

  await openAs(otherPage, await sample('editora'), '/editor/reports');
  await expect(text(otherPage, 'Te la vendo por 500 euros')).toBeVisible();
  await expect(text(otherPage, 'Algo privado')).toHaveCount(0);
  await button(otherPage, 'Suspender la cuenta').first().click();
  await expect(text(otherPage, '¿Suspender la cuenta de Blas?')).toBeVisible();
  await agree(otherPage, 'Suspender la cuenta');
  await expect(text(otherPage, 'Cuenta suspendida.')).toBeVisible();
  await expect(blas.get('/profile')).rejects.toThrow('401');

  await pill(otherPage, 'Suspensiones').click();
  await button(otherPage, 'Levantar la suspensión').click();
  await expect(text(otherPage, 'No hay cuentas suspendidas')).toBeVisible();
});

test('an editor removes a reported offer', async ({
  page,
  teacher,
  sample,
}) => {
  const { ana, blas } = await twoTalking(teacher);
  const target = { targetType: 'offer', targetId: blas.offerId };
  await ana.post('/reports', { ...target, reason: 'Datos falsos' });
  await openAs(page, await sample('editora'), '/editor/reports');
  await expect(text(page, 'I.E.S. de Blas')).toBeVisible();
  await button(page, 'Retirar la oferta').first().click();
  await expect(text(page, '¿Retirar la oferta de Blas?')).toBeVisible();
  await agree(page, 'Retirar la oferta');
  await expect(text(page, 'Oferta retirada.')).toBeVisible();
  const { items } = await ana.get('/swap-offers?matchesOnly=true');
  expect(items.map(({ id }) => id)).not.toContain(blas.offerId);
});
