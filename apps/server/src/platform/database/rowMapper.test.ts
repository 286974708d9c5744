import { eq, getTableColumns, sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { accounts } from '../../accounts/tables';
import { testServer } from '../../testing/harness';
import { prepared } from './prepared';

const { ctx, teacher } = await testServer();

it("maps rows as Drizzle does, through a hook that Drizzle's drivers still call", async () => {
  const { uid } = await teacher();
  const select = db =>
    db
      .select({ ...getTableColumns(accounts), two: sql`'2'`.mapWith(Number) })
      .from(accounts)
      .where(eq(accounts.uid, uid));
  const query = prepared(db => select(db).prepare('mapped'))(ctx.db);
  expect(await query.execute()).toEqual(await select(ctx.db));

  expect(query.customResultMapper).toBeTypeOf('function');
  query.customResultMapper = () => ['called'];
  expect(await query.execute()).toEqual(['called']);
});
