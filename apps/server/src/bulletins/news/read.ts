import type { BulletinQuery } from '@trayecto/domain/bulletins/bulletin';
import { newsItemSchema, type NewsItem } from '@trayecto/domain/bulletins/news';
import { z } from '@trayecto/domain/common/zod';
import { eq } from 'drizzle-orm';
import type { Teacher } from '../../platform/area';
import { cursorOf, instantKey } from '../../platform/cursor';
import type { Db } from '../../platform/database/types';
import { visibleRow, visibleStatus } from '../drafts';
import { pageReader } from '../pages';
import { news, type RowOf } from '../tables';
import { termsQuery } from '../terms';

const cursor = cursorOf(z.tuple([instantKey, z.int32()]));

export function toNewsItem(
  row: RowOf<typeof news>
): NewsItem & { number: number } {
  return { ...row, publishedAt: row.publishedAt.toISOString() };
}

const readPage = pageReader(
  news,
  news.publishedAt,
  newsItemSchema,
  (rows, limit) =>
    cursor.page(rows.map(toNewsItem), limit, item => [
      item.publishedAt,
      item.number,
    ])
);

/** A page, as JSON. */
export function listNews(
  db: Db,
  teacher: Teacher,
  { q = '', limit, ...asked }: BulletinQuery
): Promise<Buffer> {
  return readPage(db, {
    query: termsQuery(q, { status: visibleStatus(teacher, asked.status) }),
    after: cursor.read(asked.cursor),
    limit,
    isTyped: q !== '',
  });
}

export async function readNewsItem(
  db: Db,
  teacher: Teacher,
  id: string
): Promise<NewsItem> {
  const rows = await db.select().from(news).where(eq(news.id, id));
  return toNewsItem(visibleRow(teacher, rows));
}
