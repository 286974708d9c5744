import { pageOf, type Page } from '@trayecto/domain/common/schemas';
import type { z } from '@trayecto/domain/common/zod';
import type { Column } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { oncePerSession } from '../platform/database/prepared';
import type { Db } from '../platform/database/types';
import { finderOf, stampFinderOf, type Search, type Stamped } from './finder';
import type { BulletinTable, RowOf } from './tables';

const KEPT_BYTES = 4 * 1024 * 1024;

type PageSearch = Omit<Search, 'rows'> & { limit: number; isTyped: boolean };

const keyOf = (limit: number, rows: Stamped[]): string =>
  `${limit} ${rows.map(row => row.stamp).join()}`;

/**
 * Gives a list's page as JSON. Every teacher opens the same few, so those are
 * written once and kept under their rows' stamps, which are read each time.
 */
export function pageReader<Table extends BulletinTable, Item>(
  table: Table,
  date: Column,
  itemSchema: z.ZodType<Item>,
  toPage: (rows: RowOf<Table>[], limit: number) => Page<Item>
): (db: Db, search: PageSearch) => Promise<Buffer> {
  const findRows = finderOf(table, date);
  const findStamps = stampFinderOf(table, date);
  const pageSchema = pageOf(itemSchema);
  const keptFor = oncePerSession(
    () =>
      new LRUCache<string, Buffer>({
        maxSize: KEPT_BYTES,
        sizeCalculation: (json, key) => json.length + key.length,
      })
  );

  return async (db, { query, after, limit, isTyped }) => {
    const search = { query, after, rows: limit + 1 };
    const kept = isTyped || after ? undefined : keptFor(db);
    const known = kept?.get(keyOf(limit, await findStamps(db, search)));
    if (known) return known;
    const rows = await findRows(db, search);
    const page = pageSchema.parse(toPage(rows, limit));
    const json = Buffer.from(JSON.stringify(page));
    kept?.set(keyOf(limit, rows), json);
    return json;
  };
}
