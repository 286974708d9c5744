import { fold } from '@trayecto/domain/common/text';
import { count, sql } from 'drizzle-orm';
import type { Db } from '../platform/database/types';
import { offeredValues } from '../platform/database/upsert';
import { found } from '../platform/errors';
import { findMunicipality } from './municipalities';
import type { IndexedPlace } from './placeIndex';
import { schools, type School } from './tables';

const ROWS_PER_INSERT = 1000;

/** How teachers write the common kinds. The rest are shown in full. */
const INITIALS: Record<string, string> = {
  'colegio de educacion infantil y primaria': 'C.E.I.P.',
  'colegio de educacion primaria': 'C.E.P.R.',
  'colegio publico rural': 'C.P.R.',
  'instituto de educacion secundaria': 'I.E.S.',
  'escuela infantil': 'E.I.',
  'escuela oficial de idiomas': 'E.O.I.',
  'centro de educacion permanente': 'C.E.P.E.R.',
  'seccion de educacion permanente': 'S.E.P.',
  'centro especifico de educacion especial': 'C.E.E.E.',
  'centro publico integrado de formacion profesional': 'C.P.I.F.P.',
  'instituto provincial de educacion permanente': 'I.P.E.P.',
};

/** A school with no name goes by its locality; one with no point, by its town's. */
export function schoolPlace(school: School): IndexedPlace | undefined {
  const { code, kind, name, locality } = school;
  const town = findMunicipality(school.municipality);
  const shownKind = INITIALS[fold(kind)] ?? kind;
  return (
    town && {
      ...town,
      kind: 'school',
      code,
      name: name ? `${shownKind} ${name}` : `${kind} (${locality})`,
      lat: school.lat ?? town.lat,
      lng: school.lng ?? town.lng,
      shortName: name,
      otherWords: `${kind} ${locality} ${code}`,
    }
  );
}

const countSchools = async (db: Db): Promise<number> =>
  found(await db.select({ total: count() }).from(schools)).total;

/** Adds and updates by code. It removes none, so a partial file loses nothing. */
export function saveSchools(
  db: Db,
  list: School[]
): Promise<{ added: number; known: number }> {
  return db.transaction(async tx => {
    // One import at a time, so that revisions commit in order.
    await tx.execute(sql`lock table ${schools} in exclusive mode`);
    const before = await countSchools(tx);
    for (let from = 0; from < list.length; from += ROWS_PER_INSERT)
      await tx
        .insert(schools)
        .values(list.slice(from, from + ROWS_PER_INSERT))
        .onConflictDoUpdate({
          target: schools.code,
          set: offeredValues(schools, ['code']),
        });
    const added = (await countSchools(tx)) - before;
    return { added, known: list.length - added };
  });
}
