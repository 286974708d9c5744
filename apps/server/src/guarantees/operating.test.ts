import { execFileSync } from 'node:child_process';
import { cpSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { PASSWORD } from '../testing/harness';
import { runCommand, serverProcess } from '../testing/processes';
import { scratchFolder, scratchStorage } from '../testing/scratch';
import { POSTGRES_URL } from '../testing/testDatabase';
import { PORTAL_LOGIN } from './testing/production';

const email = 'ana@example.test';
const start = (storage: object) =>
  serverProcess('start', { ...storage, SAMPLE_DATA: 'off' });

it('restores a backup made as the manual says', async () => {
  const [original, restored] = [await scratchStorage(), await scratchStorage()];
  const first = await start(original);
  const token = await first.signUp(email);
  await first.withToken(token).post('/sync', PORTAL_LOGIN);
  const before = (await first.withToken(token).get('/account/export')).body;
  expect(before.serviceRecords.length).toBeGreaterThan(0);

  if (POSTGRES_URL) {
    const dump = join(scratchFolder(), 'trayecto.dump');
    execFileSync('pg_dump', ['-Fc', '-f', dump, original.DATABASE_URL]);
    execFileSync('pg_restore', ['-1', '-O', '-d', restored.DATABASE_URL, dump]);
  } else {
    await first.stop();
    cpSync(original.DATA_DIR, restored.DATA_DIR, { recursive: true });
  }

  const ana = (await start(restored)).withToken(token);
  expect((await ana.get('/account/export')).body).toEqual({
    ...before,
    exportedAt: expect.any(String),
  });
  expect((await ana.delete('/account')).status).toBe(204);
}, 240_000);

it("resets a password and deletes an account at the operator's command", async () => {
  const storage = await scratchStorage();
  const first = await start(storage);
  const token = await first.signUp(email);
  const leaver = await first.signUp('eva@example.test');
  await first.stop();

  const run = (...args: string[]) => runCommand(args, storage);
  const { output } = await run('reset-password', email);
  expect((await run('delete-account', email)).code).toBe(1);
  await run('delete-account', 'eva@example.test', '--yes');
  expect(await run('reinstate', 'eva@example.test')).toEqual({
    code: 1,
    output: 'No account has the address eva@example.test.\n',
  });

  const { guest, withToken } = await start(storage);
  const logIn = async (password?: string) =>
    (await guest.post('/auth/login', { email, password })).status;
  expect(await logIn(output.trim().split(' ').at(-1))).toBe(200);
  expect(await logIn(PASSWORD)).toBe(401);
  for (const dead of [token, leaver])
    expect((await withToken(dead).get('/account')).status).toBe(401);
}, 240_000);
