import { beforeEach, describe, expect, it } from 'vitest';
import { testServer } from '../testing/harness';
import { MONDAY, refusal, ridesOf, statesOf } from './testing/rides';

const { teacher, clock } = await testServer();
const ride = ridesOf({ teacher });
beforeEach(() => clock.set('2027-01-12T09:00:00Z'));

const times = <Item>(count: number, make: () => Promise<Item>) =>
  Promise.all(Array.from({ length: count }, () => make()));
const outcomes = answers =>
  answers.map(({ status, body }) => body.code ?? status).sort();

it('counts accepted bookings only, by date and direction', async () => {
  const { accepted, pending, read } = await ride();
  await accepted();
  await pending();
  await accepted({ date: '2027-03-01', direction: 'return' });
  const free = async (query: string) => (await read(query)).freeSeats;
  expect(await free(`date=${MONDAY}&direction=to_school`)).toBe(2);
  expect(await free(`date=${MONDAY}&direction=return`)).toBe(3);
  expect(await free(`date=${MONDAY}&direction=both`)).toBe(2);
  expect(await free('date=2027-03-01&direction=return')).toBe(2);
  expect(await free('date=2027-01-16')).toBe(0);
});

it('is full while the next occurrence of every weekday is, and blocks no later date', async () => {
  const { accepted, ask, read } = await ride({
    seats: 1,
    direction: 'to_school',
    weekdays: [1, 2],
  });
  await accepted();
  expect((await read()).status).toBe('open');
  // Today's has left, so the next Tuesday is a week away.
  await accepted({ date: '2027-01-19' });
  expect((await read()).status).toBe('full');
  expect(await ask(await teacher())).toMatchObject(refusal(409, 'NO_SEATS'));
  expect((await ask(await teacher(), { date: '2027-01-25' })).status).toBe(201);
  clock.set(`${MONDAY}T06:30:00Z`);
  expect((await read()).status).toBe('open');
});

it('is not full while the way back has a seat', async () => {
  const { accepted, read } = await ride({ seats: 1, weekdays: [1] });
  await accepted();
  expect((await read()).status).toBe('open');
  const { passenger, id } = await accepted({ direction: 'return' });
  expect((await read()).status).toBe('full');
  await passenger.patch(`/bookings/${id}`, { state: 'cancelled' });
  expect((await read()).status).toBe('open');
});

describe('at the same moment', () => {
  it('50 accepts for one seat give exactly one', async () => {
    const { pending, answer } = await ride({ seats: 1 });
    const requests = await times(50, pending);
    const answers = await Promise.all(
      requests.map(({ id }) => answer(id, 'accepted'))
    );
    expect(outcomes(answers)).toEqual([200, ...Array(49).fill('NO_SEATS')]);
  });

  it("one passenger's requests to ten routes give one booking", async () => {
    const [ana, rides] = [await teacher(), await times(10, ride)];
    const answers = await Promise.all(
      rides.map(({ ask }) => ask(ana, { direction: 'both' }))
    );
    expect(outcomes(answers)).toEqual([201, ...Array(9).fill('DUPLICATE')]);
    expect(await statesOf(ana)).toHaveLength(2);
  });

  it('an accept and a closure leave nobody on a closed route', async () => {
    const { driver, url, pending, answer } = await ride({ seats: 8 });
    const requests = await times(8, pending);
    await Promise.all([
      driver.post(`${url}/close`),
      ...requests.map(({ id }) => answer(id, 'accepted')),
    ]);
    expect(await statesOf(driver, 'driver')).toEqual(
      Array(8).fill('cancelled')
    );
  });
});
