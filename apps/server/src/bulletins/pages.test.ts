import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { testServer } from '../testing/harness';
import { calls } from './tables';
import { call, titles } from './testing/bulletins';

const { ctx, teacher } = await testServer();
const editor = await teacher({ editor: true });
const ana = await teacher();

const firstPage = async (query = '', who = ana) =>
  (await who.get(`/calls?${query}`)).body;
const listed = async (query = '', who = ana) =>
  titles((await firstPage(query, who)).items);

it('shows every change to a page that was already served, whoever makes it', async () => {
  const post = async (title: string) =>
    (await editor.post('/calls', call({ title }))).body.id;
  const first = await post('Primera');
  expect(await listed()).toEqual(['Primera']);
  expect(await listed()).toEqual(['Primera']);
  expect((await firstPage('limit=1')).nextCursor).toBeNull();

  const second = await post('Segunda');
  expect(await listed()).toEqual(['Segunda', 'Primera']);
  expect(await listed('limit=1')).toEqual(['Segunda']);
  expect((await firstPage('limit=1')).nextCursor).not.toBeNull();

  await ctx.db
    .update(calls)
    .set({ title: 'Corregida' })
    .where(eq(calls.id, first));
  expect(await listed()).toEqual(['Segunda', 'Corregida']);

  await editor.patch(`/calls/${second}`, { status: 'draft' });
  expect(await listed('', editor)).toEqual(['Segunda', 'Corregida']);
  expect(await listed()).toEqual(['Corregida']);
});
