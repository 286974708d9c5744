import { matchesSearch } from '@trayecto/domain/bulletins/search';
import { addDays } from '@trayecto/domain/common/day';
import { expect, it } from 'vitest';
import { testServer } from '../testing/harness';
import { calls } from './tables';
import { termsOf } from './terms';
import { call, titles } from './testing/bulletins';

const { ctx, teacher } = await testServer();
const ana = await teacher();

const OLDEST = "Música en l'Alpujarra: 2026/27, año bilingüe";

// Far more rows than the finder reads before it turns to the index.
const rows = Array.from({ length: 2600 }, (_, index) => {
  const extra = `${index % 100 ? '' : ' Informática'}${index < 250 ? ' antigua' : ''}`;
  const row = call({
    title: index === 0 ? OLDEST : `Adjudicación ${index}${extra}`,
    publishedOn: addDays('2020-01-01', Math.floor(index / 7)),
  });
  return { ...row, terms: termsOf(`${row.title} ${row.summary}`, row) };
});
await ctx.db.insert(calls).values(rows);

const search = async (q: string) =>
  titles(await ana.getAll(`/calls?limit=100&q=${encodeURIComponent(q)}`));

it.each([
  'musica',
  'MÚSICA alpu',
  'mu\u0301sica',
  'bilingue año',
  "l'alpujarra",
  '2026/27',
  'música & !(semana:*) | \\',
])('finds the one old call by %s', async q => {
  expect(await search(q)).toEqual([OLDEST]);
});

it.each([
  ['', 2600],
  ['%', 2600],
  ['adjudicacion', 2599],
  ['antigua', 249],
  ['informatica', 25],
  ['antigua informatica', 2],
  ['#published', 0],
])(
  'pages through every match of "%s" once, as the app would',
  async (q, count) => {
    const found = await search(q);
    expect(found).toHaveLength(count);
    expect(found).toEqual(
      titles(
        rows.filter(row => matchesSearch(`${row.title} ${row.summary}`, q))
      ).toReversed()
    );
  }
);

it('refuses a broken cursor and an overlong search', async () => {
  expect((await ana.get('/calls?cursor=roto')).status).toBe(400);
  expect((await ana.get(`/calls?q=${'a'.repeat(101)}`)).status).toBe(400);
});
