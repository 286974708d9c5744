import { beforeEach, expect, it } from 'vitest';
import { testServer } from '../../testing/harness';
import { news } from '../tables';
import { newsItem, titles } from '../testing/bulletins';

const { ctx, teacher } = await testServer();
const editor = await teacher({ editor: true });
const ana = await teacher();

const post = async overrides =>
  (await editor.post('/news', newsItem(overrides))).body;
const listed = async (query = '') => titles(await ana.getAll(`/news?${query}`));

beforeEach(async () => void (await ctx.db.delete(news)));

it("takes the contract's fields, and notifies nobody", async () => {
  const { status, body } = await editor.post('/news', newsItem());
  expect(status).toBe(201);
  expect(body).toEqual({ id: expect.any(String), ...newsItem() });
  expect((await ana.get(`/news/${body.id}`)).body).toEqual(body);
  await ctx.jobs.drain();
  expect(await ana.getAll('/notifications')).toEqual([]);
});

it('lists the newest first, and searches the full text without accents', async () => {
  await post({ title: 'Hoy', publishedAt: undefined });
  await post({ title: 'Primera', body: 'Plan de formación' });
  await post({ title: 'Segunda' });
  expect(await listed('limit=1')).toEqual(['Hoy', 'Segunda', 'Primera']);
  expect(await listed('q=FORMACION')).toEqual(['Primera']);
});

it('publishes, corrects, withdraws and discards', async () => {
  const { id } = await post({ status: 'draft' });
  const review = action => editor.post('/news/review', { action, ids: [id] });
  expect(await listed()).toEqual([]);
  await review('publish');
  await editor.patch(`/news/${id}`, { title: 'Corregida' });
  expect(await listed('q=corregida')).toEqual(['Corregida']);
  await editor.patch(`/news/${id}`, { status: 'draft' });
  expect((await ana.get(`/news/${id}`)).status).toBe(404);
  await review('discard');
  expect(await editor.getAll('/news')).toEqual([]);
});
