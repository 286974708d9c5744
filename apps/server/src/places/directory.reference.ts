import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import iconv from 'iconv-lite';
import { expect, it } from 'vitest';
import { testServer } from '../testing/harness';
import { placeDirectory } from './directory';
import { readSchools } from './readSchools';
import { saveSchools } from './schools';

const folder = process.env.REFERENCE_DIR ?? '../shared/reference';
const bytes = readFileSync(join(folder, 'da_centros.csv'));
const { schools } = readSchools(bytes);

const { ctx } = await testServer();
const saved = await saveSchools(ctx.db, schools);
const directory = await placeDirectory(ctx);

it('loads the 2024/25 directory whole', () => {
  expect(saved.added).toBe(4629);
  expect(schools.filter(school => !school.name)).toHaveLength(25);
  expect(schools.filter(school => school.lat === null)).toMatchObject([
    { code: '14010592' },
  ]);
});

it('reads it the same in Windows-1252', () => {
  const resaved = iconv.encode(
    bytes.toString().replace('\ufeff', ''),
    'windows-1252'
  );
  expect(readSchools(Buffer.from(resaved)).schools).toEqual(schools);
});

it.each([
  ['ejido', '04902'],
  ['ecija', '41039'],
  ['IES la rosaleda', '29005916'],
])('puts first, for "%s", %s', (q, code) => {
  expect(directory.search({ q })[0].code).toBe(code);
});

it('suggests every school among the first two for its name and its town', () => {
  const missed = schools.filter(({ code }) => {
    const { name, municipality, municipalityName } = directory.withCode(code)!;
    const found = directory.search({ q: `${name} ${municipalityName}` });
    return !found
      .slice(0, 2)
      .some(each => each.name === name && each.municipality === municipality);
  });
  expect(missed.map(school => school.code)).toEqual([]);
}, 120_000);
