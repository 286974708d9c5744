import type { RouteSearch } from '@trayecto/domain/rides/route';
import { sql } from 'drizzle-orm';
import { placeDirectory } from '../places/directory';
import { keyWordsOf } from '../places/placeNames';
import type { Context } from '../platform/context';
import { prepared } from '../platform/database/prepared';
import { found, invalid } from '../platform/errors';
import { onlyOne } from './destination';
import {
  EVERY_ROUTE,
  keysNear,
  keysTo,
  schoolKey,
  wordKey,
} from './searchKeys';
import { routeKeys } from './tables';

export interface SearchPlan {
  /** Best first. */
  keys: string[];
  /** A route found by a word must have all these. */
  words: string[];
  /** Every route must also have one of these. */
  passingBy: string[] | null;
}

/** Enough to tell a rare word from one such as "ies". */
const COUNTED_ROUTES = 100;

const rarestKey = prepared(db =>
  db
    .select({ key: sql<string>`candidate` })
    .from(sql`unnest(${sql.placeholder('keys')}::text[]) as candidate`)
    .orderBy(
      sql`(select count(*) from (
        select from ${routeKeys} where key = candidate
        limit ${sql.raw(String(COUNTED_ROUTES))}) as some_routes)`
    )
    .limit(1)
    .prepare('rarest_route_key')
);

async function typedKeys(ctx: Context, q: string): Promise<string[]> {
  const wordKeys = keyWordsOf(q).map(wordKey);
  if (wordKeys.length === 0) return [schoolKey(q)];
  const namesakes = (await placeDirectory(ctx)).named(q);
  const towns = namesakes.filter(place => place.kind === 'municipality');
  const school = towns.length === 0 ? onlyOne(namesakes) : undefined;
  const byWord =
    wordKeys.length === 1
      ? wordKeys[0]!
      : found(await rarestKey(ctx.db).execute({ keys: wordKeys })).key;
  return [schoolKey(q), ...(school ? [school] : towns).flatMap(keysTo), byWord];
}

async function pickedKeys(ctx: Context, code: string): Promise<string[]> {
  const place = (await placeDirectory(ctx)).withCode(code);
  if (!place) throw invalid('place', 'Elige un lugar de la lista');
  return keysTo(place);
}

/** With both a destination and a point, a route must suit the two. */
export async function planSearch(
  ctx: Context,
  { q, place, lat, lng }: RouteSearch
): Promise<SearchPlan> {
  const near =
    lat === undefined || lng === undefined ? null : keysNear({ lat, lng });
  if (place)
    return { keys: await pickedKeys(ctx, place), words: [], passingBy: near };
  if (q)
    return {
      keys: await typedKeys(ctx, q),
      words: keyWordsOf(q),
      passingBy: near,
    };
  return { keys: near ?? [EVERY_ROUTE], words: [], passingBy: null };
}
