import { expect, test } from 'vitest';
import { testServer } from '../../testing/harness';
import { SAMPLE_PASSWORD, SAMPLE_TEACHERS } from '../samples/teachers';

const { teacher, guest, withToken } = await testServer({
  local: true,
  env: { SYNC_TIMEOUT_SECONDS: '5' },
});
const login = (username: string) => ({ username, password: 'practica' });

test('every listed practice account gives the outcome it describes', async () => {
  const { body: options } = await (await teacher()).get('/sync/options');
  const outcomes = await Promise.all(
    options.practiceAccounts.map(async ({ username, password }) => {
      const { status, body } = await (
        await teacher()
      ).post('/sync', { username, password });
      return [username, `${status} ${body.code ?? body.added}`];
    })
  );
  expect(options.available).toBe(true);
  expect(Object.fromEntries(outcomes)).toEqual({
    sustituta: '200 78',
    definitivo: '200 11',
    cambiante: '200 3',
    vacia: '200 0',
    bloqueada: '422 ACCOUNT_LOCKED',
    dospasos: '422 SECOND_FACTOR',
    olvidadizo: '422 BAD_CREDENTIALS',
    caido: '502 PORTAL_DOWN',
    cambiado: '502 PORTAL_CHANGED',
    lento: '504 TIMEOUT',
  });
});

test('the changing account changes between two syncs', async () => {
  const ana = await teacher();
  await ana.post('/sync', login('cambiante'));
  await ana.post('/sync', login('cambiante'));
  const [latest] = await ana.getAll('/sync-runs');
  expect(latest).toMatchObject({ added: 1, updated: 1, missing: 1 });
});

test.each([
  [
    SAMPLE_TEACHERS.substitute.email,
    'sustituta',
    { uncoveredCount: 2, currentPost: null },
  ],
  [
    SAMPLE_TEACHERS.permanent.email,
    'definitivo',
    { uncoveredCount: 0, currentPost: { locality: 'Granada' } },
  ],
])('the sample %s has the career of %s', async (email, username, summary) => {
  const { body } = await guest.post('/auth/login', {
    email,
    password: SAMPLE_PASSWORD,
  });
  const sample = withToken(body.token);
  expect((await sample.post('/sync', login(username))).body).toEqual({
    added: 0,
    updated: 0,
  });
  expect((await sample.get('/service-records/summary')).body).toMatchObject({
    doubtfulCount: 0,
    ...summary,
  });
});
