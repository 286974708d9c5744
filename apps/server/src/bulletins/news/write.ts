import { randomUUID } from 'node:crypto';
import type { Review } from '@trayecto/domain/bulletins/bulletin';
import type {
  NewsInput,
  NewsItem,
  NewsPatch,
} from '@trayecto/domain/bulletins/news';
import { eq } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { found } from '../../platform/errors';
import { draftsAmong, GONE } from '../drafts';
import { news } from '../tables';
import { termsOf } from '../terms';
import { toNewsItem } from './read';

async function save(
  { db, clock }: Context,
  id: string,
  { title, body, sourceRef, publishedAt, status = 'draft' }: NewsInput
): Promise<NewsItem> {
  const values = {
    title,
    body,
    sourceRef,
    status,
    publishedAt: publishedAt ? new Date(publishedAt) : clock.now(),
    terms: termsOf(`${title} ${body}`, { status }),
  };
  const rows = await db
    .insert(news)
    .values({ id, ...values })
    .onConflictDoUpdate({ target: news.id, set: values })
    .returning();
  return toNewsItem(found(rows));
}

export function addNewsItem(ctx: Context, input: NewsInput): Promise<NewsItem> {
  return save(ctx, randomUUID(), input);
}

/** `ctx.db` must be a transaction, here and in `publishNews`. */
export async function changeNewsItem(
  ctx: Context,
  id: string,
  patch: NewsPatch
): Promise<NewsItem> {
  const rows = await ctx.db
    .select()
    .from(news)
    .where(eq(news.id, id))
    .for('update');
  return save(ctx, id, { ...toNewsItem(found(rows, GONE)), ...patch });
}

export async function publishNews(
  ctx: Context,
  { ids }: Review
): Promise<number> {
  const drafts = await ctx.db
    .select()
    .from(news)
    .where(draftsAmong(news, ids))
    .orderBy(news.id)
    .for('update');
  for (const item of drafts.map(toNewsItem))
    await save(ctx, item.id, { ...item, status: 'published' });
  return drafts.length;
}
