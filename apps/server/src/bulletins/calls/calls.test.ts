import { beforeEach, describe, expect, it } from 'vitest';
import { testServer } from '../../testing/harness';
import { calls } from '../tables';
import { call, titles, WEDNESDAY } from '../testing/bulletins';

const { ctx, clock, teacher } = await testServer();
const editor = await teacher({ editor: true });
const ana = await teacher();

const post = async overrides =>
  (await editor.post('/calls', call(overrides))).body;
const listed = async (query = '', who = ana) =>
  titles(await who.getAll(`/calls?${query}`));

beforeEach(async () => void (await ctx.db.delete(calls)));

describe('writing a call', () => {
  it("takes the contract's fields, and works out the badge itself", async () => {
    const input = call({ publishedOn: WEDNESDAY, isTueThu: true });
    const { status, body } = await editor.post('/calls', input);
    expect(status).toBe(201);
    expect(body).toMatchObject({ ...input, isTueThu: false, closesAt: null });
    expect((await ana.get(`/calls/${body.id}`)).body).toEqual(body);
  });

  it('counts 00:30 on a Thursday in Madrid as Thursday', async () => {
    clock.set('2027-01-13T23:30:00Z');
    expect(await post({ publishedOn: undefined })).toMatchObject({
      publishedOn: '2027-01-14',
      isTueThu: true,
    });
  });

  it('changes only what a correction names', async () => {
    const first = await post({ closesAt: '2027-01-15T14:00:00+01:00' });
    expect(first.closesAt).toBe('2027-01-15T13:00:00.000Z');
    const patch = { title: 'Corregida', province: null };
    const { body } = await editor.patch(`/calls/${first.id}`, patch);
    expect(body).toEqual({ ...first, ...patch });
    expect(await listed('q=corregida&province=41')).toEqual(['Corregida']);
    expect(await listed('q=vacantes')).toEqual([]);
  });

  it.each([
    ['title', { title: '  ' }],
    ['title', { title: 'a\0b' }],
    ['summary', { summary: 'a'.repeat(10_001) }],
    ['category', { category: 'otra' }],
    ['province', { province: '99' }],
    ['publishedOn', { publishedOn: '2027-02-30' }],
    ['closesAt', { closesAt: '2027-01-13T22:59:00Z' }],
    ['closesAt', { closesAt: '0000-01-15T10:00:00Z' }],
  ])('refuses a bad %s (%#)', async (field, overrides) => {
    expect(await post(overrides)).toMatchObject({ code: 'INVALID', field });
  });
});

describe('drafts', () => {
  it('are the default, and only editors see them', async () => {
    const { id } = await post({ title: 'Borrador', status: undefined });
    await post({ title: 'Pública' });
    expect(await listed()).toEqual(['Pública']);
    expect(await listed('q=borrador')).toEqual([]);
    expect((await ana.get(`/calls/${id}`)).status).toBe(404);
    expect(await listed('', editor)).toEqual(['Pública', 'Borrador']);
    expect(await listed('status=draft', editor)).toEqual(['Borrador']);
  });

  it('are published or discarded several at once, sparing what is published', async () => {
    const ids = [];
    for (const title of ['a', 'b', 'c'])
      ids.push((await post({ title, status: 'draft' })).id);
    const review = async (action, chosen) =>
      (await editor.post('/calls/review', { action, ids: chosen })).body;
    expect(await review('publish', ids.slice(0, 2))).toEqual({ count: 2 });
    expect(await review('discard', ids)).toEqual({ count: 1 });
    expect(await listed('', editor)).toEqual(['b', 'a']);
    expect((await editor.patch(`/calls/${ids[2]}`, {})).status).toBe(404);
  });
});

it('keeps everyone but editors out of editing', async () => {
  const { id } = await post({});
  const review = { action: 'discard', ids: [id] };
  const answers = [
    await ana.post('/calls', call()),
    await ana.patch(`/calls/${id}`, { status: 'draft' }),
    await ana.post('/calls/review', review),
    await ana.get('/calls?status=draft'),
    await ana.post('/news', {}),
    await ana.patch(`/news/${id}`, {}),
    await ana.post('/news/review', review),
    await ana.get('/news?status=draft'),
    await ana.get('/sources'),
  ];
  expect(answers.map(answer => answer.status)).toEqual(answers.map(() => 403));
});

it("filters by category and province, with everyone's calls in each", async () => {
  await post({ title: 'Todas', province: undefined, category: 'exam' });
  await post({ title: 'Sevilla', province: '41' });
  await post({ title: 'Antigua', publishedOn: '2020-01-01' });
  await post({ title: 'Futura', publishedOn: '2030-01-01' });
  expect(await listed()).toEqual(['Futura', 'Sevilla', 'Todas', 'Antigua']);
  expect(await listed('province=41')).toEqual(['Sevilla', 'Todas']);
  expect(await listed('province=41&category=exam')).toEqual(['Todas']);
  expect(await listed('category=job_pool')).toEqual([]);
});
