import { SESSION } from '@/testing/account';
import { answerRequests, reply } from '@/testing/requests';
import { api } from './api';
import { useConnection } from './connection';
import { beginSession, currentSession, endSession } from './session';

const refusal = (status, code) => reply(status, { code, message: 'No' });
const unreachable = () => Promise.reject(new Error('Network Error'));

beforeEach(async () => {
  jest.useFakeTimers();
  await beginSession(SESSION);
});

it.each([
  ['a 503', reply(503), 'OFFLINE', false],
  ["a proxy's error page", reply(502, '<html>'), 'OFFLINE', false],
  ['no answer', unreachable, 'OFFLINE', false],
  ['a portal that is down', refusal(502, 'PORTAL_DOWN'), 'PORTAL_DOWN', true],
  [
    'wrong portal credentials',
    refusal(422, 'BAD_CREDENTIALS'),
    'BAD_CREDENTIALS',
    true,
  ],
  ['a missing role', refusal(403, 'FORBIDDEN'), 'FORBIDDEN', true],
])('stays signed in after %s', async (_name, answer, code, isOnline) => {
  answerRequests({ 'POST /sync': answer });
  await expect(api.post('/sync')).rejects.toMatchObject({ code });
  expect(currentSession()).toEqual(SESSION);
  expect(useConnection.getState().isOnline).toBe(isOnline);
});

it('comes back online by itself', async () => {
  answerRequests({ 'GET /profile': unreachable });
  await expect(api.get('/profile')).rejects.toMatchObject({ code: 'OFFLINE' });
  await jest.advanceTimersByTimeAsync(5000);
  expect(useConnection.getState().isOnline).toBe(true);
});

it('signs out on a 401', async () => {
  answerRequests({ 'GET /profile': refusal(401, 'UNAUTHORIZED') });
  await expect(api.get('/profile')).rejects.toMatchObject({ status: 401 });
  expect(currentSession()).toBeNull();
});

it.each([{ displayName: 'Ana' }, refusal(401, 'UNAUTHORIZED')])(
  "keeps a departed teacher's late answer from the next one",
  async answer => {
    const next = { uid: 'blas', token: 'token-of-blas' };
    answerRequests({
      'GET /profile': async () => {
        await endSession();
        await beginSession(next);
        return answer;
      },
    });
    await expect(api.get('/profile')).rejects.toMatchObject({
      code: 'SIGNED_OUT',
    });
    expect(currentSession()).toEqual(next);
  }
);
