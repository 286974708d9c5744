import { sql } from 'drizzle-orm';
import type { Db } from './types';

/** Until the commit, no other transaction that locks this name goes on. */
export async function lockName(tx: Db, name: string): Promise<void> {
  await tx.execute(
    sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`
  );
}
