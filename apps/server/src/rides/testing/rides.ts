import type { TestServer, TestTeacher } from '../../testing/harness';

/** The test clock starts on Tuesday 2027-01-12 at 10:00 in Madrid. */
export const MONDAY = '2027-01-18';

export const GRANADA = { label: 'Granada', lat: 37.1882, lng: -3.6067 };
export const DURCAL = { label: 'Dúrcal', lat: 36.9879, lng: -3.566 };

export const ROUTE = {
  originLabel: 'Granada',
  schoolName: 'CEIP Las Dunas',
  direction: 'both',
  weekdays: [1, 2, 3, 4, 5],
  departTime: '07:30',
  returnTime: '14:45',
  seats: 3,
  costPerTrip: 2.5,
  stops: [
    { ...GRANADA, offsetMin: 0 },
    { ...DURCAL, offsetMin: 25 },
  ],
};

export function ridesOf({ teacher }: Pick<TestServer, 'teacher'>) {
  /** A new driver's route, and what tests do with it. */
  return async function ride(changes: object = {}) {
    const driver = await teacher({ displayName: 'Carmen Conductora' });
    const { status, body: route } = await driver.post('/routes', {
      ...ROUTE,
      ...changes,
    });
    if (status !== 201) throw new Error(JSON.stringify(route));
    const url = `/routes/${route.id}`;
    const ask = (passenger: TestTeacher, trip: object = {}) =>
      passenger.post('/bookings', {
        routeId: route.id,
        stopId: route.stops.at(-1).id,
        date: MONDAY,
        direction: 'to_school',
        ...trip,
      });
    const answer = (id: string, state: string) =>
      driver.patch(`/bookings/${id}`, { state });
    const pending = async (trip: object = {}) => {
      const passenger = await teacher({ displayName: 'Pablo Pasajero' });
      return { passenger, id: (await ask(passenger, trip)).body.id as string };
    };
    const accepted = async (trip: object = {}) => {
      const booking = await pending(trip);
      await answer(booking.id, 'accepted');
      return booking;
    };
    const read = async (query = '') =>
      (await driver.get(`${url}?${query}`)).body;
    const edit = (fields: object) =>
      driver.put(url, { ...ROUTE, ...changes, ...fields });
    return { driver, route, url, ask, answer, pending, accepted, read, edit };
  };
}

export const refusal = (status: number, code: string, more: object = {}) => ({
  status,
  body: { code, ...more },
});

export const statesOf = async (who: TestTeacher, role = 'passenger') =>
  (await who.getAll(`/bookings?role=${role}`)).map(booking => booking.state);

export const noticesOf = async (who: TestTeacher) =>
  (await who.getAll('/notifications')).map(
    ({ kind, title }) => `${kind}: ${title}`
  );
