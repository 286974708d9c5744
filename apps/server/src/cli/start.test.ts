import { expect, it } from 'vitest';
import { PROFILE } from '../testing/harness';
import { runCommand, serverProcess } from '../testing/processes';
import { scratchStorage } from '../testing/scratch';

it('keeps its data across a restart, and a command between them', async () => {
  const env = await scratchStorage();
  const first = await serverProcess('start', env);
  expect(first.output()).toContain(`${first.origin}/app`);
  const token = await first.signUp('ana@example.test');
  await first.withToken(token).put('/profile', PROFILE);
  expect((await first.stop('SIGINT')).code).toBe(0);

  expect(await runCommand(['grant-editor', 'Ana@example.test'], env)).toEqual({
    code: 0,
    output: 'ana@example.test is now an editor.\n',
  });

  const second = await serverProcess('start', env);
  expect((await second.withToken(token).get('/profile')).body).toMatchObject({
    ...PROFILE,
    isEditor: true,
  });
}, 180_000);

it('names every setting at fault, and no value', async () => {
  const { code, output } = await runCommand(['start'], {
    PORT: 'tres mil',
    PORTAL_URL: 'http://portal.example.test',
    DATABASE_URL: 'mysql://ana:secreta@127.0.0.1',
  });
  expect(code).toBe(1);
  expect(output).toMatch(/PORT .*DATABASE_URL .*PORTAL_URL /s);
  expect(output).not.toContain('secreta');
});
