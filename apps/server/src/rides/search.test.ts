import { describe, expect, it } from 'vitest';
import { seedSchools } from '../local/samples/schools';
import { findMunicipality } from '../places/municipalities';
import { testServer } from '../testing/harness';
import { DURCAL, MONDAY, refusal, ridesOf } from './testing/rides';

const { ctx, teacher } = await testServer();
await seedSchools(ctx);
const ride = ridesOf({ teacher });
const ana = await teacher({ profile: null });

function from(code: string) {
  const { name, lat, lng } = findMunicipality(code)!;
  return {
    originLabel: name,
    stops: [{ label: name, lat, lng, offsetMin: 0 }],
  };
}

const rides = {
  toMotril: await ride({
    schoolName: 'CEIP Ejemplo de la Costa',
    departTime: '08:00',
  }),
  toSalobrena: await ride({
    ...from('29067'),
    schoolName: 'Aula del Peñón',
    municipality: '18173',
    direction: 'to_school',
    weekdays: [2],
    departTime: '07:10',
  }),
  fromMotril: await ride({
    ...from('18140'),
    schoolName: 'I.E.S. Ejemplo del Puerto',
    direction: 'to_school',
    departTime: '07:00',
  }),
  unplaced: await ride({
    ...from('41091'),
    schoolName: 'I.E.S. La Rosaleda 100%',
    departTime: '07:20',
  }),
};

const nameOf = ({ id }) =>
  Object.keys(rides).find(name => rides[name].route.id === id);
const find = async (query: Record<string, unknown>, who = ana) =>
  (await who.getAll(`/routes?${new URLSearchParams(query as never)}`)).map(
    nameOf
  );

it.each([
  { q: 'motril' },
  { place: '18140' },
  { q: 'c.e.i.p. ejemplo costa' },
  { place: '99000002' },
])(
  'lists for %j the routes that end there, then near, then those that stop near',
  async query => {
    for (const limit of [1, 50])
      expect(await find({ ...query, limit })).toEqual([
        'toMotril',
        'toSalobrena',
        'fromMotril',
      ]);
  }
);

it.each(['IES la rosaleda 100%', 'ROSALEDA', 'rosal', 'ies rosaleda'])(
  'finds a school that is in no directory by "%s"',
  async q => expect(await find({ q })).toEqual(['unplaced'])
);

it.each(['%', '_', 'rosario', 'ceip rosaleda', 'Huelva'])(
  'finds nothing for "%s"',
  async q => expect(await find({ q })).toEqual([])
);

it('finds routes that pass near a point, and that also suit a destination', async () => {
  const near = { lat: DURCAL.lat + 0.05, lng: DURCAL.lng };
  expect(await find(near)).toEqual(['toMotril']);
  expect(await find({ ...near, q: 'motril' })).toEqual(['toMotril']);
  expect(await find({ ...near, q: 'rosaleda' })).toEqual([]);
  expect(await find({ lat: DURCAL.lat, lng: DURCAL.lng + 0.15 })).toEqual([]);
});

describe('with no place', () => {
  it.each([
    [{ limit: 1 }, ['fromMotril', 'toSalobrena', 'unplaced', 'toMotril']],
    [
      { q: '', lat: '', lng: '', date: MONDAY },
      ['fromMotril', 'unplaced', 'toMotril'],
    ],
    [{ direction: 'return' }, ['unplaced', 'toMotril']],
    [{ direction: 'both' }, ['unplaced', 'toMotril']],
    [{ date: '2027-01-12' }, ['unplaced', 'toMotril']],
    [{ date: '2027-01-12', direction: 'to_school' }, []],
    [{ date: '2027-01-11' }, []],
    [{ date: '2027-01-16' }, []],
  ])('lists by time what is yet to leave for %j', async (query, names) => {
    expect(await find(query)).toEqual(names);
  });

  it('gives the seats of the day asked for, or else of the next trip', async () => {
    await rides.fromMotril.accepted();
    const first = async (query: string) =>
      (await ana.get(`/routes?${query}`)).body.items[0];
    expect(await first('')).toMatchObject({ date: '2027-01-13', freeSeats: 3 });
    expect(await first(`date=${MONDAY}`)).toMatchObject({
      date: MONDAY,
      freeSeats: 2,
    });
  });
});

it.each([
  'lat=37',
  'lat=norte&lng=0',
  'lat=91&lng=0',
  'date=2027-02-30',
  'place=0',
  'cursor=roto',
])('refuses %s', async query =>
  expect(await ana.get(`/routes?${query}`)).toMatchObject(
    refusal(400, 'INVALID')
  )
);

it('hides a driver and a passenger from each other after a block', async () => {
  const [eva, { driver, url, ask }] = [await teacher(), rides.unplaced];
  await driver.post('/blocks', { uid: eva.uid });
  expect(await find({ q: 'rosaleda' }, eva)).toEqual([]);
  expect([(await eva.get(url)).status, (await ask(eva)).status]).toEqual([
    404, 404,
  ]);
});

it('follows an edit', async () => {
  await rides.unplaced.edit({ schoolName: 'IES El Olivar' });
  expect([await find({ q: 'rosaleda' }), await find({ q: 'olivar' })]).toEqual([
    [],
    ['unplaced'],
  ]);
});
