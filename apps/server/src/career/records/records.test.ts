import { filterRecords } from '@trayecto/domain/career/filters';
import { expect, test } from 'vitest';
import { testServer, type TestTeacher } from '../../testing/harness';
import { daysServedToDate } from './list';

const { ctx, clock, teacher } = await testServer();

const add = (
  who: TestTeacher,
  startDate: string,
  endDate: string | null,
  more = {}
) =>
  who.post('/service-records', {
    type: 'service_period',
    schoolName: 'IES Sur',
    specialty: 'Inglés',
    startDate,
    endDate,
    ...more,
  });
const summary = async (who: TestTeacher) =>
  (await who.get('/service-records/summary')).body;

test('overlapping periods count once', async () => {
  const ana = await teacher();
  await add(ana, '2024-09-01', '2024-09-10');
  await add(ana, '2024-09-05', '2024-09-15');
  expect(await summary(ana)).toMatchObject({
    totalDays: 15,
    daysToDate: 15,
    estimate: { years: 0, months: 0, days: 15 },
  });
});

test('days to date stop at today, and an empty history has none to tell', async () => {
  const ana = await teacher();
  expect(await daysServedToDate(ctx, ana.uid)).toBeNull();
  await add(ana, '2027-01-01', '2027-01-31');
  expect(await summary(ana)).toMatchObject({ totalDays: 31, daysToDate: 12 });
  expect(await daysServedToDate(ctx, ana.uid)).toBe(12);
});

test('a manual record is created, edited field by field and deleted, by its owner alone', async () => {
  const [ana, bea] = [await teacher(), await teacher()];
  const created = await add(ana, '2024-09-01', '2024-09-10', {
    note: 'Nota',
    source: 'sync',
  });
  expect(created).toMatchObject({
    status: 201,
    body: {
      source: 'manual',
      externalRef: null,
      missingSince: null,
      locality: null,
    },
  });
  const url = `/service-records/${created.body.id}`;
  for (const answer of [
    await bea.get(url),
    await bea.patch(url, { note: 'x' }),
    await bea.delete(url),
    await bea.post(`${url}/adjustment`, { action: 'leave_out' }),
  ])
    expect(answer.status).toBe(404);
  expect((await ana.patch(url, {})).body).toEqual(created.body);
  await ana.patch(url, { endDate: null });
  expect((await ana.get(url)).body).toEqual({ ...created.body, endDate: null });
  expect((await ana.delete(url)).status).toBe(204);
  expect(await ana.getAll('/service-records')).toEqual([]);
});

test('impossible dates are refused by field, also when only one end is edited', async () => {
  const ana = await teacher();
  expect((await add(ana, '2025-02-29', null)).body).toMatchObject({
    code: 'INVALID',
    field: 'startDate',
  });
  expect((await add(ana, '2025-02-02', '2025-02-01')).body).toMatchObject({
    code: 'INVALID',
    field: 'endDate',
  });
  const { id } = (await add(ana, '2025-02-01', '2025-02-02')).body;
  expect(
    (await ana.patch(`/service-records/${id}`, { startDate: '2025-03-01' }))
      .status
  ).toBe(400);
});

test("a record shows in every year it touches, as in the app's own filter", async () => {
  const ana = await teacher();
  await add(ana, '2020-09-01', '2022-06-30');
  await add(ana, '2024-09-01', null, { type: 'post' });
  await add(ana, '2022-06-30', null, { type: 'termination' });
  await add(ana, '2028-09-01', null);
  const { items } = (await ana.get('/service-records/all')).body;
  for (const [filter, count] of [
    [{}, 4],
    [{ year: 2021 }, 1],
    [{ year: 2022 }, 2],
    [{ year: 2023 }, 0],
    [{ year: 2027 }, 1],
    [{ year: 2028 }, 1],
    [{ schoolYear: 2019 }, 0],
    [{ schoolYear: 2021, type: 'termination' }, 1],
  ] as const) {
    const found = await ana.getAll(
      `/service-records?limit=1&${new URLSearchParams(filter as Record<string, string>)}`
    );
    expect(found).toHaveLength(count);
    expect(found).toEqual(filterRecords(items, filter, clock.today()));
  }
});

test('uncovered appointments become periods with one call, however often it is made', async () => {
  const ana = await teacher();
  await add(ana, '2024-09-01', '2024-09-10', { type: 'assignment' });
  await add(ana, '2024-09-01', '2024-09-10', { type: 'post' });
  const { id } = (
    await add(ana, '2025-09-01', '2025-09-05', { type: 'assignment' })
  ).body;
  expect(await summary(ana)).toMatchObject({ totalDays: 0, uncoveredCount: 3 });
  expect(
    (await ana.post('/service-records/cover', { recordIds: [id] })).body
  ).toEqual({ added: 1 });
  const answers = await Promise.all([
    ana.post('/service-records/cover'),
    ana.post('/service-records/cover', {}),
  ]);
  expect(answers.map(answer => answer.body.added).sort()).toEqual([0, 1]);
  expect(await summary(ana)).toMatchObject({
    totalDays: 15,
    uncoveredCount: 0,
  });
});

test('closing a period can be undone, and needs an open period and a possible day', async () => {
  const ana = await teacher();
  const adjust = (id: string, body: object) =>
    ana.post(`/service-records/${id}/adjustment`, body);
  const open = (await add(ana, '2027-01-01', null)).body;
  const closed = (await add(ana, '2020-01-01', '2020-01-01')).body;
  expect(
    (await adjust(open.id, { action: 'close', endDate: '2026-01-01' })).status
  ).toBe(400);
  expect(
    (await adjust(closed.id, { action: 'close', endDate: '2026-01-01' })).body
      .code
  ).toBe('NOT_OPEN');
  await adjust(open.id, { action: 'close', endDate: '2027-01-02' });
  expect((await summary(ana)).totalDays).toBe(3);
  expect((await adjust(open.id, { action: 'undo' })).body).toEqual(open);
});

test('with no portal address, sync says so', async () => {
  const ana = await teacher();
  expect((await ana.get('/sync/options')).body).toEqual({
    available: false,
    practiceAccounts: [],
  });
  expect(
    (await ana.post('/sync', { username: 'a', password: 'b' })).body.code
  ).toBe('PORTAL_DOWN');
});
