import { max } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { prepared } from '../platform/database/prepared';
import type { Db } from '../platform/database/types';
import { found } from '../platform/errors';
import { MUNICIPALITIES } from './municipalities';
import { indexPlaces, type PlaceIndex } from './placeIndex';
import { schoolPlace } from './schools';
import { schools } from './tables';

const latestRevision = prepared(db =>
  db
    .select({ revision: max(schools.revision) })
    .from(schools)
    .prepare('schools_revision')
);

async function readIndex(db: Db): Promise<PlaceIndex> {
  const rows = await db.select().from(schools).orderBy(schools.code);
  const places = rows.flatMap(row => schoolPlace(row) ?? []);
  return indexPlaces([...MUNICIPALITIES, ...places]);
}

const indexes = new WeakMap<
  Db,
  { revision: number | null; index: Promise<PlaceIndex> }
>();

/**
 * Every municipality and school. The index is kept in memory, and built again
 * once any process has imported schools.
 */
export async function placeDirectory({ db }: Context): Promise<PlaceIndex> {
  const { revision } = found(await latestRevision(db).execute());
  const kept = indexes.get(db);
  if (kept?.revision === revision) return kept.index;
  const index = readIndex(db);
  indexes.set(db, { revision, index });
  index.catch(() => indexes.delete(db));
  return index;
}
