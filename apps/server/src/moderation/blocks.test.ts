import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { twoTalking } from '../messages/testing/talk';
import { testServer } from '../testing/harness';

const server = await testServer();
const BLOCKED = { status: 409, body: { code: 'BLOCKED' } };

it('stops messages both ways, keeps the thread, and is undone only by who blocked', async () => {
  const { ana, blas, url, say, seenBy } = await twoTalking(server);
  await say(blas, 'Hola');
  expect(await ana.post('/blocks', { uid: blas.uid })).toMatchObject({
    status: 201,
    body: { uid: blas.uid, name: 'Blas' },
  });
  await blas.delete(`/blocks/${ana.uid}`);
  expect(await say(ana, 'Adiós')).toMatchObject(BLOCKED);
  expect(await say(blas, '¿Hola?')).toMatchObject(BLOCKED);
  expect((await seenBy(ana)).state).toBe('blocked_by_me');
  expect((await seenBy(blas)).state).toBe('blocked_by_other');
  expect(await ana.getAll(url)).toHaveLength(1);

  expect((await ana.delete(`/blocks/${blas.uid}`)).status).toBe(204);
  expect((await say(blas, 'Gracias')).status).toBe(201);
});

it('lists whom a teacher has blocked, once each, and not who blocked them', async () => {
  const ana = await server.teacher();
  const others = [await server.teacher(), await server.teacher()];
  for (const { uid } of others) await ana.post('/blocks', { uid });
  expect((await ana.post('/blocks', { uid: others[0].uid })).status).toBe(200);
  expect(await ana.getAll('/blocks?limit=1')).toMatchObject([
    { uid: others[1].uid },
    { uid: others[0].uid },
  ]);
  expect(await others[0].getAll('/blocks')).toEqual([]);
});

it('refuses to block oneself or nobody', async () => {
  const ana = await server.teacher();
  for (const uid of [ana.uid, ana.uid.toUpperCase()])
    expect((await ana.post('/blocks', { uid })).status).toBe(400);
  expect((await ana.post('/blocks', { uid: randomUUID() })).status).toBe(404);
});
