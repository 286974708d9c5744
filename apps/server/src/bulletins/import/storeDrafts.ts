import { notifyAudience } from '../../notifications/audience';
import type { Context } from '../../platform/context';
import { digest } from '../../platform/digest';
import { addCall } from '../calls/write';
import { addNewsItem } from '../news/write';
import { importedItems } from '../tables';
import type { Finding } from './reading';
import type { Source } from './sources';

const nameOf = ({ kind, url }: Source): string =>
  kind === 'feed' ? url.hostname : kind.toUpperCase();

/**
 * Makes a draft of each finding never seen before, tells the editors, and says
 * how many. `ctx.db` must be a transaction.
 */
export async function storeDrafts(
  ctx: Context,
  source: Source,
  findings: Finding[]
): Promise<number> {
  if (findings.length === 0) return 0;
  const byHash = new Map(findings.map(each => [digest(each.key), each]));
  const claimed = await ctx.db
    .insert(importedItems)
    .values([...byHash.keys()].map(keyHash => ({ keyHash })))
    .onConflictDoNothing()
    .returning();
  const fresh = claimed.flatMap(({ keyHash }) => byHash.get(keyHash) ?? []);

  // Last first, so that those of one date are listed in the source's order.
  for (const finding of fresh.toReversed())
    await ('call' in finding
      ? addCall(ctx, finding.call)
      : addNewsItem(ctx, finding.news));

  const count = fresh.length;
  if (count > 0)
    await notifyAudience(ctx, ctx.db, 'editors', {
      kind: 'drafts',
      title: `${count} ${count === 1 ? 'borrador nuevo' : 'borradores nuevos'} de ${nameOf(source)}`,
    });
  return count;
}
