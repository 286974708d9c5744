import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { testServer } from '../testing/harness';
import { textsOf, twoTalking } from './testing/talk';

const server = await testServer();

async function threadOfFive() {
  const talk = await twoTalking(server);
  const ids: string[] = [];
  for (const text of ['1', '2', '3', '4', '5'])
    ids.push((await talk.say(talk.ana, text)).body.id);
  return { ...talk, ids };
}

it('starts empty', async () => {
  const { ana, url } = await twoTalking(server);
  expect((await ana.get(url)).body).toEqual({ items: [], nextCursor: null });
});

it('pages back from the newest, undisturbed by new messages', async () => {
  const { ana, blas, url, say } = await threadOfFive();
  const { body: first } = await blas.get(`${url}?limit=2`);
  await say(ana, '6');
  const { body: rest } = await blas.get(`${url}?cursor=${first.nextCursor}`);
  expect(textsOf(first.items)).toEqual(['5', '4']);
  expect(textsOf(rest.items)).toEqual(['3', '2', '1']);
  expect(rest.nextCursor).toBeNull();
});

it('gives only later messages to a poll, oldest first and in pages', async () => {
  const { blas, url, ids } = await threadOfFive();
  const later = await blas.getAll(`${url}?after=${ids[0]}&limit=3`);
  expect(textsOf(later)).toEqual(['2', '3', '4', '5']);
  expect((await blas.get(`${url}?after=${ids[4]}`)).body).toEqual({
    items: [],
    nextCursor: null,
  });
});

it('refuses a poll after a message that is not in the thread', async () => {
  const [{ blas, url }, other] = [await threadOfFive(), await threadOfFive()];
  for (const after of [other.ids[0], randomUUID(), 'ayer'])
    expect(await blas.get(`${url}?after=${after}`)).toMatchObject({
      status: 400,
      body: { field: 'after' },
    });
});

it('misses and doubles nothing when both write and poll at once', async () => {
  const { ana, blas, url, say, seenBy } = await twoTalking(server);
  const { body: first } = await say(ana, 'Hola');
  let isWriting = true;

  async function follow(who: typeof ana) {
    const seen = [first];
    for (let isLast = false; !isLast;) {
      // The embedded database answers without yielding, which would starve the writers.
      await setImmediate();
      isLast = !isWriting;
      seen.push(...(await who.getAll(`${url}?after=${seen.at(-1).id}`)));
    }
    return seen.map(({ number }) => number);
  }

  const followers = Promise.all([follow(ana), follow(blas)]);
  await Promise.all(
    Array.from({ length: 6 }, async (_, writer) => {
      for (let line = 0; line < 10; line++)
        await say(writer % 2 ? ana : blas, `${writer}.${line}`);
    })
  );
  isWriting = false;

  const all = Array.from({ length: 61 }, (_, index) => index + 1);
  expect(await followers).toEqual([all, all]);
  expect((await seenBy(ana)).unreadCount).toBe(0);
  expect((await seenBy(blas)).unreadCount).toBe(0);
});
