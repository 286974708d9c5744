import { provinceOfMunicipality } from '@trayecto/domain/catalogue/provinces';
import { addDays } from '@trayecto/domain/common/day';
import type { OwnOffer, PostKind } from '@trayecto/domain/swaps/offer';
import { fold } from '@trayecto/domain/common/text';
import { addRecord } from '../../career/records/edit';
import { createClock, DAY_MS } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { saveOffer } from '../../swaps/offer/change';
import { seedConversation } from './conversation';
import { ensureSampleTeacher } from './ensureTeacher';
import { SAMPLE_TEACHERS, type SampleTeacher } from './teachers';

type Post = [
  school: string,
  municipality: string,
  wants: string[],
  note?: string,
];

/** A listed teacher and the colleagues in their specialty; the first is a match. */
interface Circle {
  teacher: SampleTeacher;
  postKind: PostKind;
  post: Post;
  home: string;
  /** By the first colleague; each later one has served two more. */
  yearsServed: number;
  colleagues: Record<string, Post>;
}

// prettier-ignore
const CIRCLES: Circle[] = [
  {
    teacher: SAMPLE_TEACHERS.permanent,
    postKind: 'definitive',
    post: ['de la Vega', '18087', ['41', '11']],
    home: '41091',
    yearsServed: 16,
    colleagues: {
      Marta: ['del Aljarafe', '41093', ['18', '29'], 'Centro tranquilo, con horario de mañana.'],
      Javier: ['de la Bahía', '11028', ['18']],
      Rocío: ['de la Campiña', '41039', ['29', '14']],
      Pablo: ['de la Serranía', '29084', ['18', '04']],
      Inés: ['del Olivar', '14007', ['21']],
      Manuel: ['de Doñana', '21005', ['18']],
      Teresa: ['del Odiel', '21041', ['18', '23']],
    },
  },
  {
    teacher: SAMPLE_TEACHERS.substitute,
    postKind: 'substitute',
    post: ['del Río', '41091', ['14']],
    home: '14021',
    yearsServed: 4,
    colleagues: {
      Sergio: ['de la Subbética', '14038', ['41'], 'Vacante de curso completo.'],
      Nuria: ['de los Pedroches', '14054', ['29', '23']],
      Álvaro: ['de la Axarquía', '29094', ['41']],
      Paula: ['de la Loma', '23092', ['29']],
    },
  },
];

const FACTS = {
  twoYearsInPost: true,
  noSwapInTenYears: true,
  tenYearsToRetirement: true,
  noSwapThisSchoolYear: true,
};

async function publish(
  ctx: Context,
  teacher: SampleTeacher,
  [school, municipality, desiredProvinces, note]: Post,
  extras: { postKind: PostKind; wantedMunicipality?: string }
): Promise<OwnOffer> {
  const { uid } = await ensureSampleTeacher(ctx, teacher);
  return saveOffer(ctx, uid, {
    body: teacher.profile.body,
    specialty: teacher.profile.specialty,
    province: provinceOfMunicipality(municipality),
    currentPost: `I.E.S. Ejemplo ${school}`,
    desiredProvinces,
    municipality,
    note,
    isBilingual: false,
    facts: FACTS,
    ...extras,
  });
}

async function seedCircle(ctx: Context, circle: Circle): Promise<void> {
  const { teacher, postKind, post, home } = circle;
  const own = await publish(ctx, teacher, post, {
    postKind,
    wantedMunicipality: home,
  });
  const offers: OwnOffer[] = [];
  for (const [name, theirs] of Object.entries(circle.colleagues)) {
    const then = ctx.clock.fromNow(-(1 + 3 * offers.length) * DAY_MS);
    const colleague: SampleTeacher = {
      email: `permuta.${fold(name)}@trayecto.test`,
      profile: {
        displayName: `${name} Ejemplo`,
        province: provinceOfMunicipality(theirs[1]),
        body: own.body,
        specialty: own.specialty,
        status: 'active',
      },
    };
    const { uid } = await ensureSampleTeacher(ctx, colleague);
    await addRecord(ctx.db, uid, {
      type: 'service_period',
      schoolName: `I.E.S. Ejemplo ${theirs[0]}`,
      specialty: '',
      startDate: addDays(
        ctx.clock.today(),
        -365 * (circle.yearsServed + 2 * offers.length)
      ),
    });
    const earlier = { ...ctx, clock: createClock(() => +then) };
    offers.push(await publish(earlier, colleague, theirs, { postKind }));
  }
  const match = offers[0]!;
  await seedConversation(
    ctx,
    {
      contextType: 'swap',
      contextId: own.id,
      uid: match.uid,
      otherUid: own.uid,
    },
    [
      'Hola, he visto que nuestras ofertas coinciden. ¿Sigues buscando?',
      '¡Hola! Sí, me interesa mucho. ¿Qué grupos tienes este curso?',
      'Dos de 3.º de ESO y uno de Bachillerato. ¿Lo hablamos esta semana?',
    ]
  );
}

/** Matches, chains of three and four, a hint and a conversation for two teachers. */
export async function seedSwaps(ctx: Context): Promise<void> {
  for (const circle of CIRCLES) await seedCircle(ctx, circle);
}
