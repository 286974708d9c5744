import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { ANY_MARK, MESSAGE, OWNER_NAME } from './testing/marks';
import { tablesHolding } from './testing/tables';
import { fullServer } from './testing/world';

const { app, ctx, populate } = await fullServer();
const { db } = ctx;

async function livedIn() {
  const world = await populate();
  await ctx.jobs.drain();
  // A job of the owner's that is still waiting when the account goes.
  await world.owner.post('/auth/forgot', { email: world.owner.email });
  return world;
}
const { owner, partner, calls } = await livedIn();

it('starts from a teacher with a row in every table that refers to teachers', async () => {
  const { rows } = await db.execute<{ name: string }>(sql`
    select distinct 'public.' || conrelid::regclass as name from pg_constraint
    where confrelid = 'accounts'::regclass`);
  const holding = await tablesHolding(db, new RegExp(owner.uid));
  expect(holding).toContain('pgboss.job');
  expect(rows.filter(({ name }) => !holding.includes(name))).toEqual([]);
});

it('exports everything that the teacher wrote', async () => {
  const written = calls
    .filter(({ by }) => by === owner)
    .flatMap(({ body }) => JSON.stringify(body)?.match(ANY_MARK) ?? []);
  const exported = JSON.stringify((await owner.get('/account/export')).body);
  expect(written.length).toBeGreaterThan(0);
  for (const text of [...written, OWNER_NAME, owner.email])
    expect(exported).toContain(text);
  expect(exported).not.toContain(partner.email);
});

it('leaves no id, name, address or text in any table, but for the messages', async () => {
  expect((await owner.delete('/account')).status).toBe(204);
  const traces = new RegExp(
    [
      owner.uid,
      owner.email,
      ...OWNER_NAME.split(' '),
      'SECRETO',
      'PUBLICADO',
    ].join('|')
  );
  expect(await tablesHolding(db, traces)).toEqual([]);
  await ctx.jobs.drain();
  expect(await tablesHolding(db, traces)).toEqual([]);
  expect(await tablesHolding(db, new RegExp(MESSAGE))).toEqual([
    'public.messages',
  ]);
});

it("leaves every list of the teacher's partner readable", async () => {
  for (const { method, url, access } of app.routeTable)
    if (method === 'GET' && !access && !url.includes(':'))
      expect((await partner.get(url)).status, url).toBeLessThan(500);
});
