import { expect, it } from 'vitest';
import { PROFILE, testServer } from '../testing/harness';
import { seedSamples } from './samples/seed';

const { ctx, guest, teacher, withToken } = await testServer({ local: true });
const bare = await testServer({ local: true, env: { SAMPLE_DATA: 'off' } });

const EDITOR = { email: 'editora@trayecto.test', password: 'trayecto-prueba' };
const tap = (email: string) => guest.post('/auth/sample', { email });

it('signs each listed teacher in with one tap, and the same token each time', async () => {
  const { localMode, sampleTeachers } = (await guest.get('/auth/options')).body;
  expect(localMode).toBe(true);
  expect(sampleTeachers).toHaveLength(4);
  for (const { email, name } of sampleTeachers) {
    const { token } = (await tap(email)).body;
    await withToken(token).post('/auth/logout');
    expect((await tap(email)).body.token).toBe(token);
    const { body } = await withToken(token).get('/profile');
    expect(body.displayName).toBe(name);
  }
});

it('has an editor with the published password', async () => {
  expect((await guest.post('/auth/login', EDITOR)).body.isEditor).toBe(true);
});

it("never opens a real teacher's account with a tap", async () => {
  expect((await tap((await teacher()).email)).status).toBe(404);
});

it('seeds once, and brings a deleted sample back only on a tap', async () => {
  const editor = withToken((await tap(EDITOR.email)).body.token);
  await editor.put('/profile', PROFILE);
  await seedSamples(ctx);
  expect((await editor.get('/profile')).body).toMatchObject(PROFILE);

  await editor.delete('/account');
  await seedSamples(ctx);
  expect((await guest.post('/auth/login', EDITOR)).status).toBe(401);
  expect((await tap(EDITOR.email)).body.isEditor).toBe(true);
});

it('has no accounts with SAMPLE_DATA=off', async () => {
  const { guest } = bare;
  expect((await guest.get('/auth/options')).body.sampleTeachers).toEqual([]);
  expect((await guest.post('/auth/login', EDITOR)).status).toBe(401);
  expect((await guest.post('/auth/sample', EDITOR)).status).toBe(404);
});
