import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import pg from 'pg';
import { wrapPglite } from '../platform/database/embedded';
import { digest } from '../platform/digest';
import { MIGRATIONS_DIR } from '../platform/paths';

/** When set, the tests run on this PostgreSQL server and not on PGlite. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

const CACHE_DIR = join(import.meta.dirname, '../../../../.cache');

/** Making a cluster takes seconds, so test files share a dump of a migrated one. */
async function migratedDump() {
  const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR });
  const lockfile = fs.readFileSync(join(CACHE_DIR, '../package-lock.json'));
  const key = digest(JSON.stringify(migrations) + lockfile);
  const file = join(CACHE_DIR, `database-${key}.tar`);
  if (!fs.existsSync(file)) {
    const client = await PGlite.create();
    await wrapPglite(client).migrate();
    const dump = await client.dumpDataDir('none');
    await client.close();
    const draft = `${file}.${randomUUID()}`;
    fs.mkdirSync(CACHE_DIR, { recursive: true });
    fs.writeFileSync(draft, Buffer.from(await dump.arrayBuffer()));
    fs.renameSync(draft, file);
  }
  return new Blob([fs.readFileSync(file)]);
}

export async function memoryDatabase() {
  return wrapPglite(await PGlite.create({ loadDataDir: await migratedDump() }));
}

async function administer(statement: string) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database on the test server. */
export async function scratchPostgres() {
  const name = `trayecto_test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = new URL(POSTGRES_URL!);
  url.pathname = name;
  return {
    url: url.href,
    drop: () => administer(`drop database ${name} with (force)`),
  };
}
