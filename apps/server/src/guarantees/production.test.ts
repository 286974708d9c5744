import { describe, expect, it } from 'vitest';
import { readSettings } from '../platform/settings';
import { PASSWORD, testServer } from '../testing/harness';
import { runCommand, serverProcess } from '../testing/processes';
import { scratchStorage } from '../testing/scratch';
import { POSTGRES_URL } from '../testing/testDatabase';
import { OPERATOR, PORTAL_LOGIN, stallablePortal } from './testing/production';

const SETTINGS = { ...OPERATOR, DATABASE_URL: 'postgres://127.0.0.1:1/unused' };
const { guest, teacher } = await testServer({
  mode: 'production',
  // On PGlite the harness brings the database, and this address is never used.
  env: POSTGRES_URL ? OPERATOR : SETTINGS,
});
const PROXIED = { 'x-forwarded-proto': 'https' };

describe('production settings', () => {
  it('are refused, all by name, when missing', async () => {
    const { code, output } = await runCommand(['serve']);
    expect(code).toBe(1);
    expect(output).toMatch(/DATABASE_URL.*OPERATOR_NAME.*OPERATOR_CONTACT/s);
  });

  it.each([
    ['SAMPLE_DATA', { SAMPLE_DATA: 'on' }],
    ['TRUST_PROXY', { TRUST_PROXY: 'true' }],
    ['TRUST_PROXY', { TRUST_PROXY: '10.0.0.1, 0.0.0.0/0' }],
    ['PUBLIC_URL', { PUBLIC_URL: 'http://127.0.0.1' }],
    ['PORTAL_URL', { PORTAL_URL: 'http://portal.example.test' }],
    ['PORTAL_ORIGINS', { PORTAL_ORIGINS: 'http://cas.example.test' }],
    ['MAIL_FROM', { SMTP_URL: 'smtp://127.0.0.1' }],
    ['RATE_LIMIT_FACTOR', { RATE_LIMIT_FACTOR: '0' }],
  ])('name %s when unsafe (%#)', (name, change) => {
    expect(() => readSettings(SETTINGS, 'production')).not.toThrow();
    expect(() =>
      readSettings({ ...SETTINGS, ...change }, 'production')
    ).toThrow(name);
  });
});

describe('behind the TLS proxy', () => {
  const logIn = (payload: object, headers: object, remoteAddress?: string) =>
    guest.request({
      method: 'POST',
      url: '/auth/login',
      payload,
      headers: { ...headers },
      remoteAddress,
    });

  it('takes credentials only over HTTPS, on the word of a trusted proxy', async () => {
    const login = { email: (await teacher()).email, password: PASSWORD };
    expect((await logIn(login, PROXIED)).status).toBe(200);
    expect((await logIn(login, {})).body.code).toBe('HTTPS_REQUIRED');
    expect((await logIn(login, PROXIED, '192.0.2.1')).body.code).toBe(
      'HTTPS_REQUIRED'
    );
    expect((await guest.get('/health')).status).toBe(200);
  });

  it("counts guesses by the client's address, which the client cannot forge", async () => {
    const guess = { email: 'nadie@example.test', password: 'adivinando' };
    const from = async (chain: string) =>
      (await logIn(guess, { ...PROXIED, 'x-forwarded-for': chain })).status;
    for (let time = 0; time < 10; time++)
      await from(`198.51.100.${time}, 192.0.2.7`);
    expect(await from('198.51.100.99, 192.0.2.7')).toBe(429);
    expect(await from('192.0.2.8')).toBe(401);
  });
});

describe.skipIf(!POSTGRES_URL)('trayecto serve', () => {
  it('has no samples or practice portal, and `start` will not add them', async () => {
    const env = { ...OPERATOR, ...(await scratchStorage()) };
    const { guest, signUp, withToken } = await serverProcess('serve', env);
    const ana = withToken(await signUp('ana@example.test'));
    expect((await guest.get('/auth/options')).body).toMatchObject({
      localMode: false,
      sampleTeachers: [],
    });
    const editor = { email: 'editora@trayecto.test' };
    expect((await guest.post('/auth/sample', editor)).status).toBe(404);
    expect((await ana.get('/sync/options')).body.available).toBe(false);

    const { code, output } = await runCommand(['start'], env);
    expect([code, output]).toEqual([1, expect.stringMatching(/real accounts/)]);
  }, 180_000);

  it('refuses a database that holds sample accounts', async () => {
    const env = { ...OPERATOR, ...(await scratchStorage()) };
    await (await serverProcess('start', env)).stop();
    const { code, output } = await runCommand(['serve'], env);
    expect([code, output]).toEqual([1, expect.stringMatching(/sample acc/)]);
  }, 180_000);

  it('finishes a sync in progress before it stops', async () => {
    const portal = await stallablePortal();
    const server = await serverProcess('serve', {
      ...OPERATOR,
      ...(await scratchStorage()),
      PORTAL_URL: portal.url,
    });
    const ana = server.withToken(await server.signUp('ana@example.test'));
    const { reached, release } = portal.hold();
    const sync = ana.post('/sync', PORTAL_LOGIN);
    await reached;
    const stopped = server.stop();
    await expect
      .poll(() => server.guest.get('/health').catch(() => 'closed'), {
        timeout: 30_000,
      })
      .toBe('closed');
    release();
    expect((await sync).status).toBe(200);
    const { code, output } = await stopped;
    expect(code).toBe(0);
    expect(output).not.toMatch(/practica|"level":50/);
  }, 180_000);
});
