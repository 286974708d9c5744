import { DISCLAIMER } from '@trayecto/domain/legal/disclaimer';
import { describe, expect, it } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../platform/clock';
import { PASSWORD, testServer } from '../testing/harness';
import { findAccountByEmail } from './accounts';
import { pruneSessions } from './sessions';
import { reinstateAccount, suspendAccount } from './suspension';
import { sessions } from './tables';

const { ctx, clock, guest, teacher, withToken } = await testServer();

const signUp = (email: string, changes = {}) =>
  guest.post('/auth/signup', {
    email,
    password: PASSWORD,
    disclaimerVersion: DISCLAIMER.version,
    ...changes,
  });
const logIn = (email: string, password = PASSWORD, remoteAddress?: string) =>
  guest.request({
    method: 'POST',
    url: '/auth/login',
    payload: { email, password },
    remoteAddress,
  });

describe('signing up', () => {
  it('opens a session and records the disclaimer accepted, and when', async () => {
    const acceptedAt = clock.now().toISOString();
    const { status, body } = await signUp(' Rosa@Example.test ', {
      isEditor: true,
    });
    expect(status).toBe(201);
    expect((await withToken(body.token).get('/account')).body).toEqual({
      uid: body.uid,
      email: 'rosa@example.test',
      isEditor: false,
      hasPassword: true,
      disclaimer: { version: DISCLAIMER.version, acceptedAt, isCurrent: true },
      profile: null,
    });
  });

  it.each([undefined, '2020-01'])(
    'is refused with the disclaimer version %s',
    async disclaimerVersion => {
      const email = 'sin-aviso@example.test';
      expect(await signUp(email, { disclaimerVersion })).toMatchObject({
        status: 400,
        body: { code: 'INVALID', field: 'disclaimerVersion' },
      });
      expect(await findAccountByEmail(ctx.db, email)).toBeUndefined();
    }
  );

  it('gives an address to one of several who ask at once', async () => {
    const answers = await Promise.all(
      ['eva@example.test', 'EVA@example.test', 'eva@example.test '].map(email =>
        signUp(email)
      )
    );
    expect(answers.map(({ body }) => body.code).sort()).toEqual([
      'EMAIL_TAKEN',
      'EMAIL_TAKEN',
      undefined,
    ]);
  });

  it('stores the password as argon2id, and no token', async () => {
    const { body } = await signUp('huella@example.test');
    const account = await findAccountByEmail(ctx.db, 'huella@example.test');
    expect(account?.passwordHash).toMatch(/^\$argon2id\$/);
    const stored = await ctx.db.select().from(sessions);
    expect(JSON.stringify(stored)).not.toContain(body.token);
  });
});

describe('signing in', () => {
  it('ignores the case of the address and how "ñ" was composed', async () => {
    const { email, uid } = await teacher({ editor: true });
    expect(
      await logIn(email.toUpperCase(), PASSWORD.normalize('NFD'))
    ).toMatchObject({ status: 200, body: { uid, isEditor: true } });
  });

  it('answers a wrong password and an unknown address alike', async () => {
    const wrong = await logIn((await teacher()).email, 'otra cosa');
    const unknown = await logIn('nadie@example.test');
    expect(wrong).toMatchObject({ status: 401, body: { code: 'BAD_LOGIN' } });
    expect([unknown.status, unknown.body]).toEqual([401, wrong.body]);
  });

  it('stops a guesser for a while, but not the school or the owner elsewhere', async () => {
    const [victim, colleague] = [await teacher(), await teacher()];
    const guesses = await Promise.all(
      Array.from({ length: 14 }, () => logIn(victim.email, 'adivinando'))
    );
    expect(guesses.filter(({ status }) => status === 401)).toHaveLength(10);
    expect(await logIn(victim.email)).toMatchObject({
      status: 429,
      body: { code: 'RATE_LIMITED' },
      headers: { 'retry-after': '900' },
    });
    expect((await logIn(colleague.email)).status).toBe(200);
    expect((await logIn(victim.email, PASSWORD, '127.0.0.2')).status).toBe(200);
    clock.advance(15 * MINUTE_MS);
    expect((await logIn(victim.email)).status).toBe(200);
  });

  it('does not count right passwords as guesses', async () => {
    const { email } = await teacher();
    for (let time = 0; time < 12; time++)
      expect((await logIn(email)).status).toBe(200);
  });
});

describe('a session', () => {
  it('dies at sign-out, leaving the other devices signed in', async () => {
    const phone = await teacher();
    const laptop = withToken((await logIn(phone.email)).body.token);
    expect((await phone.post('/auth/logout')).status).toBe(204);
    expect((await phone.get('/account')).status).toBe(401);
    expect((await laptop.get('/account')).status).toBe(200);
  });

  it('survives a wrong current password, and alone survives a change', async () => {
    const phone = await teacher();
    const laptop = withToken((await logIn(phone.email)).body.token);
    const newPassword = 'otra bien distinta';
    const change = (currentPassword: string) =>
      phone.put('/account/password', { currentPassword, newPassword });

    expect(await change('no es esta')).toMatchObject({
      status: 400,
      body: { code: 'INVALID', field: 'currentPassword' },
    });
    expect((await change(PASSWORD)).status).toBe(204);
    expect((await phone.get('/account')).status).toBe(200);
    expect((await laptop.get('/account')).status).toBe(401);
    expect((await logIn(phone.email)).status).toBe(401);
    expect((await logIn(phone.email, newPassword)).status).toBe(200);
  });

  it('ends with a suspension, which only the right password reveals', async () => {
    const ana = await teacher();
    await suspendAccount(ctx, ctx.db, ana.uid);
    expect((await ana.get('/account')).status).toBe(401);
    expect((await logIn(ana.email, 'otra cosa')).status).toBe(401);
    expect(await logIn(ana.email)).toMatchObject({
      status: 403,
      body: { code: 'SUSPENDED' },
    });
    await reinstateAccount(ctx.db, ana.uid);
    expect((await logIn(ana.email)).status).toBe(200);
  });

  it('lasts while it is used, and ends after half a year idle', async () => {
    const [regular, absent] = [await teacher(), await teacher()];
    clock.advance(100 * DAY_MS);
    await regular.get('/account');
    clock.advance(100 * DAY_MS);
    await pruneSessions.run(ctx);
    expect((await regular.get('/account')).status).toBe(200);
    expect((await absent.get('/account')).status).toBe(401);
  });
});
