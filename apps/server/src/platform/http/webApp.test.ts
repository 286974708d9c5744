import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { afterAll, expect, it } from 'vitest';
import { testServer } from '../../testing/harness';

const SCRIPT = `_expo/static/js/web/entry-${'0f'.repeat(16)}.js`;
const webDir = fs.mkdtempSync(join(tmpdir(), 'trayecto-'));
fs.mkdirSync(dirname(join(webDir, SCRIPT)), { recursive: true });
fs.writeFileSync(join(webDir, 'index.html'), '<title>Trayecto</title>');
fs.writeFileSync(join(webDir, SCRIPT), 'start()');
fs.writeFileSync(join(webDir, `${SCRIPT}.br`), brotliCompressSync('start()'));
afterAll(() => fs.rmSync(webDir, { recursive: true }));

const { guest } = await testServer({ webDir });

it('leads from the root to the app', async () => {
  expect((await guest.get('/')).headers.location).toBe('/app');
});

it.each(['/app', '/app/', '/app/career/12?year=2024'])(
  'answers %s with the page, which is never stale',
  async url => {
    expect(await guest.get(url)).toMatchObject({
      status: 200,
      body: '<title>Trayecto</title>',
      headers: { 'cache-control': 'no-cache' },
    });
  }
);

it('serves a hashed script compressed, to be kept for good', async () => {
  const { headers } = await guest.request({
    url: `/app/${SCRIPT}`,
    headers: { 'accept-encoding': 'gzip, br' },
  });
  expect(headers['content-encoding']).toBe('br');
  expect(headers['cache-control']).toContain('immutable');
});

it("answers 404 for an older build's script, not the page", async () => {
  expect(await guest.get(`/app/${SCRIPT.replace('0f', 'aa')}`)).toMatchObject({
    status: 404,
    body: { code: 'NOT_FOUND' },
    headers: { 'cache-control': 'no-cache' },
  });
});

it('runs only its own scripts, and works over plain HTTP in local mode', async () => {
  const { headers } = await guest.get('/app');
  expect(headers['content-security-policy']).toContain("script-src 'self';");
  expect(headers['content-security-policy']).not.toContain('upgrade-insecure');
  expect(headers['strict-transport-security']).toBeUndefined();
});
