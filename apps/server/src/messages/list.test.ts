import { describe, expect, it } from 'vitest';
import { testServer, type TestTeacher } from '../testing/harness';
import { threadBetween, twoTalking } from './testing/talk';

const server = await testServer();

const badgeOf = async (who: TestTeacher) =>
  (await who.get('/conversations/unread')).body.unreadCount;

const alertsOf = (who: TestTeacher) => who.getAll('/notifications');

it('shows the last message and a first name, and no more of the other', async () => {
  const { ana, blas, say } = await twoTalking(server);
  await say(ana, 'Hola');
  const { body: last } = await say(blas, 'Buenas');
  const list = await ana.getAll('/conversations');
  expect(list).toMatchObject([
    {
      memberUids: [ana.uid, blas.uid].sort(),
      other: { uid: blas.uid, name: 'Blas' },
      lastMessage: { text: 'Buenas', isMine: false },
      lastMessageAt: last.sentAt,
      state: 'open',
    },
  ]);
  expect(JSON.stringify(list)).not.toMatch(/Ensayo|@/);
});

it('pages by latest activity, and sums the badge over all', async () => {
  const ana = await server.teacher();
  const threads = [];
  for (let count = 0; count < 3; count++) {
    const other = await server.teacher({ profile: null });
    threads.push({ other, ...(await threadBetween(server, other, ana)) });
  }
  for (const index of [1, 2, 0, 1])
    await threads[index].say(threads[index].other, 'Hola');
  expect(await ana.getAll('/conversations?limit=2')).toMatchObject([
    { id: threads[1].id, unreadCount: 2, other: { name: 'Docente' } },
    { id: threads[0].id, unreadCount: 1 },
    { id: threads[2].id, unreadCount: 1 },
  ]);
  expect(await badgeOf(ana)).toBe(4);
});

it('can hide a conversation from its recipient until it has a message', async () => {
  const { ana, blas, say } = await twoTalking(server);
  const inUse = '/conversations?hideUnused=true';
  expect(await ana.getAll(inUse)).toHaveLength(1);
  expect(await blas.getAll(inUse)).toHaveLength(0);
  expect(await blas.getAll('/conversations')).toHaveLength(1);
  await say(ana, 'Hola');
  expect(await blas.getAll(inUse)).toHaveLength(1);
});

it('counts as read only what was fetched: replying reads nothing', async () => {
  const { ana, blas, url, say } = await twoTalking(server);
  const { body: first } = await say(blas, 'Hola');
  for (const text of ['1', '2', '3']) await say(ana, text);
  await say(blas, 'Cruzado');
  expect(await badgeOf(blas)).toBe(3);
  await blas.get(`${url}?after=${first.id}&limit=2`);
  expect(await badgeOf(blas)).toBe(1);
  await blas.get(url);
  expect([await badgeOf(blas), await badgeOf(ana)]).toEqual([0, 2]);
});

describe('the notification of messages', () => {
  it('is one for all that is unread, without text or name', async () => {
    const { ana, blas, id, say } = await twoTalking(server);
    for (const text of ['Secreto', 'Otro secreto']) await say(ana, text);
    const alerts = await alertsOf(blas);
    expect(alerts).toMatchObject([{ kind: 'message', targetId: id }]);
    expect(JSON.stringify(alerts)).not.toMatch(/secreto|Ana/i);
    expect(await alertsOf(ana)).toEqual([]);
  });

  it('goes once read, and comes again with the next message', async () => {
    const { ana, blas, url, say } = await twoTalking(server);
    await say(ana, 'Hola');
    const [first] = await alertsOf(blas);
    await blas.get(url);
    expect(await alertsOf(blas)).toEqual([]);
    await say(ana, '¿Sigues ahí?');
    expect(await blas.getAll(`/notifications?after=${first.id}`)).toHaveLength(
      1
    );
  });

  it.each([
    ['swap', { swaps: false }, 0],
    ['swap', { rides: false }, 1],
    ['route', { rides: false }, 0],
    ['route', { swaps: false }, 1],
  ] as const)(
    'about a %s, with %o, comes %i times',
    async (type, notify, n) => {
      const [ana, eva] = [
        await server.teacher(),
        await server.teacher({ notify }),
      ];
      await (await threadBetween(server, ana, eva, type)).say(ana, 'Hola');
      expect(await alertsOf(eva)).toHaveLength(n);
      expect(await badgeOf(eva)).toBe(1);
    }
  );
});
