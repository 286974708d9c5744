import { sql } from 'drizzle-orm';
import type { Db } from '../../platform/database/types';

/** Every row of every table in every schema, as JSON text, by table. */
export async function everyRow(db: Db) {
  const { rows: tables } = await db.execute<{ name: string }>(sql`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema') order by 1`);
  const byTable: Record<string, string[]> = {};
  for (const { name } of tables) {
    const { rows } = await db.execute<{ json: string }>(
      sql`select to_jsonb(each_row)::text as json from ${sql.raw(name)} each_row order by 1`
    );
    byTable[name] = rows.map(({ json }) => json);
  }
  return byTable;
}

export async function tablesHolding(db: Db, pattern: RegExp) {
  return Object.entries(await everyRow(db))
    .filter(([, rows]) => rows.some(row => pattern.test(row)))
    .map(([name]) => name);
}
