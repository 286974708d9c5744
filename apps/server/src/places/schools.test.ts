import { readFileSync } from 'node:fs';
import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import { testServer } from '../testing/harness';
import { findMunicipality } from './municipalities';
import { readSchools } from './readSchools';
import { saveSchools } from './schools';

const { ctx, teacher } = await testServer();
const ana = await teacher();

const published = readFileSync(
  new URL('testing/directory.csv', import.meta.url),
  'utf8'
);
const read = (file: string | Buffer) => readSchools(Buffer.from(file));
const search = async (q: string) =>
  (await ana.get(`/places?${new URLSearchParams({ q })}`)).body.items;

describe('reading the directory', () => {
  const fromExcel = published
    .replace('; bajo', '')
    .replace(/"0?/g, '')
    .replaceAll('\n', '\r\n');

  it('keeps the public schools, without a point that is far from its town', () => {
    const { schools, notPublic } = read(published);
    expect(notPublic).toBe(1);
    expect(schools.map(({ code, lat }) => [code, lat])).toEqual([
      ['04990001', 36.7815],
      ['29990002', 36.7332],
      ['04990003', 36.8143],
      ['18990005', 37.3008],
      ['14990006', null],
    ]);
  });

  it.each([
    ['in Windows-1252', iconv.encode(published, 'windows-1252')],
    [
      'saved by Excel, without quotes or leading zeros',
      iconv.encode(fromExcel, 'windows-1252'),
    ],
    [
      'as Unicode text',
      iconv.encode(fromExcel.replaceAll(';', '\t'), 'utf-16'),
    ],
    [
      'with commas and decimal points',
      published.replace(/(\d),(\d)/g, '$1.$2').replaceAll('";"', '","'),
    ],
    [
      'under a title, with empty rows',
      `\ufeffsep=;\nDirectorio\n\n${published};;;\n\n`,
    ],
    ['twice over', published + published],
  ])('reads the same %s', (_way, file) => {
    expect(read(file).schools).toEqual(read(published).schools);
  });

  it.each([
    ['', 'Missing columns: codigo'],
    ['<html>No encontrado</html>', 'not the school directory'],
    [published.replace('D_TIPO', 'TIPO'), 'Missing columns: D_TIPO.'],
    [published.slice(0, -12), 'Row 7'],
    [
      published.replace('"29067"', '"29999"'),
      'Row 3: "29999" is no municipality',
    ],
    [published.replace('29990002', '3,0E+07'), 'Row 3: "3,0E+07" is not'],
    [
      published.replace('"C/ Ficticia, 2; bajo"', 'C/ Ficticia, 2; bajo'),
      'Row 3 has 14 cells',
    ],
    [published.replaceAll('Público', 'PÃºblico'), 'accents'],
  ])('refuses a bad file with the cause (%#)', (file, cause) => {
    expect(() => read(file)).toThrow(cause);
  });
});

describe('a running server', () => {
  it('sees an import, and the next one, which removes nothing', async () => {
    expect(await search('cigueña')).toEqual([]);
    const { schools } = read(published);
    expect(await saveSchools(ctx.db, schools)).toEqual({ added: 5, known: 0 });
    const { lat, lng } = findMunicipality('14023')!;
    expect(await search('cigueña')).toMatchObject([
      { kind: 'school', code: '14990006', province: '14', lat, lng },
    ]);

    const renamed = { ...schools[4], name: 'La Garza Real' };
    expect(await saveSchools(ctx.db, [renamed])).toEqual({
      added: 0,
      known: 1,
    });
    expect(await search('cigueña')).toEqual([]);
    expect(await search('garza real')).toHaveLength(1);
  });

  it('prefers a name and its town to a longer name in that town', async () => {
    const school = read(published).schools[1];
    await saveSchools(ctx.db, [
      { ...school, code: '29990010', name: 'Los Álamos II' },
      { ...school, code: '29990011', name: 'Los Álamos' },
    ]);
    expect((await search('ies alamos malaga'))[0].code).toBe('29990011');
  });

  it.each([
    ['ejido', 'El Ejido'],
    ['eoi ejido', 'E.O.I. El Ejido'],
    ['IES la rosaleda', 'I.E.S. La Rosaleda'],
    ['instituto rosaleda', 'I.E.S. La Rosaleda'],
    ['29990002', 'I.E.S. La Rosaleda'],
    ['rosaleda aguadulce', 'E.I. La Rosaleda'],
    ['arte guadix', 'Escuela de Arte (Guadix)'],
  ])('puts first, for "%s", %s', async (q, name) => {
    await saveSchools(ctx.db, read(published).schools);
    expect((await search(q))[0].name).toBe(name);
  });
});
