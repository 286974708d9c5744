import { distanceKm } from '@trayecto/domain/common/geo';
import { expect, it } from 'vitest';
import { testServer } from '../testing/harness';
import { findMunicipality, MUNICIPALITIES } from './municipalities';
import { indexPlaces } from './placeIndex';

const { teacher } = await testServer();
const ana = await teacher({ profile: null });

const search = async (query: Record<string, string>) =>
  (await ana.get(`/places?${new URLSearchParams(query)}`)).body.items;

it.each([
  ['ejido', 'El Ejido'],
  ['Ejido, El', 'El Ejido'],
  ['Ejido (El)', 'El Ejido'],
  ['el ej', 'El Ejido'],
  ['ecija', 'Écija'],
  ['  GRANADA ', 'Granada'],
  ['velez malaga', 'Vélez-Málaga'],
  ['almunecar', 'Almuñécar'],
  ['jerez', 'Jerez de la Frontera'],
  ['puerto santa maria', 'El Puerto de Santa María'],
  ['alicante', 'Alacant/Alicante'],
  ['san sebastian', 'Donostia/San Sebastián'],
  ['la coruña', 'A Coruña'],
  ['hospitalet', "L'Hospitalet de Llobregat"],
])('puts first, for "%s", %s', async (q, name) => {
  expect((await search({ q }))[0].name).toBe(name);
});

it('prefers the given province among equal names', async () => {
  const first = async (province: string) =>
    (await search({ q: 'arroyomolinos', province }))[0].province;
  expect([await first('10'), await first('28')]).toEqual(['10', '28']);
});

it.each(['zzzz', '%', '.*'])('finds nothing for "%s"', async q => {
  expect(await search({ q })).toEqual([]);
});

it.each(['IES la rosaleda', 'i.e.s. rosaleda', 'rosaleda malaga'])(
  'finds a school typed as "%s"',
  q => {
    const schools = ['I.E.S. Rosaleda Alta', 'I.E.S. La Rosaleda'].map(
      name => ({
        ...findMunicipality(name.endsWith('Alta') ? '18087' : '29067')!,
        kind: 'school' as const,
        name,
      })
    );
    expect(indexPlaces(schools).search({ q })[0].name).toBe(
      'I.E.S. La Rosaleda'
    );
  }
);

it('knows all of Andalucía, each town at its centre', () => {
  const andalusian = MUNICIPALITIES.filter(({ province }) =>
    ['04', '11', '14', '18', '21', '23', '29', '41'].includes(province)
  );
  expect(andalusian).toHaveLength(785);
  const jerez = { lat: 36.6817, lng: -6.1378 };
  expect(distanceKm(findMunicipality('11020')!, jerez)).toBeLessThan(1.5);
});
