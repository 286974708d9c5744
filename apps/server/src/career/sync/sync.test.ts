import { ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { Parser } from 'htmlparser2';
import { describe, expect, test, vi } from 'vitest';
import { testServer, type TestTeacher } from '../../testing/harness';
import { PortalVisitor } from '../portal/portalVisitor';
import { syncRuns } from '../tables';
import {
  fakePortal,
  HEADER,
  LOGIN_FORM,
  redirect,
  reply,
  table,
  years,
  type Handler,
} from '../testing/fakePortal';
import { tablesPdf } from '../testing/pdf';
import { CREDENTIALS } from '../testing/visit';
import { LEASE_MS, startRun } from './runs';
import { runSync } from './runSync';

const portal = await fakePortal();
const { ctx, clock, teacher, logs } = await testServer({
  env: { PORTAL_URL: portal.origin },
});

const OPEN = ['IES Sur', '01/09/2026', ''];
const CLOSED = ['IES Sur', '01/09/2026', '22/12/2026'];
const OTHER = ['IES Norte', '01/09/2020', '30/09/2020'];

async function sync(who: TestTeacher, rows: string[][], header = HEADER) {
  portal.serve({ '/servicios': table([header, ...rows]) });
  return (await who.post('/sync', CREDENTIALS)).body;
}
const history = (who: TestTeacher) => who.getAll('/service-records');

/** Holds the record page back until the test lets it go. */
function holdPortal() {
  return new Promise<() => void>(reached =>
    portal.serve({
      '/servicios': (response, hit) =>
        reached(() => reply(years(2020))(response, hit)),
    })
  );
}

describe('matching', () => {
  test('an open period that gains its end is updated, and keeps its note and reference', async () => {
    const ana = await teacher();
    expect(await sync(ana, [OPEN, OTHER])).toEqual({ added: 2, updated: 0 });
    expect(await sync(ana, [OTHER, OPEN])).toEqual({ added: 0, updated: 0 });
    const [{ id, externalRef }] = await history(ana);
    await ana.patch(`/service-records/${id}`, { note: 'Tutoría' });
    expect(await sync(ana, [CLOSED, OTHER])).toEqual({ added: 0, updated: 1 });
    expect((await history(ana))[0]).toMatchObject({
      id,
      externalRef,
      source: 'sync',
      endDate: '2026-12-22',
      note: 'Tutoría',
    });
  });

  test("the portal's id is the reference, and follows a corrected row", async () => {
    const ana = await teacher();
    await sync(ana, [['A-1', ...OTHER]], ['Id', ...HEADER]);
    expect(
      await sync(
        ana,
        [['A-1', 'IES Este', '02/09/2020', '']],
        ['Id', ...HEADER]
      )
    ).toEqual({ added: 0, updated: 1 });
    expect(await history(ana)).toMatchObject([
      { externalRef: 'A-1', schoolName: 'IES Este' },
    ]);
  });

  test('ids that are only positions do not move a record', async () => {
    const ana = await teacher();
    await sync(ana, [['1', ...OTHER]], ['Id', ...HEADER]);
    expect(
      await sync(
        ana,
        [
          ['1', ...OPEN],
          ['2', ...OTHER],
        ],
        ['Id', ...HEADER]
      )
    ).toEqual({ added: 1, updated: 0 });
  });

  test('rows alike in all but their end, or in everything, stay apart in any order', async () => {
    const ana = await teacher();
    expect(await sync(ana, [OPEN, CLOSED, CLOSED])).toEqual({
      added: 3,
      updated: 0,
    });
    expect(await sync(ana, [CLOSED, CLOSED, OPEN])).toEqual({
      added: 0,
      updated: 0,
    });
    expect(await sync(ana, [CLOSED, CLOSED, CLOSED])).toEqual({
      added: 0,
      updated: 1,
    });
    expect(
      new Set((await history(ana)).map(record => record.externalRef)).size
    ).toBe(3);
  });

  test("a vanished record is kept and marked until it returns; the teacher's note stays", async () => {
    const ana = await teacher();
    await sync(ana, [OTHER]);
    const [{ id }] = await history(ana);
    await ana.patch(`/service-records/${id}`, { note: 'Mía' });
    await sync(ana, []);
    expect(await history(ana)).toMatchObject([
      {
        missingSince: '2027-01-12',
        missingNote: expect.stringContaining('12/01/2027'),
        note: 'Mía',
      },
    ]);
    await sync(ana, [OTHER]);
    expect(await history(ana)).toMatchObject([
      { id, missingSince: null, missingNote: null, note: 'Mía' },
    ]);
    const runs = await ana.getAll('/sync-runs?limit=2');
    expect(runs.map(run => run.changes[0].kind)).toEqual([
      'returned',
      'missing',
      'added',
    ]);
  });

  test('a synced record takes only a note', async () => {
    const ana = await teacher();
    await sync(ana, [OTHER]);
    const url = `/service-records/${(await history(ana))[0].id}`;
    for (const answer of [
      await ana.patch(url, { note: 'x', endDate: null }),
      await ana.delete(url),
    ])
      expect(answer).toMatchObject({
        status: 409,
        body: { code: 'READ_ONLY' },
      });
  });

  test("a teacher's closing outlasts syncs, until the portal gives the end", async () => {
    const ana = await teacher();
    await sync(ana, [OPEN]);
    const url = `/service-records/${(await history(ana))[0].id}/adjustment`;
    await ana.post(url, { action: 'close', endDate: '2026-09-10' });
    expect(await sync(ana, [OPEN])).toEqual({ added: 0, updated: 0 });
    expect(await history(ana)).toMatchObject([
      { endDate: '2026-09-10', adjustment: 'closed' },
    ]);
    await sync(ana, [CLOSED]);
    expect(await history(ana)).toMatchObject([
      { endDate: '2026-12-22', adjustment: null },
    ]);
  });

  test('a vanished open period is flagged, and can be left out for good', async () => {
    const ana = await teacher();
    const summary = async () =>
      (await ana.get('/service-records/summary')).body;
    await sync(ana, [OPEN, OTHER]);
    await sync(ana, [OTHER]);
    expect(await summary()).toMatchObject({ totalDays: 164, doubtfulCount: 1 });
    await ana.post(
      `/service-records/${(await history(ana))[0].id}/adjustment`,
      { action: 'leave_out' }
    );
    await sync(ana, [OTHER]);
    expect(await summary()).toMatchObject({ totalDays: 30, doubtfulCount: 0 });
  });

  test('a record page that is a PDF is read', async () => {
    const pdf = await tablesPdf([{ rows: [HEADER, OTHER] }], {
      widths: [200, 90, 90],
    });
    portal.serve({ '/servicios': reply(pdf, 200, 'application/pdf') });
    expect((await (await teacher()).post('/sync', CREDENTIALS)).body).toEqual({
      added: 1,
      updated: 0,
    });
  });
});

describe('all or nothing', () => {
  test.each<[string, string | Handler]>([
    ['a page that is not understood', '<h1>Novedades</h1>'],
    ['the login form again', LOGIN_FORM],
    [
      'one row that cannot be read',
      table([HEADER, OPEN, ['IES Este', 'ayer', '']]),
    ],
  ])('%s saves nothing and marks nothing', async (_, page) => {
    const ana = await teacher();
    await sync(ana, [OTHER]);
    const before = await history(ana);
    portal.serve({ '/servicios': page });
    expect(await ana.post('/sync', CREDENTIALS)).toMatchObject({
      status: 502,
      body: { code: 'PORTAL_CHANGED' },
    });
    expect(portal.posts()).toHaveLength(1);
    expect(await history(ana)).toEqual(before);
    expect((await ana.getAll('/sync-runs'))[0]).toMatchObject({
      status: 'failed',
      errorCode: 'PORTAL_CHANGED',
      added: 0,
    });
  });

  test('a run past its deadline never commits', async () => {
    const ana = await teacher();
    const held = holdPortal();
    const answer = ana.post('/sync', CREDENTIALS);
    const release = await held;
    clock.advance(50_000);
    release();
    expect(await answer).toMatchObject({
      status: 504,
      body: { code: 'TIMEOUT' },
    });
    expect(await history(ana)).toEqual([]);
  });

  test('a run that another process gave up for dead never commits', async () => {
    const ana = await teacher();
    const held = holdPortal();
    const answer = ana.post('/sync', CREDENTIALS);
    const release = await held;
    await ctx.db
      .update(syncRuns)
      .set({ status: 'failed' })
      .where(sql`${syncRuns.uid} = ${ana.uid}`);
    release();
    expect((await answer).status).toBe(504);
    expect(await history(ana)).toEqual([]);
  });
});

describe('runs', () => {
  test('a second tap is refused while the first shows its stage, and then its outcome', async () => {
    const [ana, runId] = [await teacher(), randomUUID()];
    const held = holdPortal();
    const first = ana.post('/sync', { ...CREDENTIALS, runId });
    const release = await held;
    expect(await ana.post('/sync', CREDENTIALS)).toMatchObject({
      status: 409,
      body: { code: 'SYNC_RUNNING' },
    });
    expect((await ana.get(`/sync-runs/${runId}`)).body).toMatchObject({
      status: 'running',
      stage: 'reading',
    });
    release();
    await first;
    expect(await ana.getAll('/sync-runs')).toMatchObject([
      { id: runId, status: 'ok', added: 1, errorCode: null },
    ]);
    expect((await (await teacher()).get(`/sync-runs/${runId}`)).status).toBe(
      404
    );
  });

  test('a wrong password tapped five times at once is one login attempt', async () => {
    const ana = await teacher();
    let othersAnswered = () => {};
    const others = new Promise<void>(resolve => (othersAnswered = resolve));
    portal.serve({
      'POST /login': (response, hit) =>
        others.then(() => reply(LOGIN_FORM)(response, hit)),
    });
    const codes: string[] = [];
    const tap = async () =>
      codes.push((await ana.post('/sync', CREDENTIALS)).body.code) === 4 &&
      othersAnswered();
    await Promise.all(Array.from({ length: 5 }, tap));
    expect(codes).toEqual([
      ...Array(4).fill('SYNC_RUNNING'),
      'BAD_CREDENTIALS',
    ]);
    expect(portal.posts()).toHaveLength(1);
    expect(await history(ana)).toEqual([]);
  });

  test('a run left by a crash shows as failed and does not block the next', async () => {
    const [ana, bea] = [await teacher(), await teacher()];
    await Promise.all([startRun(ctx, ana.uid), startRun(ctx, bea.uid)]);
    clock.advance(LEASE_MS);
    expect(await ana.getAll('/sync-runs')).toMatchObject([
      { status: 'failed', errorCode: 'TIMEOUT' },
    ]);
    expect(await sync(bea, [OTHER])).toEqual({ added: 1, updated: 0 });
  });
});

test('a page is parsed outside the server, whose next sync outlives that process', async () => {
  const ana = await teacher();
  const parse = vi.spyOn(Parser.prototype, 'end');
  const fork = vi.spyOn(ChildProcess.prototype as any, 'spawn');
  const visitor = new PortalVisitor();
  const run = () => runSync(ctx, visitor, ana.uid, CREDENTIALS);

  portal.serve({
    '/servicios': () => (fork.mock.contexts[0] as ChildProcess).kill('SIGKILL'),
  });
  await expect(run()).rejects.toMatchObject({ code: 'TIMEOUT' });
  portal.serve({});
  expect(await run()).toEqual({ added: 1, updated: 0 });
  expect(await run()).toEqual({ added: 0, updated: 0 });
  expect(fork).toHaveBeenCalledTimes(2);
  expect(parse).not.toHaveBeenCalled();
  vi.restoreAllMocks();
});

test('credentials reach no table, log or answer, even when the portal echoes them', async () => {
  const ana = await teacher();
  const secrets = { username: 'usuaria-x.y.z', password: 'clave-x.y.z' };
  const echo = Object.values(secrets).join('-');
  const answers = [];
  for (const site of [
    {},
    { 'POST /login': `${echo} incorrecta ${LOGIN_FORM}` },
    { 'POST /login': reply(echo, 500) },
    { 'POST /login': redirect(`http://[${echo}`) },
    { '/servicios': table([HEADER, ['IES', echo, '']]) },
  ]) {
    portal.serve(site);
    answers.push(await ana.post('/sync', secrets));
  }
  const { rows: tables } = await ctx.db.execute<{ name: string }>(
    sql`select schemaname || '.' || quote_ident(tablename) as name from pg_tables where schemaname not in ('pg_catalog', 'information_schema')`
  );
  const stored = [];
  for (const { name } of tables)
    stored.push((await ctx.db.execute(sql.raw(`select * from ${name}`))).rows);
  expect(answers.map(answer => answer.status)).toEqual([
    200, 422, 502, 502, 502,
  ]);
  expect(JSON.stringify(stored)).toContain('IES Sur');
  expect(JSON.stringify([stored, logs, answers])).not.toContain('x.y.z');
});

test('records and runs are exported with the account, and go with it', async () => {
  const ana = await teacher();
  await sync(ana, [OTHER]);
  expect((await ana.get('/account/export')).body).toMatchObject({
    serviceRecords: [{ schoolName: 'IES Norte' }],
    syncRuns: [{ added: 1 }],
  });
  await ana.delete('/account');
  const left = sql`select id from service_records where uid = ${ana.uid} union select id from sync_runs where uid = ${ana.uid}`;
  expect((await ctx.db.execute(left)).rows).toEqual([]);
});
