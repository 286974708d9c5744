import fs from 'node:fs';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { expect, it, onTestFinished } from 'vitest';
import { SAMPLE_PASSWORD, SAMPLE_TEACHERS } from '../local/samples/teachers';
import { wrapPglite } from '../platform/database/embedded';
import { openDatabase } from '../platform/database/open';
import { createLog } from '../platform/log';
import { MIGRATIONS_DIR } from '../platform/paths';
import { readSettings } from '../platform/settings';
import { openServer } from '../server';
import { clientOf } from '../testing/client';
import { scratchStorage } from '../testing/scratch';
import { testClock } from '../testing/testClock';
import { releaseDump, RELEASES_DIR } from './testing/releaseDump';

const released = fs.existsSync(RELEASES_DIR)
  ? fs.readdirSync(RELEASES_DIR)
  : [];

it.each([
  ['the code as it stands', releaseDump],
  ...released.map(name => [
    name,
    () => fs.readFileSync(join(RELEASES_DIR, name), 'utf8'),
  ]),
])(
  'opens and serves a database made by %s',
  async (_name, dump: () => string | Promise<string>) => {
    const settings = readSettings(await scratchStorage(), 'local');
    const database = settings.DATABASE_URL
      ? await openDatabase(settings, createLog(settings))
      : wrapPglite(await PGlite.create());
    await database.executeSql(await dump());

    const { rows: applied } = await database.executeSql(
      'select hash from drizzle.__drizzle_migrations order by id'
    );
    expect(
      readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR })
        .slice(0, applied.length)
        .map(({ hash }) => ({ hash })),
      'A released migration must never change: add another'
    ).toEqual(applied);

    const clock = testClock();
    const { app, close } = await openServer(settings, { clock, database });
    onTestFinished(close);
    const { email, profile } = SAMPLE_TEACHERS.permanent;
    const { body: session } = await clientOf(app, clock).post('/auth/login', {
      email,
      password: SAMPLE_PASSWORD,
    });
    const teacher = clientOf(app, clock, session.token);
    const { version } = (await teacher.get('/disclaimer')).body;
    await teacher.post('/account/disclaimer', { disclaimerVersion: version });

    expect((await teacher.get('/profile')).body).toMatchObject(profile);
    const summary = (await teacher.get('/service-records/summary')).body;
    expect(summary.totalDays).toBeGreaterThan(0);
    for (const { method, url } of app.routeTable)
      if (method === 'GET')
        expect((await teacher.get(url)).status, url).toBeLessThan(500);
    expect((await teacher.delete('/account')).status).toBe(204);
  },
  180_000
);
