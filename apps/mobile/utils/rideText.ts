import { t } from 'i18next';
import { addDays, type Day } from '@trayecto/domain/common/day';
import type { Booking } from '@trayecto/domain/rides/booking';
import { formatEuros } from '@trayecto/domain/rides/cost';
import type { Leg, Route } from '@trayecto/domain/rides/route';
import { departureTime, legsOf } from '@trayecto/domain/rides/timetable';
import { capitalise, formatDay } from './format';

export const WEEKDAYS = [1, 2, 3, 4, 5] as const;

export const dotted = (...parts: (string | null)[]): string =>
  parts.filter(Boolean).join(' · ');

/** `Lun 18 ene` */
export const shortDay = (day: Day): string =>
  capitalise(formatDay(day, 'EEE d MMM'));

const A_SUNDAY = '2023-01-01';

/** `Lun` for 1. */
export const weekdayName = (weekday: number): string =>
  capitalise(formatDay(addDays(A_SUNDAY, weekday), 'EEE'));

/** `Ida 07:30` */
export const legAt = (leg: Leg, time: string): string =>
  `${t(`rides.direction.${leg}`)} ${time}`;

export const timesOf = (route: Route): string =>
  dotted(
    ...legsOf(route.direction).map(leg => legAt(leg, departureTime(route, leg)))
  );

export function weekdaysOf({ weekdays }: Route): string {
  if (weekdays.length === WEEKDAYS.length) return t('rides.everyWeekday');
  return WEEKDAYS.filter(day => weekdays.includes(day))
    .map(weekdayName)
    .join(', ');
}

export const costOf = ({ costPerTrip }: Route): string =>
  costPerTrip === 0
    ? t('rides.noCost')
    : t('rides.cost', { euros: formatEuros(costPerTrip) });

export const destinationOf = ({
  schoolName,
  municipalityName,
}: Route): string =>
  municipalityName && !schoolName.includes(municipalityName)
    ? `${schoolName} (${municipalityName})`
    : schoolName;

export function originOf({ originLabel: origin, stops }: Route): string {
  const others = stops
    .map(stop => stop.label)
    .filter(label => label !== origin);
  return others.length > 0
    ? t('rides.via', { origin, stops: others.join(', ') })
    : t('rides.from', { origin });
}

export function journeyOf({
  schoolName,
  stopLabel,
  direction,
}: Booking): string {
  if (!schoolName) return t('rides.route.deleted');
  const stop = stopLabel ?? t('rides.booking.stopGone');
  const [from, to] =
    direction === 'return' ? [schoolName, stop] : [stop, schoolName];
  return t('rides.booking.journey', { from, to });
}
