import { anyOf, cappedCount, nearness, warningsOf } from './swapText';

test.each([
  [10, 190, 'Te acerca 190 km a Sevilla'],
  [240, -30, 'Te aleja 30 km de Sevilla'],
  [10, null, 'A 10 km de Sevilla'],
  [0, null, 'En Sevilla, donde quieres estar'],
  [null, null, null],
])('%s km away and %s km closer reads %s', (distanceKm, closerKm, words) => {
  expect(nearness({ distanceKm, closerKm }, 'Sevilla')).toBe(words);
});

test('only known differences are warned of', () => {
  const mine = { postKind: 'definitive', isBilingual: true };
  expect(warningsOf({ postKind: null, isBilingual: null }, mine)).toEqual([]);
  expect(
    warningsOf({ postKind: 'substitute', isBilingual: false }, mine)
  ).toHaveLength(2);
});

test('provinces and counts read as a person would say them', () => {
  expect(anyOf(['41', '11', '21'])).toBe('Sevilla, Cádiz o Huelva');
  expect([99, 100].map(cappedCount)).toEqual(['99', '99+']);
});
