import { describe, expect, it } from 'vitest';
import { mailServer } from '../testing/mailServer';
import { serverProcess } from '../testing/processes';
import { scratchStorage } from '../testing/scratch';
import { POSTGRES_URL } from '../testing/testDatabase';
import { OPERATOR, PORTAL_LOGIN, stallablePortal } from './testing/production';

const mail = await mailServer();

describe.skipIf(!POSTGRES_URL)('two processes on one PostgreSQL', () => {
  it('share migrations, sessions, the sync lock, sign-in limits and jobs', async () => {
    const portal = await stallablePortal();
    const env = {
      ...OPERATOR,
      ...mail.env,
      ...(await scratchStorage()),
      PORTAL_URL: portal.url,
    };
    // Both find the database empty, and both want to migrate it.
    const servers = await Promise.all([
      serverProcess('serve', env),
      serverProcess('serve', env),
    ]);
    const token = await servers[0].signUp('ana@example.test');
    const [here, there] = servers.map(server => server.withToken(token));

    const { reached, release } = portal.hold();
    const sync = here.post('/sync', PORTAL_LOGIN);
    await reached;
    const second = await there.post('/sync', PORTAL_LOGIN);
    expect(second.body.code).toBe('SYNC_RUNNING');
    release();
    expect((await sync).status).toBe(200);
    expect((await there.post('/sync', PORTAL_LOGIN)).body.added).toBe(0);

    const guess = { email: 'ana@example.test', password: 'adivinando' };
    const guesses = await Promise.all(
      Array.from({ length: 16 }, (_, turn) =>
        servers[turn % 2].guest.post('/auth/login', guess)
      )
    );
    expect(guesses.filter(({ status }) => status === 401)).toHaveLength(10);
    expect(guesses.filter(({ status }) => status === 429)).toHaveLength(6);

    const emails = [...'abcdef'].map(name => `${name}@example.test`);
    for (const [turn, email] of emails.entries()) {
      await servers[turn % 2].signUp(email);
      await servers[turn % 2].guest.post('/auth/forgot', { email });
    }
    await expect
      .poll(() => mail.inbox.length, { timeout: 60_000 })
      .toBeGreaterThanOrEqual(emails.length);

    await here.post('/auth/logout');
    expect((await there.get('/account')).status).toBe(401);

    for (const server of servers) {
      const { code, output } = await server.stop();
      expect(code).toBe(0);
      expect(output).not.toContain('"level":50');
    }
    expect(mail.inbox.map(({ to }) => to).sort()).toEqual(emails);
  }, 240_000);
});
