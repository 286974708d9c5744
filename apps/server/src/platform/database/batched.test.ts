import { expect, it } from 'vitest';
import { threadBetween } from '../../messages/testing/talk';
import { testServer } from '../../testing/harness';
import { batched } from './batched';

const server = await testServer();

it('answers the asks of one turn together, and remembers none', async () => {
  const batches: number[][] = [];
  const double = batched(async (_db, asks: readonly number[]) => {
    batches.push([...asks]);
    return asks.map(ask => 2 * ask);
  });
  const ask = (number: number) => double(server.ctx.db, number);
  expect(await Promise.all([1, 2, 1].map(ask))).toEqual([2, 4, 2]);
  await ask(1);
  expect(batches).toEqual([[1, 2, 1], [1]]);
});

it('gives teachers who poll at once each their own answers', async () => {
  const writer = await server.teacher();
  const readers = [];
  for (const threads of [2, 0, 3, 1]) {
    const reader = await server.teacher();
    const ids = [];
    while (ids.length < threads) {
      const sender = ids.length > 0 ? await server.teacher() : writer;
      const thread = await threadBetween(server, sender, reader);
      await thread.say(sender, 'Hola');
      ids.push(thread.id);
    }
    readers.push({ reader, ids });
  }
  const targetsOf = ({ body }) => body.items.map(item => item.targetId);
  await Promise.all(
    readers.map(async ({ reader, ids }) => {
      const [account, unread, newest, later, stranger] = await Promise.all([
        reader.get('/account'),
        reader.get('/conversations/unread'),
        reader.get('/notifications?limit=2'),
        reader.get('/notifications?after=1'),
        server.withToken('invented').get('/notifications'),
      ]);
      expect(account.body.uid).toBe(reader.uid);
      expect(unread.body).toEqual({ unreadCount: ids.length });
      expect(targetsOf(newest)).toEqual(ids.toReversed().slice(0, 2));
      expect(targetsOf(later)).toEqual(ids.slice(1));
      expect(stranger.status).toBe(401);
    })
  );
});
