import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../platform/clock';
import { testServer, type TestTeacher } from '../testing/harness';
import { notifyAudience, type Audience } from './audience';
import { pruneNotifications } from './inbox';
import { notify, type Notice } from './notify';

const { ctx, clock, teacher } = await testServer();

const tell = (teachers: TestTeacher[], notice: Partial<Notice> = {}) =>
  ctx.db.transaction(tx =>
    notify(
      ctx,
      tx,
      teachers.map(({ uid }) => uid),
      { kind: 'message', title: 'Tienes un mensaje', ...notice }
    )
  );
const broadcast = (audience: Audience, title: string) =>
  ctx.db.transaction(tx =>
    notifyAudience(ctx, tx, audience, {
      kind: audience === 'editors' ? 'drafts' : 'call',
      title,
    })
  );
const listed = async (who: TestTeacher, field: string, query = '') =>
  (await who.getAll(`/notifications?${query}`)).map(item => item[field]);

it("lists a teacher's own, newest first, or oldest first after one", async () => {
  const [ana, eva] = [await teacher({ profile: null }), await teacher()];
  const createdAt = clock.now().toISOString();
  for (const targetId of 'abcde') await tell([ana], { targetId });
  expect((await ana.get('/notifications')).body.items[0]).toEqual({
    id: '5',
    kind: 'message',
    title: 'Tienes un mensaje',
    targetId: 'e',
    createdAt,
  });
  expect(await listed(ana, 'targetId', 'limit=2')).toEqual([...'edcba']);
  expect(await listed(ana, 'targetId', 'limit=2&after=2')).toEqual([...'cde']);
  expect(await listed(ana, 'targetId', 'after=0')).toEqual([...'abcde']);
  expect(await listed(eva, 'id')).toEqual([]);
});

it('obeys the switch of each kind', async () => {
  const ana = await teacher({ notify: { swaps: false } });
  for (const kind of ['swap_match', 'booking_answer', 'message'] as const)
    await tell([ana], { kind });
  expect(await listed(ana, 'kind')).toEqual(['message', 'booking_answer']);
});

it('tells a teacher once for a key, even at the same moment', async () => {
  const [ana, eva] = [await teacher(), await teacher()];
  const once = { dedupeKey: 'match' };
  await Promise.all([tell([ana, ana], once), tell([ana], once)]);
  expect(await tell([ana, eva], once)).toBe(1);
  expect(await listed(ana, 'id')).toHaveLength(1);
});

describe('an audience', () => {
  it('is a province, everyone with calls on, or the editors', async () => {
    const cadiz = await teacher({ province: '11' });
    const muted = await teacher({ province: '11', notify: { calls: false } });
    const editor = await teacher({ province: '23', editor: true });
    expect(await broadcast({ province: '11' }, 'Cádiz')).toBe(1);
    await broadcast({ province: null }, 'Todos');
    await broadcast('editors', 'Borradores');
    expect(await listed(cadiz, 'title')).toEqual(['Todos', 'Cádiz']);
    expect(await listed(muted, 'title')).toEqual([]);
    expect(await listed(editor, 'title')).toEqual(['Borradores', 'Todos']);
  });

  it('numbers without gaps amid other broadcasts, notices and deletions', async () => {
    const all = await Promise.all(
      Array.from({ length: 30 }, () => teacher({ province: '21' }))
    );
    const [leaving, staying] = [all.slice(0, 5), all.slice(5)];
    await Promise.all([
      ...leaving.flatMap(who => [
        broadcast({ province: '21' }, 'Huelva'),
        who.delete('/account'),
        tell(all.toReversed()),
        broadcast({ province: null }, 'Todos'),
      ]),
    ]);
    for (const who of staying)
      expect(await listed(who, 'id', 'after=0')).toEqual(
        Array.from({ length: 15 }, (_, index) => String(index + 1))
      );
  });
});

it('drops old notifications, and never reuses their numbers', async () => {
  const ana = await teacher();
  await tell([ana]);
  clock.advance(91 * DAY_MS);
  await pruneNotifications.run(ctx);
  await tell([ana]);
  expect(await listed(ana, 'id')).toEqual(['2']);
});
