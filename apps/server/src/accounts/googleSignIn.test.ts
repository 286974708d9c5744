import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { DISCLAIMER } from '@trayecto/domain/legal/disclaimer';
import { exportJWK, generateKeyPair, SignJWT } from 'jose';
import { afterAll, expect, it } from 'vitest';
import { readSettings } from '../platform/settings';
import { testServer } from '../testing/harness';

const google = await generateKeyPair('RS256');
const keySet = JSON.stringify({ keys: [await exportJWK(google.publicKey)] });
let isKeyServerUp = false;
const keyServer = createServer((_request, response) =>
  response.writeHead(isKeyServerUp ? 200 : 500).end(keySet)
);
await once(keyServer.listen(0, '127.0.0.1'), 'listening');
afterAll(() => void keyServer.close());

const { clock, guest, teacher, withToken } = await testServer({
  env: {
    GOOGLE_WEB_CLIENT_ID: 'web-client',
    GOOGLE_IOS_CLIENT_ID: 'ios-client',
    GOOGLE_JWKS_URL: `http://127.0.0.1:${(keyServer.address() as AddressInfo).port}`,
  },
});
const nowInSeconds = Math.floor(+clock.now() / 1000);

const idToken = (claims = {}, key = google.privateKey) =>
  new SignJWT({
    iss: 'https://accounts.google.com',
    aud: 'ios-client',
    exp: nowInSeconds + 3600,
    sub: 'rosa',
    email: 'Rosa@example.test',
    email_verified: true,
    ...claims,
  })
    .setProtectedHeader({ alg: 'RS256' })
    .sign(key);

const ACCEPTED = { disclaimerVersion: DISCLAIMER.version };
const signIn = async (token: Promise<string> | string, rest = {}) =>
  guest.post('/auth/google', { idToken: await token, ...rest });

it("does not blame the teacher when Google's keys cannot be had", async () => {
  expect((await signIn(idToken(), ACCEPTED)).status).toBe(503);
  isKeyServerUp = true;
});

it('needs the disclaimer accepted the first time, and only then', async () => {
  expect(await signIn(idToken())).toMatchObject({
    status: 400,
    body: { field: 'disclaimerVersion' },
  });
  const first = await signIn(idToken(), ACCEPTED);
  const again = await signIn(idToken({ email: 'nuevo@example.test' }));
  expect(again).toMatchObject({ status: 200, body: { uid: first.body.uid } });
  expect(
    (await withToken(again.body.token).get('/account')).body
  ).toMatchObject({ email: 'rosa@example.test', hasPassword: false });
});

it.each([
  ['another issuer', { iss: 'https://issuer.example.test' }],
  ['another audience', { aud: 'someone-else' }],
  ['a past expiry', { exp: nowInSeconds - 1 }],
  ['no expiry', { exp: undefined }],
  ['an unverified address', { email_verified: false }],
  ['no address', { email: undefined }],
])('refuses a token with %s', async (_fault, claims) => {
  expect(await signIn(idToken(claims), ACCEPTED)).toMatchObject({
    status: 401,
    body: { code: 'BAD_LOGIN' },
  });
});

it('refuses a token that Google did not sign', async () => {
  const { privateKey } = await generateKeyPair('RS256');
  expect((await signIn(idToken({}, privateKey), ACCEPTED)).status).toBe(401);
  expect((await signIn('no es un token', ACCEPTED)).status).toBe(401);
});

it('never merges into a password account of the same address', async () => {
  const { email } = await teacher();
  expect(await signIn(idToken({ sub: 'ana', email }), ACCEPTED)).toMatchObject({
    status: 409,
    body: { code: 'EMAIL_TAKEN' },
  });
});

it('is offered only where there is a client id', async () => {
  expect((await guest.get('/auth/options')).body.googleClientIds).toEqual({
    web: 'web-client',
    ios: 'ios-client',
    android: null,
  });
});

it('will not start with a client id and no address for the keys', () => {
  expect(() => readSettings({ GOOGLE_WEB_CLIENT_ID: 'x' }, 'local')).toThrow(
    'GOOGLE_JWKS_URL'
  );
});
