import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { importingServer } from './testing/importing';

const { sites, run, drafts, lastCheck } = await importingServer();

const published = (name: string): Buffer =>
  readFileSync(join(process.env.REFERENCE_DIR ?? '../shared/reference', name));

it("reads BOJA's bulletin 142 of 2026", async () => {
  sites.pages['/boja.xml'] = published('boja-s53-atom.xml');
  await run();
  expect(await drafts('calls')).toMatchObject([
    {
      category: 'assignment',
      province: '41',
      publishedOn: '2026-07-24',
      isTueThu: false,
      sourceRef: 'http://www.juntadeandalucia.es/boja/2026/142/23.html',
    },
  ]);
  expect(await drafts('news')).toEqual([]);
  expect(await lastCheck('boja')).toMatchObject({ outcome: 'ok' });
});

it("reads SIPRI's call of 29 April 2026", async () => {
  const posts = published('sipri-plazas-buscarjson.geojson');
  sites.openSipriCall('29 DE ABRIL DE 2026', posts);
  await run();
  const calls = await drafts('calls');
  expect(calls).toMatchObject(
    Array(8).fill({ publishedOn: '2026-04-29', isTueThu: false })
  );
  const counts = calls.flatMap(call => call.summary.match(/^\d+(?= ×)/gm));
  expect(counts.reduce((total, count) => total + Number(count), 0)).toBe(298);
});
