import { startSmtpServer } from '../apps/server/src/testing/smtpServer';
import {
  test as base,
  button,
  expect,
  field,
  heading,
  text,
} from './support/test';

const test = base.extend({
  mail: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern
    async ({}, provide) => {
      const mail = await startSmtpServer();
      await provide(mail);
      await mail.stop();
    },
    { scope: 'worker' },
  ],
  serverEnv: [({ mail }, provide) => provide(mail.env), { scope: 'worker' }],
});

const NEW_PASSWORD = 'otra contraseña más larga';

test('a forgotten password is replaced through the mailed link, once', async ({
  page,
  server,
  mail,
  teacher,
}) => {
  const { email } = await teacher();
  await page.goto('/');
  await button(page, 'He olvidado mi contraseña').click();
  await field(page, 'Correo electrónico').last().fill(email);
  await button(page, 'Enviar enlace').click();
  await expect(text(page, 'Mira tu correo')).toBeVisible();
  await server.drainJobs();
  const [link] = /\/app\/reset-password#\S+/.exec(mail.inbox[0].text);

  async function choose(password) {
    await field(page, 'Contraseña nueva').fill(password);
    await button(page, 'Guardar').click();
  }
  await page.goto(link);
  await choose('corta');
  await expect(text(page, 'Revisa los campos marcados.')).toBeVisible();
  await choose(NEW_PASSWORD);
  await field(page, 'Correo electrónico').fill(email);
  await field(page, 'Contraseña').fill(NEW_PASSWORD);
  await button(page, /^Entrar$/).click();
  await expect(heading(page, '¡Hola, Ana!')).toBeVisible();

  await page.goto(link);
  await choose(NEW_PASSWORD);
  await expect(text(page, /ya se ha usado/)).toBeVisible();
  await button(page, 'Pedir un enlace nuevo').click();
  await expect(button(page, 'Enviar enlace')).toBeVisible();
});
