import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import pg from 'pg';
import { openLocalServer } from '../../local/localServer';
import { wrapPglite } from '../../platform/database/embedded';
import { MIGRATIONS_DIR } from '../../platform/paths';
import { readSettings } from '../../platform/settings';
import { testClock } from '../../testing/testClock';
import { everyRow } from './tables';

export const RELEASES_DIR = join(import.meta.dirname, 'releases');

/** One SQL script that makes this version's database, holding the samples. */
export async function releaseDump(): Promise<string> {
  const server = await openLocalServer(readSettings({}, 'local'), {
    clock: testClock(),
    database: wrapPglite(await PGlite.create()),
  });
  await server.ctx.jobs.drain();
  const tables = await everyRow(server.ctx.db);
  await server.close();

  const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR });
  const inserts = Object.entries(tables)
    // pg-boss makes and migrates its own tables.
    .filter(([name, rows]) => !name.startsWith('pgboss.') && rows.length > 0)
    .map(([name, rows]) => {
      const json = pg.escapeLiteral(`[\n${rows.join(',\n')}\n]`);
      return `insert into ${name} overriding system value select * from json_populate_recordset(null::${name}, ${json});`;
    });
  return [
    ...migrations.map(({ sql }) => sql.join('')),
    'create schema drizzle;',
    'create table drizzle.__drizzle_migrations (id serial primary key, hash text not null, created_at bigint);',
    // Tables load by name, so foreign keys wait.
    'set local session_replication_role = replica;',
    ...inserts,
    "select setval('drizzle.__drizzle_migrations_id_seq', max(id)) from drizzle.__drizzle_migrations;",
  ].join('\n');
}
