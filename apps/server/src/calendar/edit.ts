import type {
  Holiday,
  HolidayInput,
  HolidayPatch,
} from '@trayecto/domain/calendar/holiday';
import { provinceOfMunicipality } from '@trayecto/domain/catalogue/provinces';
import { and, eq, isNull } from 'drizzle-orm';
import type { Db } from '../platform/database/types';
import { conflict, notFound } from '../platform/errors';
import type { Bundled } from './bundled';
import { localHoliday, NO_SUCH_HOLIDAY, townDayOf } from './localHoliday';
import { holidayEdits } from './tables';
import { townOf } from './town';

/** Over a bundled day, which has no name of its own, this names it. */
export async function addHoliday(
  db: Db,
  input: HolidayInput
): Promise<Holiday> {
  const { date, name } = input;
  const municipality = townOf(input);
  const province = provinceOfMunicipality(municipality);
  const [stored] = await db
    .insert(holidayEdits)
    .values({ municipality, date, province, name })
    .onConflictDoUpdate({
      target: [holidayEdits.municipality, holidayEdits.date],
      set: { name },
      setWhere: isNull(holidayEdits.name),
    })
    .returning();
  if (!stored)
    throw conflict('DUPLICATE', 'Ese municipio ya tiene un festivo ese día.');
  return localHoliday(stored, name);
}

/** Marks a day as no holiday, and gives the holiday that it was. */
async function strikeOut(
  tx: Db,
  bundled: Bundled,
  id: string
): Promise<Holiday> {
  const day = townDayOf(id);
  const unedited = bundled.get(id);
  if (unedited) {
    const struck = await tx
      .insert(holidayEdits)
      .values({ ...day, province: provinceOfMunicipality(day.municipality) })
      .onConflictDoNothing()
      .returning();
    if (struck.length > 0) return unedited;
  }
  const isThatDay = and(
    eq(holidayEdits.municipality, day.municipality),
    eq(holidayEdits.date, day.date)
  );
  const [edit] = await tx
    .select()
    .from(holidayEdits)
    .where(isThatDay)
    .for('update');
  if (!edit?.name) throw notFound(NO_SUCH_HOLIDAY);
  await tx.update(holidayEdits).set({ name: null }).where(isThatDay);
  return localHoliday(day, edit.name);
}

export async function removeHoliday(
  db: Db,
  bundled: Bundled,
  id: string
): Promise<void> {
  await db.transaction(tx => strikeOut(tx, bundled, id));
}

/** A holiday that moves to another day or town gets that day's id. */
export function correctHoliday(
  db: Db,
  bundled: Bundled,
  id: string,
  patch: HolidayPatch
): Promise<Holiday> {
  return db.transaction(async tx => {
    const old = await strikeOut(tx, bundled, id);
    return addHoliday(tx, {
      municipality: patch.locality ? null : old.municipality,
      date: old.date,
      name: old.name,
      ...patch,
    });
  });
}
