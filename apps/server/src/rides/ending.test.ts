import { beforeEach, describe, expect, it } from 'vitest';
import { testServer } from '../testing/harness';
import { MONDAY, noticesOf, refusal, ridesOf, statesOf } from './testing/rides';

const { teacher, clock } = await testServer();
const ride = ridesOf({ teacher });
const ana = await teacher();
beforeEach(() => clock.set('2027-01-12T09:00:00Z'));

const CLOSED = expect.stringMatching(/^route_closed/);
const listed = async () => (await ana.getAll('/routes')).map(route => route.id);

describe('deleting a route', () => {
  it('is refused with a future accepted booking, but not once it has left', async () => {
    const { driver, url, accepted } = await ride();
    const { passenger } = await accepted();
    expect(await driver.delete(url)).toMatchObject(
      refusal(409, 'HAS_BOOKINGS')
    );
    clock.set(`${MONDAY}T06:30:00Z`);
    expect((await driver.delete(url)).status).toBe(204);
    expect((await ana.get(url)).status).toBe(404);
    expect(await statesOf(passenger)).toEqual(['accepted']);
  });

  it('cancels its requests and tells who made them', async () => {
    const { driver, url, pending } = await ride();
    const { passenger } = await pending();
    await driver.delete(url);
    expect(await statesOf(passenger)).toEqual(['cancelled']);
    expect(await noticesOf(passenger)).toEqual([CLOSED]);
  });
});

it('closes a route: cancels, tells each passenger once, and takes nothing more', async () => {
  const { driver, route, url, ask, accepted, edit } = await ride();
  const { passenger } = await accepted();
  await ask(passenger, { direction: 'return' });
  for (let tap = 0; tap < 2; tap++)
    expect((await driver.post(`${url}/close`)).body.status).toBe('closed');
  expect(await statesOf(passenger)).toEqual(['cancelled', 'cancelled']);
  expect(await noticesOf(passenger)).toEqual([
    CLOSED,
    expect.stringMatching(/^booking_answer/),
  ]);
  expect(await listed()).not.toContain(route.id);
  expect(await ask(ana)).toMatchObject(refusal(409, 'ROUTE_CLOSED'));
  expect(await edit({})).toMatchObject(refusal(409, 'ROUTE_CLOSED'));
  expect((await driver.delete(url)).status).toBe(204);
});

describe('deleting an account', () => {
  it("cancels a driver's bookings, and leaves the passengers nothing of the route", async () => {
    const { driver, route, accepted } = await ride();
    const { passenger } = await accepted();
    expect((await driver.delete('/account')).status).toBe(204);
    expect(await listed()).not.toContain(route.id);
    expect(await passenger.getAll('/bookings')).toMatchObject([
      {
        state: 'cancelled',
        routeId: null,
        driverName: null,
        schoolName: null,
        stopLabel: null,
      },
    ]);
    expect((await noticesOf(passenger))[0]).toEqual(CLOSED);
    expect((await (await ride()).ask(passenger)).status).toBe(201);
  });

  it("frees a passenger's seats and tells the driver", async () => {
    const { driver, accepted, ask } = await ride({ seats: 1 });
    await (await accepted()).passenger.delete('/account');
    expect((await noticesOf(driver))[0]).toMatch(/^booking_cancelled/);
    expect(await statesOf(driver, 'driver')).toEqual([]);
    expect((await ask(await teacher())).status).toBe(201);
  });
});

it('exports routes and bookings', async () => {
  const { driver, route } = await ride();
  const { body: booking } = await (await ride()).ask(driver);
  expect((await driver.get('/account/export')).body).toMatchObject({
    routes: [{ id: route.id }],
    bookings: [{ id: booking.id }],
  });
});
