import { expect, it } from 'vitest';
import { testServer } from '../../testing/harness';
import { call, THURSDAY, WEDNESDAY } from '../testing/bulletins';
import { announceCall } from './announce';

const { ctx, teacher } = await testServer();
const editor = await teacher({ editor: true });
const ana = await teacher();

const post = async overrides =>
  (await editor.post('/calls', call(overrides))).body.id;
const patch = (id, changes) => editor.patch(`/calls/${id}`, changes);

async function notices(id: string, who = ana) {
  await ctx.jobs.drain();
  const all = await who.getAll('/notifications');
  return all.filter(notice => notice.targetId === id);
}

it('tells the teachers of its province who have calls on', async () => {
  const inSevilla = await teacher({ province: '41' });
  const silenced = await teacher({
    notify: { calls: false, rides: true, swaps: true },
  });
  const local = await post({});
  const general = await post({ province: null, publishedOn: '2024-09-03' });
  expect(await notices(local)).toMatchObject([
    { kind: 'call', title: 'Vacantes y sustituciones' },
  ]);
  expect(await notices(local, inSevilla)).toEqual([]);
  expect(await notices(general, inSevilla)).toHaveLength(1);
  expect(await notices(local, silenced)).toEqual([]);
  expect(await notices(general, silenced)).toEqual([]);
});

it('says nothing on other days, unless the editor asks', async () => {
  const other = { publishedOn: WEDNESDAY };
  expect(await notices(await post(other))).toEqual([]);
  expect(
    await notices(await post({ ...other, notifyAnyway: true }))
  ).toHaveLength(1);

  const id = await post({ ...other, status: 'draft', notifyAnyway: true });
  expect(await notices(id)).toEqual([]);
  const review = { action: 'publish', ids: [id], notifyAnyway: true };
  await editor.post('/calls/review', review);
  expect(await notices(id)).toHaveLength(1);
});

it('tells them when a wrong date is corrected to a Thursday', async () => {
  const id = await post({ publishedOn: WEDNESDAY });
  await patch(id, { publishedOn: THURSDAY });
  expect(await notices(id)).toHaveLength(1);
});

it('sends nothing more after a correction, or a withdrawal and republication', async () => {
  const id = await post({});
  expect(await notices(id)).toHaveLength(1);
  const newcomer = await teacher();
  await patch(id, { title: 'Corregida', notifyAnyway: true });
  await patch(id, { status: 'draft' });
  await ctx.jobs.drain();
  await patch(id, { status: 'published' });
  expect(await notices(id)).toHaveLength(1);
  expect(await notices(id, newcomer)).toEqual([]);
});

it('holds the notification of a call withdrawn in time for its republication', async () => {
  const id = await post({});
  await patch(id, { status: 'draft' });
  expect(await notices(id)).toEqual([]);
  await patch(id, { status: 'published' });
  expect(await notices(id)).toHaveLength(1);
});

it('tells each once when editors race, and when the job runs again after a crash', async () => {
  const id = await post({ status: 'draft' });
  await Promise.all([
    patch(id, { status: 'published' }),
    patch(id, { status: 'published' }),
    editor.post('/calls/review', { action: 'publish', ids: [id] }),
  ]);
  await Promise.all([ctx.jobs.drain(), announceCall.run(ctx, { id })]);
  await announceCall.run(ctx, { id });
  expect(await notices(id)).toHaveLength(1);
});

it('shortens a title that no notification could show', async () => {
  const [notice] = await notices(await post({ title: '😀'.repeat(400) }));
  expect(notice.title).toBe(`${'😀'.repeat(79)}…`);
});
