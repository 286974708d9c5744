import type { Holiday } from '@trayecto/domain/calendar/holiday';
import {
  findProvince,
  provinceOfMunicipality,
} from '@trayecto/domain/catalogue/provinces';
import { isDay, type Day } from '@trayecto/domain/common/day';
import { findMunicipality } from '../places/municipalities';
import { notFound } from '../platform/errors';

/** A town has one holiday a day at most, so the two identify it. */
export interface TownDay {
  municipality: string;
  date: Day;
}

export const NO_SUCH_HOLIDAY = 'Ese festivo local ya no existe.';

export const idOf = ({ municipality, date }: TownDay): string =>
  `${municipality}-${date}`;

export function townDayOf(id: string): TownDay {
  const [, municipality, date = ''] = /^(\d{5})-(.+)$/.exec(id) ?? [];
  if (!municipality || !isDay(date)) throw notFound(NO_SUCH_HOLIDAY);
  return { municipality, date };
}

export function localHoliday(day: TownDay, name: string): Holiday {
  const { municipality, date } = day;
  const province = provinceOfMunicipality(municipality);
  return {
    id: idOf(day),
    date,
    name,
    scope: 'local',
    region: findProvince(province)?.region ?? null,
    province,
    locality: findMunicipality(municipality)?.name ?? municipality,
    municipality,
  };
}
