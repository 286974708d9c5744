import { SHORT_NOTICE } from '@trayecto/domain/legal/disclaimer';
import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { testServer, type TestTeacher } from '../../testing/harness';
import { fakePortal, HEADER, table } from '../testing/fakePortal';
import { CREDENTIALS } from '../testing/visit';

const portal = await fakePortal();
const { teacher } = await testServer({ env: { PORTAL_URL: portal.origin } });

function upload(who: TestTeacher, content: string, query = '', field = 'file') {
  const form = new FormData();
  form.append(field, new Blob([content]), 'hoja.csv');
  return who.post(`/service-records/import${query}`, form);
}
const csv = (...rows: string[]) => ['Centro;Desde;Hasta', ...rows].join('\n');
const history = (who: TestTeacher) => who.getAll('/service-records');
const OPEN = 'IES Sur;01/09/2026;';
const CLOSED = 'IES Sur;01/09/2026;10/09/2026';

test('a preview saves nothing, and confirming can change the type of each table', async () => {
  const ana = await teacher();
  const file = `${csv(CLOSED)}\nDestinos\n${csv(OPEN)}`;
  expect((await upload(ana, file, '?dryRun=true')).body).toMatchObject({
    added: 2,
    updated: 0,
    skipped: 0,
    records: [
      {
        type: 'service_period',
        endDate: '2026-09-10',
        outcome: 'added',
        table: 0,
      },
      { type: 'post', table: 1 },
    ],
    tables: [
      { type: 'service_period', count: 1 },
      { type: 'post', count: 1 },
    ],
  });
  expect((await upload(ana, file, '?types=post')).body).toMatchObject({
    code: 'INVALID',
    field: 'types',
  });
  expect(await history(ana)).toEqual([]);
  await upload(ana, file, '?types=assignment,post');
  expect(
    (await history(ana)).map(record => `${record.source} ${record.type}`).sort()
  ).toEqual(['manual assignment', 'manual post']);
});

test('the same file twice at once is imported once; a newer one closes, an older one never reopens', async () => {
  const ana = await teacher();
  const both = await Promise.all([
    upload(ana, csv(OPEN)),
    upload(ana, csv(OPEN)),
  ]);
  expect(both.map(({ body }) => [body.added, body.skipped]).sort()).toEqual([
    [0, 1],
    [1, 0],
  ]);
  expect(
    (await upload(ana, csv('41011129 - I.E.S. SUR;1-sep-26;10-sep-26'))).body
  ).toMatchObject({ added: 0, updated: 1 });
  expect((await upload(ana, csv(OPEN))).body).toMatchObject({
    updated: 0,
    skipped: 1,
  });
  expect(await history(ana)).toMatchObject([{ endDate: '2026-09-10' }]);
});

test('a synced record is skipped, and flagged once a file shows it ended', async () => {
  const ana = await teacher();
  portal.serve({ '/servicios': table([HEADER, OPEN.split(';')]) });
  await ana.post('/sync', CREDENTIALS);
  expect((await upload(ana, csv(OPEN))).body).toMatchObject({
    added: 0,
    skipped: 1,
  });
  await upload(ana, csv(CLOSED));
  expect((await upload(ana, csv(CLOSED))).body).toMatchObject({
    added: 0,
    skipped: 1,
  });
  expect((await ana.get('/service-records/summary')).body.doubtfulCount).toBe(
    1
  );
});

test('a table can be pasted', async () => {
  const text = 'Centro\tDesde\tHasta\nIES Peña\t1/9/24\t';
  expect(
    (await (await teacher()).post('/service-records/import', { text })).body
      .records
  ).toMatchObject([{ schoolName: 'IES Peña', endDate: null }]);
});

test.each([
  ['a bad row', csv(OPEN, 'IES;30/02/2024;'), 422, /^Fila 3: .*no existe/],
  ['no rows', csv(), 422, /ninguna fila/],
  ['over 5,000 rows', csv(...Array(5001).fill(OPEN)), 413, /5\.000 filas/],
  ['over 5 MB', csv(OPEN).padEnd(5 * 1024 * 1024 + 1), 413, /5 MB/],
])('a file with %s is refused whole', async (_, file, status, message) => {
  const ana = await teacher();
  expect(await upload(ana, file)).toMatchObject({
    status,
    body: { message: expect.stringMatching(message) },
  });
  expect(await history(ana)).toEqual([]);
});

test('a request without the file names the field', async () => {
  const ana = await teacher();
  const cutShort = {
    method: 'POST',
    url: '/service-records/import',
    headers: { 'content-type': 'multipart/form-data; boundary=b' },
    payload:
      '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nCentro',
  } as const;
  for (const answer of [
    await ana.post('/service-records/import'),
    await upload(ana, csv(OPEN), '', 'other'),
    await ana.request(cutShort),
  ])
    expect(answer).toMatchObject({ status: 400, body: { field: 'file' } });
});

test('an export holds no formula, carries the notice and imports back unchanged', async () => {
  const [ana, bea] = [await teacher(), await teacher()];
  const texts = [
    '=1+1',
    '+34 "Peña"; sur',
    '-',
    '@x',
    "'=a",
    'Total',
    'Hasta',
    '<table>',
    'IES  Sur',
  ];
  const types = ['service_period', 'post', 'assignment', 'termination'];
  for (const [index, text] of texts.entries())
    await ana.post('/service-records', {
      type: types[index % 4],
      schoolName: text,
      specialty: text,
      locality: text,
      note: `${text}\n  dos`,
      startDate: `202${index}-09-01`,
      endDate: index % 3 ? `202${index}-09-30` : null,
    });
  await ana.post(`/service-records/${(await history(ana))[0].id}/adjustment`, {
    action: 'leave_out',
  });

  const { body: file, headers } = await ana.get('/service-records/export');
  const cells = parse(file, {
    bom: true,
    delimiter: ';',
    relax_column_count: true,
  }).flat();
  expect(headers['content-type']).toBe('text/csv; charset=utf-8');
  expect(file).toMatch(/^\ufeffTipo de registro;Centro;.*\r\n/);
  expect(cells).toContain(SHORT_NOTICE);
  expect(cells.filter(cell => /^[=+\-@]/.test(cell))).toEqual([]);

  expect((await upload(ana, file)).body).toMatchObject({
    added: 0,
    updated: 0,
    skipped: texts.length,
  });
  await upload(bea, file);
  expect(await history(bea)).toEqual(
    (await history(ana)).map(record => ({
      ...record,
      id: expect.any(String),
      uid: bea.uid,
    }))
  );
});
