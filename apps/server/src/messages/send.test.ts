import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../platform/clock';
import { enforceLimit } from '../platform/limits';
import { testServer } from '../testing/harness';
import { MESSAGES } from './limits';
import { textsOf, twoTalking } from './testing/talk';

const server = await testServer();

it('lets only its two members read or write a conversation', async () => {
  const { ana, id, url, say } = await twoTalking(server);
  const { body: first } = await say(ana, 'Hola');
  const editor = await server.teacher({ editor: true });
  const answers = [
    await editor.get(`/conversations/${id}`),
    await editor.get(url),
    await editor.get(`${url}?after=${first.id}`),
    await say(editor, 'Hola'),
  ];
  expect(answers.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
  expect(await editor.getAll('/conversations')).toEqual([]);
});

describe('the text of a message', () => {
  it.each([
    ['one character', 'a'],
    ['1,000 characters', 'ñ'.repeat(1000)],
    ['1,000 emoji', '😀'.repeat(1000)],
    ['markup and lines', '<b>Hola</b> & "adiós"\n\n{{name}} $1'],
  ])('is kept as written: %s', async (_name, text) => {
    const { ana, blas, url, say } = await twoTalking(server);
    expect(await say(ana, text)).toMatchObject({
      status: 201,
      body: { text, senderUid: ana.uid, number: 1 },
    });
    expect(textsOf(await blas.getAll(url))).toEqual([text]);
  });

  it.each([
    ['nothing', ''],
    ['spaces', ' \n\t\u00a0'],
    ['invisible characters', '\u200b\u2060'],
    ['1,001 characters', 'a'.repeat(1001)],
    ['a NUL', 'a\0b'],
  ])('is refused: %s', async (_name, text) => {
    const { ana, say } = await twoTalking(server);
    expect(await say(ana, text)).toMatchObject({
      status: 400,
      body: { code: 'INVALID', field: 'text' },
    });
  });
});

describe('a repeated clientId', () => {
  it('stores one message, even when sent at once', async () => {
    const { ana, blas, url, say, seenBy } = await twoTalking(server);
    const clientId = randomUUID();
    const answers = await Promise.all(
      Array.from({ length: 6 }, () => say(ana, 'Hola', clientId))
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([
      200, 200, 200, 200, 200, 201,
    ]);
    expect((await say(ana, 'Otro texto', clientId)).body).toEqual(
      answers[0].body
    );
    expect((await seenBy(blas)).unreadCount).toBe(1);
    expect(await blas.getAll(url)).toHaveLength(1);
  });

  it("does not swallow the other member's message", async () => {
    const { ana, blas, say } = await twoTalking(server);
    const { body } = await say(ana, 'Hola');
    expect((await say(blas, 'Buenas', body.clientId)).status).toBe(201);
  });

  it('still finds its message after a block', async () => {
    const { ana, blas, say } = await twoTalking(server);
    const { body } = await say(ana, 'Hola');
    await blas.post('/blocks', { uid: ana.uid });
    expect(await say(ana, 'Hola', body.clientId)).toMatchObject({
      status: 200,
      body,
    });
  });
});

it('limits messages per teacher, for a while, and not their retries', async () => {
  const { ana, blas, say } = await twoTalking(server);
  for (let used = 1; used < MESSAGES.max; used++)
    await enforceLimit(server.ctx, MESSAGES, ana.uid);
  const last = await say(ana, 'El último');
  expect(last.status).toBe(201);
  expect((await say(ana, 'Uno más')).status).toBe(429);
  expect((await say(ana, 'El último', last.body.clientId)).status).toBe(200);
  expect((await say(blas, 'Yo sí puedo')).body.number).toBe(2);
  server.clock.advance(MESSAGES.minutes * MINUTE_MS);
  expect((await say(ana, 'Uno más')).status).toBe(201);
});
