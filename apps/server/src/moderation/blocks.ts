import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { found } from '../platform/errors';
import type { Db } from '../platform/database/types';
import { blocks } from './tables';

/** A teacher's uid in a query: a column, a placeholder or the value itself. */
type Uid = SQLWrapper | string;

// The nested `sql` keeps Drizzle from dropping table names in a one-table select.
export const hasBlocked = (uid: Uid, otherUid: Uid): SQL<boolean> =>
  sql<boolean>`exists (${sql`select from ${blocks}
    where ${blocks.uid} = ${uid} and ${blocks.blockedUid} = ${otherUid}`})`;

/** Whether either has blocked the other. */
export const blockedBetween = (a: Uid, b: Uid): SQL<boolean> =>
  sql<boolean>`(${hasBlocked(a, b)} or ${hasBlocked(b, a)})`;

/** A subquery of everyone kept apart from a teacher, whichever of the two blocked. */
export const blockedUids = (uid: Uid): SQL =>
  sql`(select ${blocks.blockedUid} from ${blocks} where ${blocks.uid} = ${uid}
    union all
    select ${blocks.uid} from ${blocks} where ${blocks.blockedUid} = ${uid})`;

export async function isBlocked(
  db: Db,
  a: string,
  b: string
): Promise<boolean> {
  const { rows } = await db.execute<{ blocked: boolean }>(
    sql`select ${blockedBetween(a, b)} as blocked`
  );
  return found(rows).blocked;
}
