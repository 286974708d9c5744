import { z } from '@trayecto/domain/common/zod';
import { sql } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import { PASSWORD, PROFILE, testServer } from '../../testing/harness';
import type { Area } from '../area';
import { idParams } from './schemas';

const probe: Area = {
  routes(app, { db }) {
    const response = { 200: z.object({ id: z.string() }) };
    app.get(
      '/probe/:id',
      { schema: { params: idParams, response } },
      request => ({
        id: request.params.id,
        passwordHash: 'not in the schema',
      })
    );
    app.post('/probe', ({ body }) => db.execute(sql`select ${body}::uuid`));
  },
};

const { app, guest, teacher, logs } = await testServer({ areas: [probe] });
const ana = await teacher();

const putProfile = (payload: string, type = 'application/json') =>
  ana.request({
    method: 'PUT',
    url: '/profile',
    payload,
    headers: { 'content-type': type },
  });

describe('a refusal', () => {
  it.each([
    [400, 'INVALID', () => putProfile('{"displayName":')],
    [400, 'INVALID', () => putProfile('')],
    [400, 'INVALID', () => ana.get('/notifications?cursor=roto')],
    [401, 'NO_SESSION', () => guest.get('/profile')],
    [404, 'NOT_FOUND', () => guest.get('/no-existe')],
    [404, 'NOT_FOUND', () => ana.get('/probe/no-es-un-id')],
    [404, 'NOT_FOUND', () => ana.get('/probe/%E0%A4%A')],
    [404, 'NOT_FOUND', () => ana.get(`/probe/${'a'.repeat(500)}`)],
    [413, 'TOO_LARGE', () => putProfile(`"${'a'.repeat(300_000)}"`)],
    [415, 'UNSUPPORTED_TYPE', () => putProfile('hola', 'text/plain')],
  ])('is %i %s, with a message (%#)', async (status, code, send) => {
    expect(await send()).toMatchObject({
      status,
      body: { code, message: expect.any(String) },
    });
  });

  it('names the field, in Spanish', async () => {
    const { body } = await ana.put('/profile', {
      ...PROFILE,
      notify: { calls: 'sí' },
    });
    expect(body).toEqual({
      code: 'INVALID',
      field: 'notify.calls',
      message: 'El valor no es válido',
    });
  });
});

it.each(['application/json', 'application/x-www-form-urlencoded'])(
  'takes a POST with no body that claims to be %s',
  async type => {
    const { status } = await (
      await teacher()
    ).request({
      method: 'POST',
      url: '/auth/logout',
      headers: { 'content-type': type },
    });
    expect(status).toBe(204);
  }
);

it("answers only what a route's schema lists, and never to a cache", async () => {
  const { body, headers } = await ana.get(`/probe/${ana.uid}`);
  expect(body).toEqual({ id: ana.uid });
  expect(headers['cache-control']).toBe('no-store');
});

it('logs requests and failures without passwords, tokens, texts or queries', async () => {
  vi.spyOn(console, 'error').mockImplementationOnce(() => {});
  const { body: session } = await guest.post('/auth/login', {
    email: ana.email,
    password: PASSWORD,
  });
  await ana.get('/places?q=almuñecar');
  await ana.get('/no-existe?lat=37.1234');
  const failure = await ana.post('/probe', { text: 'un mensaje privado' });
  expect(failure).toMatchObject({ status: 500, body: { code: 'INTERNAL' } });

  const logged = logs.join('');
  expect(logged).toContain('"route":"/places"');
  expect(logged).toContain('"code":"22P02"');
  for (const secret of [PASSWORD, session.token, ana.token, ana.email])
    expect(logged).not.toContain(secret);
  expect(logged).not.toMatch(/privado|ecar|37\.1234/);
});

it('lets only loopback pages call it from another origin', async () => {
  const allowed = async (origin: string) =>
    (
      await guest.request({
        method: 'OPTIONS',
        url: '/profile',
        headers: { origin, 'access-control-request-method': 'PUT' },
      })
    ).headers['access-control-allow-origin'];
  expect(await allowed('http://localhost:8081')).toBe('http://localhost:8081');
  expect(await allowed('http://localhost.example.test')).toBeUndefined();
});

it('describes every endpoint on the API page', async () => {
  expect((await guest.get('/docs')).body).toContain('swagger-ui');
  const { paths } = (await guest.get('/docs/json')).body;
  for (const { method, url } of app.routeTable)
    expect(paths[url.replace(/:(\w+)/g, '{$1}')]).toHaveProperty(
      method.toLowerCase()
    );
  expect(
    paths['/auth/signup'].post.requestBody.content['application/json'].schema
      .required
  ).toEqual(['email', 'password', 'disclaimerVersion']);
});
