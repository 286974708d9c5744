import {
  bubble,
  messageBox,
  sendButton,
  twoTalking,
  write,
} from './support/talk';
import {
  button,
  expect,
  heading,
  openAs,
  openTab,
  test,
  text,
} from './support/test';

test('two teachers talk both ways', async ({ page, otherPage, teacher }) => {
  const { ana, blas, path } = await twoTalking(teacher);
  await page.clock.install();
  await openAs(page, ana, path);
  await expect(button(page, /I\.E\.S\. de Blas/)).toBeVisible();
  await button(page, /me interesa tu permuta/).click();
  await sendButton(page).click();
  await write(page, '<b>Soy Ana</b>');
  await expect(page.getByLabel('Enviado')).toHaveCount(2);
  await expect(messageBox(page)).toBeFocused();

  await openAs(otherPage, blas);
  await openTab(otherPage, /2\s*Mensajes/);
  await button(otherPage, /Ana.*Soy Ana.*2 sin leer/).click();
  await expect(bubble(otherPage, '<b>Soy Ana</b>')).toBeVisible();
  await write(otherPage, 'Sigue en pie');
  await expect(otherPage.getByLabel('Enviado')).toBeVisible();

  await page.clock.fastForward(10_000);
  await expect(bubble(page, 'Sigue en pie')).toBeVisible();
  await expect(bubble(page, '<b>Soy Ana</b>')).toHaveCount(1);

  await button(otherPage, 'Volver').click();
  await expect(text(otherPage, 'Tú: Sigue en pie')).toBeVisible();
  await expect(otherPage.getByLabel('sin leer')).toHaveCount(0);
  await expect(otherPage.locator('[role=tab]', { hasText: /\d/ })).toHaveCount(
    0
  );
});

test('a draft survives leaving and a restart', async ({ page, teacher }) => {
  const { ana } = await twoTalking(teacher);
  await openAs(page, ana, '/messages');
  await button(page, /Blas/).click();
  await messageBox(page).fill('A medio escribir');
  await button(page, 'Volver').click();
  await page.reload();
  await button(page, /Borrador: A medio escribir/).click();
  await expect(messageBox(page)).toHaveValue('A medio escribir');
});

test('a message whose reply is lost is sent again and stored once', async ({
  page,
  teacher,
}) => {
  const { ana, blas, path, url } = await twoTalking(teacher);
  await openAs(page, ana, path);
  await expect(text(page, 'Saluda a Blas')).toBeVisible();
  await page.route(`**${url}*`, async route => {
    if (route.request().method() === 'POST') await route.fetch();
    await route.abort();
  });
  await write(page, 'Solo una vez');
  await expect(text(page, 'No se ha enviado')).toBeVisible();

  await page.unrouteAll();
  // Polls still find nothing, so only the retry can settle it.
  await page.route(`**${url}*`, route =>
    route.request().method() === 'GET'
      ? route.fulfill({ json: { items: [], nextCursor: null } })
      : route.continue()
  );
  await page.reload();
  await button(page, /^Reintentar$/).click();
  await expect(page.getByLabel('Enviado', { exact: true })).toBeVisible();
  expect((await blas.get(url)).items).toMatchObject([{ text: 'Solo una vez' }]);
});

test('a long thread on a small phone', async ({ page, teacher, server }) => {
  const { ana, blas, path, say } = await twoTalking(teacher);
  await server.setClock('2025-03-04T22:30:00Z');
  await say(blas, 'El primero');
  await server.setClock();
  for (let line = 1; line <= 120; line++)
    await say(line % 3 ? blas : ana, `Línea ${line}`);
  await page.setViewportSize({ width: 320, height: 568 });
  await openAs(page, ana, path);

  await test.step('keeps a five-line draft and its button over the keyboard', async () => {
    await messageBox(page).fill('uno\ndos\ntres\ncuatro\ncinco');
    await page.setViewportSize({ width: 320, height: 568 - 253 });
    for (const part of [messageBox(page), sendButton(page)])
      await expect(part).toBeInViewport({ ratio: 1 });
    expect(
      await messageBox(page).evaluate(
        box => box.scrollHeight - box.clientHeight
      )
    ).toBe(0);
    await expect(bubble(page, 'Línea 120')).toBeInViewport();
    await page.setViewportSize({ width: 320, height: 568 });
  });

  await test.step('loads older pages on scroll, each day under its date', async () => {
    await page.mouse.move(160, 250);
    await expect(async () => {
      await page.mouse.wheel(0, -2000);
      await expect(heading(page, '4 de marzo de 2025')).toBeInViewport({
        timeout: 200,
      });
    }).toPass({ intervals: [50] });
    await button(page, 'Ir al último mensaje').click();
    await expect(bubble(page, 'Línea 120')).toBeInViewport();
  });

  await test.step('holds back a text that is too long, without cutting it', async () => {
    await messageBox(page).fill('a'.repeat(1001));
    await expect(text(page, '1.001 de 1.000 caracteres')).toBeVisible();
    await expect(sendButton(page)).toBeDisabled();
    await write(page, 'a'.repeat(1000));
    const box = await bubble(page, 'a'.repeat(1000)).boundingBox();
    expect(box.x).toBeGreaterThan(0);
    expect(box.x + box.width).toBeLessThan(320);
  });
});

test('a thread outlives its offer and its other member', async ({
  page,
  teacher,
}) => {
  const { ana, blas, path, say } = await twoTalking(teacher);
  await say(blas, 'Al final me quedo');
  await blas.patch('/swap-offers/mine', { status: 'closed' });
  await openAs(page, ana, path);
  await expect(text(page, 'Esta oferta ya no está activa')).toBeVisible();
  await expect(bubble(page, 'Al final me quedo')).toBeVisible();

  await blas.delete('/account');
  await page.reload();
  await expect(heading(page, 'Usuario eliminado')).toBeVisible();
  await expect(bubble(page, 'Al final me quedo')).toBeVisible();
  await expect(messageBox(page)).toHaveCount(0);
});

test('a new message does not move a teacher who is reading back', async ({
  page,
  teacher,
}) => {
  const { ana, blas, path, say } = await twoTalking(teacher);
  for (let line = 1; line <= 30; line++) await say(blas, `Línea ${line}`);
  await page.clock.install();
  await openAs(page, ana, path);
  await bubble(page, 'Línea 12').scrollIntoViewIfNeeded();
  await expect(button(page, 'Ir al último mensaje')).toBeVisible();
  const { y } = await bubble(page, 'Línea 12').boundingBox();

  await say(blas, 'Recién\nllegado');
  await page.clock.fastForward(10_000);
  await expect(button(page, /^Mensajes nuevos$/)).toHaveCount(1);
  expect((await bubble(page, 'Línea 12').boundingBox()).y).toBeCloseTo(y, -1);
  await button(page, /^Mensajes nuevos$/).click();
  await expect(bubble(page, 'Recién llegado')).toBeInViewport();
});
