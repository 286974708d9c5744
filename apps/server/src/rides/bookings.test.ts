import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { testServer } from '../testing/harness';
import { MONDAY, noticesOf, refusal, ridesOf, statesOf } from './testing/rides';

const { teacher, clock } = await testServer();
const ride = ridesOf({ teacher });
beforeEach(() => clock.set('2027-01-12T09:00:00Z'));

const BAD_TRANSITION = refusal(409, 'BAD_TRANSITION');

describe('asking for a seat', () => {
  it('goes from request to answer to cancellation, with notices that name nobody', async () => {
    const { driver, accepted } = await ride();
    const { passenger, id } = await accepted();
    expect(await driver.getAll('/bookings?role=driver')).toMatchObject([
      {
        id,
        state: 'accepted',
        passengerName: 'Pablo',
        stopLabel: 'Dúrcal',
        pickupTime: '07:55',
      },
    ]);
    await passenger.patch(`/bookings/${id}`, { state: 'cancelled' });
    expect(await noticesOf(passenger)).toEqual([
      'booking_answer: Tienes plaza para la ida del 18/1',
    ]);
    expect(await noticesOf(driver)).toEqual([
      'booking_cancelled: Han cancelado una reserva para la ida del 18/1',
      'booking_request: Te piden plaza para la ida del 18/1',
    ]);
  });

  it.each([
    [{ date: '2027-01-11' }, 'date', 'ya ha salido'],
    [{ date: '2027-01-12' }, 'date', 'ya ha salido'],
    [{ date: '2027-01-13' }, 'date', 'ese día'],
    [{ direction: 'return' }, 'direction', 'ese sentido'],
    [{ direction: 'both' }, 'direction', 'ese sentido'],
  ])('refuses %j with its reason', async (trip, field, reason) => {
    const { ask } = await ride({ direction: 'to_school', weekdays: [1, 2] });
    expect(await ask(await teacher(), trip)).toMatchObject(
      refusal(400, 'INVALID', {
        field,
        message: expect.stringContaining(reason),
      })
    );
  });

  it("refuses one's own route, another route's stop and a route that is not there", async () => {
    const [{ driver, ask }, other] = [await ride(), await ride()];
    expect(await ask(driver)).toMatchObject(refusal(409, 'OWN_ROUTE'));
    expect(
      await ask(other.driver, { stopId: other.route.stops[0].id })
    ).toMatchObject(refusal(400, 'INVALID', { field: 'stopId' }));
    for (const routeId of [randomUUID(), 'ninguna'])
      expect((await ask(other.driver, { routeId })).status).toBe(404);
  });

  it.each(['declined', 'cancelled', 'expired'])(
    'allows one live booking across routes, and another once it is %s',
    async state => {
      const [early, late] = [await ride(), await ride({ departTime: '08:30' })];
      const { passenger, id } = await early.pending();
      expect(await late.ask(passenger)).toMatchObject(
        refusal(409, 'DUPLICATE')
      );
      if (state === 'declined') await early.answer(id, state);
      if (state === 'cancelled')
        await passenger.patch(`/bookings/${id}`, { state });
      if (state === 'expired') clock.set(`${MONDAY}T07:00:00Z`);
      expect((await late.ask(passenger)).status).toBe(201);
      expect(await statesOf(passenger)).toEqual([state, 'pending']);
    }
  );

  it('makes a round trip two bookings, or none', async () => {
    const { driver, ask, accepted } = await ride({ seats: 1 });
    const [ana, eva] = [await teacher(), await teacher()];
    expect((await ask(ana, { direction: 'both' })).body).toMatchObject({
      direction: 'to_school',
      returnBooking: {
        direction: 'return',
        state: 'pending',
        pickupTime: '14:45',
      },
    });
    expect(await noticesOf(driver)).toHaveLength(1);
    await accepted({ direction: 'return' });
    expect(await ask(eva, { direction: 'both' })).toMatchObject(
      refusal(409, 'NO_SEATS', {
        message: 'No quedan plazas para la vuelta del 18/1.',
      })
    );
    expect(await statesOf(eva)).toEqual([]);
  });
});

describe('a booking', () => {
  it('is answered only by the driver, cancelled only by the passenger, and hidden from the rest', async () => {
    const { pending, answer } = await ride();
    const { passenger, id } = await pending();
    const url = `/bookings/${id}`;
    expect(
      (await (await teacher()).patch(url, { state: 'cancelled' })).status
    ).toBe(404);
    expect(await passenger.patch(url, { state: 'accepted' })).toMatchObject(
      BAD_TRANSITION
    );
    for (const state of ['cancelled', 'expired', 'pending'])
      expect(await answer(id, state)).toMatchObject(BAD_TRANSITION);
    await answer(id, 'declined');
    expect(await answer(id, 'accepted')).toMatchObject(BAD_TRANSITION);
  });

  it('cannot be cancelled once the car has left', async () => {
    const { passenger, id } = await (await ride()).accepted();
    clock.set(`${MONDAY}T06:30:00Z`);
    expect(
      await passenger.patch(`/bookings/${id}`, { state: 'cancelled' })
    ).toMatchObject(BAD_TRANSITION);
  });

  it.each([
    ['2027-10-29', '2027-10-29T05:30:00Z'],
    ['2027-11-02', '2027-11-02T06:30:00Z'],
  ])('for 07:30 on %s expires at %s, with no job', async (date, instant) => {
    clock.set(`${date}T00:00:00Z`);
    const { pending, answer } = await ride();
    const { passenger, id } = await pending({ date });
    clock.set(new Date(Date.parse(instant) - 1000).toISOString());
    expect(await statesOf(passenger)).toEqual(['pending']);
    clock.set(instant);
    expect(await statesOf(passenger)).toEqual(['expired']);
    expect(await answer(id, 'accepted')).toMatchObject(BAD_TRANSITION);
  });

  it.each([1, 2, 3, 50])(
    'is listed coming first, then past, in pages of %i',
    async limit => {
      const { ask } = await ride();
      const ana = await teacher();
      for (const day of [13, 14, 15, 18, 19])
        await ask(ana, { date: `2027-01-${day}` });
      clock.set('2027-01-15T20:00:00Z');
      const all = await ana.getAll(`/bookings?role=passenger&limit=${limit}`);
      expect(all.map(booking => +booking.date.slice(8))).toEqual([
        15, 18, 19, 14, 13,
      ]);
    }
  );
});
