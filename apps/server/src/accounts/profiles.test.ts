import { describe, expect, it } from 'vitest';
import { PROFILE, testServer } from '../testing/harness';
import { findProfile } from './profiles';

const { ctx, teacher } = await testServer();

describe('the profile', () => {
  it('is missing until onboarding, then starts with every switch on', async () => {
    const ana = await teacher({ profile: null });
    expect((await ana.get('/profile')).status).toBe(404);
    const saved = await ana.put('/profile', { ...PROFILE, isEditor: true });
    expect(saved.body).toMatchObject({
      ...PROFILE,
      uid: ana.uid,
      schoolName: null,
      isEditor: false,
      notify: { calls: true, rides: true, swaps: true },
    });
    expect((await ana.get('/profile')).body).toEqual(saved.body);
  });

  it('keeps the switches that a save leaves out', async () => {
    const ana = await teacher({ notify: { rides: false } });
    await ana.put('/profile', PROFILE);
    const { body } = await ana.put('/profile', {
      ...PROFILE,
      notify: { calls: false },
    });
    expect(body.notify).toEqual({ calls: false, rides: false, swaps: true });
  });

  it('takes a municipality of any province, if it exists', async () => {
    const ana = await teacher();
    const save = (municipality: string) =>
      ana.put('/profile', { ...PROFILE, municipality });
    expect((await save('04902')).body.municipalityName).toBe('El Ejido');
    expect(await save('18000')).toMatchObject({
      status: 400,
      body: { field: 'municipality' },
    });
  });
});

describe("a device's push token", () => {
  const register = (who, pushToken: string | null) =>
    who.put('/profile/push-token', { pushToken });
  const tokenOf = async who => (await who.get('/profile')).body.pushToken;

  it('moves to the last account that registers it', async () => {
    const [ana, eva] = [await teacher(), await teacher()];
    await register(ana, 'shared-phone');
    expect((await register(eva, 'shared-phone')).status).toBe(204);
    expect([await tokenOf(ana), await tokenOf(eva)]).toEqual([
      null,
      'shared-phone',
    ]);
    await register(eva, null);
    expect(await tokenOf(eva)).toBeNull();
  });

  it('ends with one owner when several register it at once', async () => {
    const all = await Promise.all(Array.from({ length: 6 }, () => teacher()));
    const answers = await Promise.all(all.map(who => register(who, 'raced')));
    expect(answers.map(({ status }) => status)).toEqual(Array(6).fill(204));
    expect((await Promise.all(all.map(tokenOf))).filter(Boolean)).toEqual([
      'raced',
    ]);
  });

  it('is cleared at sign-out', async () => {
    const ana = await teacher();
    await register(ana, 'own-phone');
    await ana.post('/auth/logout');
    expect((await findProfile(ctx.db, ana.uid))?.pushToken).toBeNull();
  });
});
