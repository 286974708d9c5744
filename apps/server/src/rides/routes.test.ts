import { describe, expect, it } from 'vitest';
import { testServer } from '../testing/harness';
import {
  DURCAL,
  GRANADA,
  noticesOf,
  refusal,
  ridesOf,
  ROUTE,
  statesOf,
} from './testing/rides';

const { teacher } = await testServer();
const ride = ridesOf({ teacher });
const ana = await teacher({ profile: null });

describe('publishing a route', () => {
  it('needs no profile, and gives the stops in order', async () => {
    const { status, body } = await ana.post('/routes', ROUTE);
    expect(status).toBe(201);
    expect(body).toMatchObject({
      ...ROUTE,
      driverUid: ana.uid,
      status: 'open',
    });
    expect(body.stops.map(stop => [stop.order, stop.routeId])).toEqual([
      [0, body.id],
      [1, body.id],
    ]);
  });

  it.each([
    ['2,50', 2.5],
    ['2.50', 2.5],
    [' 2,5 € ', 2.5],
    [0, 0],
    [19.99, 19.99],
    ['50', 50],
  ])('reads a cost of %j', async (costPerTrip, euros) => {
    expect((await ride({ costPerTrip })).route.costPerTrip).toBe(euros);
  });

  it.each([
    ...['', 'gratis', '2,505', '1.000', 2.505, -1, 50.01, null].map(cost => [
      'costPerTrip',
      cost,
    ]),
    ['seats', 0],
    ['seats', 9],
    ['weekdays', []],
    ['weekdays', [6]],
    ['departTime', '7:30'],
    ['departTime', null],
    ['returnTime', null],
    ['returnTime', '07:00'],
    ['schoolName', '  '],
    ['municipality', '99999'],
    ['stops', []],
    ['stops', [...ROUTE.stops].reverse()],
    ['stops', [{ ...GRANADA, lat: 91, offsetMin: 0 }]],
  ])('refuses %s = %j', async (field: string, value) => {
    expect(
      await ana.post('/routes', { ...ROUTE, [field]: value })
    ).toMatchObject(
      refusal(400, 'INVALID', { field: expect.stringContaining(field) })
    );
  });

  it.each([
    { departTime: '15:00', returnTime: null },
    { departTime: null, returnTime: '15:00' },
    { departTime: '07:30', returnTime: '15:00' },
  ])('times a route that only returns from %j', async times => {
    const { route } = await ride({ direction: 'return', ...times });
    expect(route.trips).toEqual([
      { direction: 'return', time: '15:00', freeSeats: 3 },
    ]);
  });

  it("shows others the driver's first name only, and lets them change nothing", async () => {
    const { url } = await ride();
    const { body } = await ana.get(url);
    expect(body.driverName).toBe('Carmen');
    expect(JSON.stringify(body)).not.toMatch(/Conductora|@/);
    for (const answer of [
      await ana.put(url, ROUTE),
      await ana.delete(url),
      await ana.post(`${url}/close`),
    ])
      expect(answer.status).toBe(404);
  });

  it("pages through a driver's own routes, closed ones last", async () => {
    const { driver, url } = await ride({ departTime: '06:00' });
    for (const departTime of ['08:00', '07:00'])
      await driver.post('/routes', { ...ROUTE, departTime });
    await driver.post(`${url}/close`);
    const own = await driver.getAll('/routes/mine?limit=1');
    expect(own.map(route => route.departTime)).toEqual([
      '07:00',
      '08:00',
      '06:00',
    ]);
  });
});

describe('editing a route', () => {
  const onlyGranada = [{ ...GRANADA, offsetMin: 0 }];

  it.each([
    [{ seats: 1 }, 'menos de 2 plazas'],
    [{ stops: onlyGranada }, 'la parada «Dúrcal»'],
    [
      { stops: [{ ...GRANADA, label: 'Dúrcal', offsetMin: 0 }] },
      'la parada «Dúrcal»',
    ],
    [{ weekdays: [2] }, 'ese día'],
    [{ direction: 'return' }, 'ese sentido'],
  ])('refuses %j when accepted bookings need it', async (change, reason) => {
    const { accepted, edit, read } = await ride();
    await accepted();
    await accepted();
    expect(await edit(change)).toMatchObject(
      refusal(409, 'HAS_BOOKINGS', { message: expect.stringContaining(reason) })
    );
    expect(await read()).toMatchObject(ROUTE);
  });

  it('keeps bookings on a stop that is reordered or renamed', async () => {
    const { route, accepted, edit } = await ride();
    const { passenger } = await accepted();
    const reordered = await edit({
      stops: [
        { ...DURCAL, offsetMin: 0 },
        { ...GRANADA, offsetMin: 25 },
      ],
    });
    expect(reordered.body.stops[0].id).toBe(route.stops[1].id);
    await edit({ stops: [{ ...route.stops[1], label: 'Dúrcal (plaza)' }] });
    expect(await passenger.getAll('/bookings')).toMatchObject([
      { state: 'accepted', stopLabel: 'Dúrcal (plaza)' },
    ]);
  });

  it('declines the requests for a stop that goes', async () => {
    const { pending, edit } = await ride();
    const { passenger } = await pending();
    expect((await edit({ stops: onlyGranada })).status).toBe(200);
    expect(await statesOf(passenger)).toEqual(['declined']);
    expect(await noticesOf(passenger)).toHaveLength(1);
  });

  it('moves bookings to a new time, and tells only those it affects', async () => {
    const { accepted, pending, edit } = await ride();
    const [going, returning] = [
      await accepted(),
      await pending({ direction: 'return' }),
    ];
    await edit({ departTime: '08:00' });
    expect(await going.passenger.getAll('/bookings')).toMatchObject([
      { departsAt: '2027-01-18T07:00:00.000Z', pickupTime: '08:25' },
    ]);
    expect((await noticesOf(going.passenger))[0]).toContain('ha cambiado');
    expect(await noticesOf(returning.passenger)).toEqual([]);
  });
});
