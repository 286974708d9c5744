import type { RouteInput } from '@trayecto/domain/rides/route';
import { nextDepartures } from '@trayecto/domain/rides/timetable';
import { findMunicipality } from '../../places/municipalities';
import { DAY_MS } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { changeBooking } from '../../rides/changeBooking';
import { requestSeat } from '../../rides/requestSeat';
import { createRoute } from '../../rides/saveRoute';
import { seedConversation } from './conversation';
import { ensureSampleTeacher } from './ensureTeacher';
import { SAMPLE_TEACHERS, type SampleTeacher } from './teachers';

/** `stops` are municipality codes, each with its minutes from the start. */
function commute(
  schoolName: string,
  costPerTrip: number,
  stops: [municipality: string, offsetMin: number][]
): RouteInput {
  const towns = stops.map(([code, offsetMin]) => {
    const { name, lat, lng } = findMunicipality(code)!;
    return { label: name, lat, lng, offsetMin };
  });
  return {
    originLabel: towns[0]!.label,
    schoolName,
    direction: 'both',
    weekdays: [1, 2, 3, 4, 5],
    departTime: '07:30',
    returnTime: '14:45',
    seats: 3,
    costPerTrip,
    stops: towns,
  };
}

const colleague = (
  name: string,
  email: string,
  province: string
): SampleTeacher => ({
  email: `${email}@trayecto.test`,
  profile: {
    displayName: `${name} Ejemplo`,
    province,
    body: '590',
    specialty: '008',
    status: 'active',
  },
});

/** The sample driver's route, with a passenger and a request, and three more to find. */
export async function seedRides(ctx: Context): Promise<void> {
  const uidOf = async (teacher: SampleTeacher): Promise<string> =>
    (await ensureSampleTeacher(ctx, teacher)).uid;
  const carmen = await uidOf(SAMPLE_TEACHERS.driver);
  const andres = await uidOf(SAMPLE_TEACHERS.permanent);
  const ramiro = await uidOf(colleague('Ramiro', 'viajes1', '18'));
  const otilia = await uidOf(colleague('Otilia', 'viajes2', '41'));
  const fermin = await uidOf(colleague('Fermín', 'viajes3', '18'));

  const toCoast = await createRoute(
    ctx,
    carmen,
    commute('C.E.I.P. Ejemplo de la Costa', 3.5, [
      ['18087', 0],
      ['18021', 10],
      ['18071', 25],
    ])
  );
  const toCity = await createRoute(ctx, ramiro, {
    ...commute('I.E.S. Ejemplo de la Vega', 2.5, [
      ['18122', 0],
      ['18175', 30],
    ]),
    departTime: '07:15',
  });
  await createRoute(
    ctx,
    otilia,
    commute('I.E.S. Ejemplo de la Campiña', 4, [
      ['41091', 0],
      ['41024', 25],
    ])
  );
  await createRoute(ctx, fermin, {
    ...commute('I.E.S. Ejemplo del Altiplano', 3, [['18087', 0]]),
    direction: 'to_school',
    weekdays: [1, 3, 5],
  });

  for (const [passenger, route, isAccepted] of [
    [andres, toCity, true],
    [otilia, toCoast, true],
    [fermin, toCoast, false],
  ] as const) {
    // A day ahead, so that a request is still open when the app is first tried.
    const { date } = nextDepartures(route, ctx.clock.fromNow(DAY_MS)).find(
      each => each.direction === 'to_school'
    )!;
    const ids = await requestSeat(ctx, passenger, {
      routeId: route.id,
      stopId: route.stops.at(-1)!.id,
      date,
      direction: 'to_school',
    });
    if (isAccepted)
      await changeBooking(ctx, route.driverUid, ids[0]!, 'accepted');
  }
  await seedConversation(
    ctx,
    {
      contextType: 'route',
      contextId: toCoast.id,
      uid: fermin,
      otherUid: carmen,
    },
    ['Hola, Carmen. Te he pedido plaza. ¿Dónde paras en Dúrcal?']
  );
}
