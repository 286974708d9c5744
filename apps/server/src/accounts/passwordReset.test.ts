import { SHORT_NOTICE } from '@trayecto/domain/legal/disclaimer';
import { expect, it } from 'vitest';
import { HOUR_MS } from '../platform/clock';
import { PASSWORD, testServer } from '../testing/harness';
import { mailServer } from '../testing/mailServer';
import { createAccount } from './accounts';

const { inbox, env } = await mailServer();
const { ctx, clock, guest, teacher, logs } = await testServer({ env });
const withoutMail = await testServer();

const newPassword = 'la contraseña nueva';
const mailsTo = (email: string) => inbox.filter(({ to }) => to === email);
const reset = (token: string) =>
  guest.post('/auth/reset', { token, newPassword });
const logIn = async (email: string, password: string) =>
  (await guest.post('/auth/login', { email, password })).status;

/** The token in the latest mail to that address. */
async function forget(email: string) {
  expect((await guest.post('/auth/forgot', { email })).status).toBe(204);
  await ctx.jobs.drain();
  const link =
    /https:\/\/trayecto\.example\.test\/app\/reset-password#token=(\S+)/;
  return mailsTo(email).at(-1)?.text.match(link)?.[1] ?? '';
}

it('mails a link that sets the password once and signs every device out', async () => {
  const ana = await teacher();
  const token = await forget(ana.email);
  expect(mailsTo(ana.email)[0].text).toContain(SHORT_NOTICE);
  expect((await ana.get('/account')).status).toBe(200);

  const answers = await Promise.all([reset(token), reset(token)]);
  expect(answers.map(({ status }) => status).sort()).toEqual([204, 400]);
  expect((await ana.get('/account')).status).toBe(401);
  expect(await logIn(ana.email, PASSWORD)).toBe(401);
  expect(await logIn(ana.email, newPassword)).toBe(200);
  expect(logs.join()).not.toContain(token);
});

it('refuses a link that is invented, replaced, overtaken by a change or an hour old', async () => {
  const [ana, eva] = [await teacher(), await teacher()];
  const expectRefused = async (token: string) =>
    expect(await reset(token)).toMatchObject({
      status: 400,
      body: { code: 'BAD_RESET_LINK' },
    });
  await expectRefused('inventado');

  const [replaced, latest] = [await forget(ana.email), await forget(ana.email)];
  await expectRefused(replaced);

  const overtaken = await forget(eva.email);
  await eva.put('/account/password', {
    currentPassword: PASSWORD,
    newPassword,
  });
  await expectRefused(overtaken);

  clock.advance(HOUR_MS);
  await expectRefused(latest);
  expect(await logIn(ana.email, PASSWORD)).toBe(200);
});

it('keeps the link good when the new password is too short', async () => {
  const token = await forget((await teacher()).email);
  const { body } = await guest.post('/auth/reset', { token, newPassword: 'a' });
  expect(body.field).toBe('newPassword');
  expect((await reset(token)).status).toBe(204);
});

it('mails nothing to an unknown address, and three an hour to a known one', async () => {
  const { email } = await teacher();
  for (let time = 0; time < 5; time++) await forget(email);
  await forget('nadie@example.test');
  expect(mailsTo(email)).toHaveLength(3);
  expect(mailsTo('nadie@example.test')).toEqual([]);
});

it('reminds a Google account how it signs in, with no link', async () => {
  const email = 'google@example.test';
  await createAccount(ctx, { email, googleSubject: 'g' });
  expect(await forget(email)).toBe('');
  expect(mailsTo(email)[0].text).toContain('entra con Google');
});

it('reports a rejected mail without its address', async () => {
  const email = 'rebota@example.test';
  await createAccount(ctx, { email, passwordHash: 'x' });
  await expect(forget(email)).rejects.toThrow(
    /^Sending mail failed: EENVELOPE 550$/
  );
});

it('is offered only where there is an SMTP server', async () => {
  const isOffered = async client =>
    (await client.get('/auth/options')).body.passwordReset;
  expect(await isOffered(guest)).toBe(true);
  expect(await isOffered(withoutMail.guest)).toBe(false);
  for (const path of ['/auth/forgot', '/auth/reset'])
    expect((await withoutMail.guest.post(path, {})).status).toBe(404);
});
