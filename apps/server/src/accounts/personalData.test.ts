import { DISCLAIMER, SHORT_NOTICE } from '@trayecto/domain/legal/disclaimer';
import { describe, expect, it, vi } from 'vitest';
import { DAY_MS } from '../platform/clock';
import { conflict } from '../platform/errors';
import { PASSWORD, PROFILE, testServer } from '../testing/harness';
import { updateAccount } from './accounts';

const erase = vi.fn(async () => {});
const { ctx, clock, guest, teacher } = await testServer({
  areas: [
    { erase, export: async (_ctx, uid) => ({ pets: [`cat of ${uid}`] }) },
  ],
});

it("exports every area's data under the notice, and no secret", async () => {
  const ana = await teacher();
  const { body } = await ana.get('/account/export');
  expect(body).toMatchObject({
    notice: SHORT_NOTICE,
    account: { email: ana.email },
    profile: PROFILE,
    pets: [`cat of ${ana.uid}`],
  });
  expect(JSON.stringify(body)).not.toMatch(/argon2|hash/i);
});

describe('deleting an account', () => {
  it('lets each area erase, and ends its sessions and its sign-in', async () => {
    const ana = await teacher();
    expect((await ana.delete('/account')).status).toBe(204);
    expect(erase.mock.lastCall?.at(-1)).toBe(ana.uid);
    expect((await ana.get('/account')).status).toBe(401);
    const login = { email: ana.email, password: PASSWORD };
    expect((await guest.post('/auth/login', login)).status).toBe(401);
  });

  it('deletes nothing if an area fails', async () => {
    const ana = await teacher();
    erase.mockRejectedValueOnce(conflict('BUSY', 'Ahora no.'));
    expect((await ana.delete('/account')).status).toBe(409);
    expect((await ana.get('/profile')).status).toBe(200);
  });
});

describe('a new version of the disclaimer', () => {
  async function outdatedTeacher() {
    const ana = await teacher();
    await updateAccount(ctx.db, ana.uid, { disclaimerVersion: '2020-01' });
    return ana;
  }

  it('is put to a teacher once', async () => {
    const ana = await outdatedTeacher();
    const accept = (disclaimerVersion: string) =>
      ana.post('/account/disclaimer', { disclaimerVersion });
    expect(await ana.get('/profile')).toMatchObject({
      status: 409,
      body: { code: 'DISCLAIMER_REQUIRED' },
    });
    expect((await ana.get('/account')).body.disclaimer.isCurrent).toBe(false);
    expect((await accept('2020-01')).status).toBe(400);

    const acceptedAt = clock.now().toISOString();
    expect((await accept(DISCLAIMER.version)).status).toBe(204);
    clock.advance(DAY_MS);
    await accept(DISCLAIMER.version);
    expect((await ana.get('/account')).body.disclaimer).toEqual({
      version: DISCLAIMER.version,
      acceptedAt,
      isCurrent: true,
    });
    expect((await ana.get('/profile')).status).toBe(200);
  });

  it('lets one who declines export, sign out or delete the account', async () => {
    const [ana, eva] = [await outdatedTeacher(), await outdatedTeacher()];
    expect((await ana.get('/account/export')).status).toBe(200);
    expect((await ana.post('/auth/logout')).status).toBe(204);
    expect((await eva.delete('/account')).status).toBe(204);
  });
});
