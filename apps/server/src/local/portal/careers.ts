import type { RecordType } from '@trayecto/domain/career/record';
import { schoolYearOf } from '@trayecto/domain/career/schoolYear';
import { addDays, dayOf, type Day } from '@trayecto/domain/common/day';
import type { Facts } from '../../career/reading/identity';

type School = [name: string, locality: string];

/** Invented schools in real towns. */
const SCHOOLS: School[] = [
  ['41990011 - I.E.S. Ejemplo del Río', 'Sevilla'],
  ['41990022 - I.E.S. Ejemplo de la Campiña', 'Écija'],
  ['11990033 - I.E.S. Ejemplo de la Bahía', 'Puerto Real'],
  ['21990044 - I.E.S. Ejemplo de Doñana', 'Almonte'],
  ['14990055 - I.E.S. Ejemplo del Olivar', 'Baena'],
  ['29990066 - I.E.S. Ejemplo de la Serranía', 'Ronda'],
  ['04990077 - I.E.S. Ejemplo del Poniente', 'El Ejido'],
  ['23990088 - I.E.S. Ejemplo de la Loma', 'Úbeda'],
  ['41990099 - I.E.S. Ejemplo del Aljarafe', 'Tomares'],
  ['18990101 - I.E.S. Ejemplo de la Vega', 'Granada'],
];
const LANGUAGE = '00590004 - LENGUA CASTELLANA Y LITERATURA P.E.S.';
const MATHS = '00590006 - MATEMATICAS P.E.S.';

/** Days after 1 September on which a substitution starts, and its length. */
const SUBSTITUTIONS = [
  [15, 18],
  [41, 25],
  [73, 33],
  [129, 21],
  [157, 46],
  [216, 15],
  [238, 58],
] as const;

const september = (year: number): Day => dayOf(year, 9, 1);

function row(
  type: RecordType,
  school: number,
  specialty: string,
  startDate: Day,
  endDate: Day | null
): Facts {
  const [schoolName, locality] = SCHOOLS[school % SCHOOLS.length]!;
  return { type, schoolName, locality, specialty, startDate, endDate };
}

/**
 * Dates hang from school years, not from today, so that tomorrow's sync finds
 * the same rows. The two latest appointments are not yet listed as service.
 */
export function substituteCareer(today: Day): Facts[] {
  const thisYear = schoolYearOf(today);
  const appointments = [5, 4, 3, 2, 1, 0]
    .map(yearsAgo => thisYear - yearsAgo)
    .flatMap(year =>
      SUBSTITUTIONS.map(([offset, length], index) => {
        const start = addDays(september(year), offset + (year % 4));
        const end = addDays(start, length - ((year * (index + 1)) % 9));
        return row('assignment', year * 3 + index, LANGUAGE, start, end);
      })
    )
    .filter(({ endDate }) => endDate! < today);
  return [
    ...appointments,
    ...appointments
      .slice(0, -2)
      .map<Facts>(one => ({ ...one, type: 'service_period' })),
    ...appointments.slice(-4).map<Facts>(one => ({
      ...one,
      type: 'termination',
      startDate: one.endDate!,
    })),
  ];
}

export function permanentCareer(today: Day): Facts[] {
  const year = schoolYearOf(today);
  const stays: [school: number, from: number, to: number | null][] = [
    [6, 12, 11],
    [7, 11, 9],
    [5, 9, 5],
    [9, 5, null],
  ];
  return stays.flatMap(([school, from, to]) => {
    const start = september(year - from);
    const end = to === null ? null : addDays(september(year - to), -1);
    return [
      row('service_period', school, MATHS, start, end),
      row('post', school, MATHS, start, end),
      ...(end ? [row('termination', school, MATHS, end, end)] : []),
    ];
  });
}

/** On every other login an open period is closed, one row is new and one is gone. */
export function changingCareer(today: Day, logins: number): Facts[] {
  const year = schoolYearOf(today);
  const period = (school: number, yearsAgo: number, isOpen = false): Facts =>
    row(
      'service_period',
      school,
      LANGUAGE,
      september(year - yearsAgo),
      isOpen ? null : dayOf(year - yearsAgo + 1, 6, 30)
    );
  return logins % 2 === 1
    ? [period(1, 3), period(2, 2), period(3, 1, true)]
    : [period(1, 3), period(3, 1), period(4, 0, true)];
}
