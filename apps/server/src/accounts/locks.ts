/**
 * Every transaction locks in one order, so that none deadlocks: the accounts it
 * will touch; then a route, offer or conversation; then inboxes, in uid order.
 */
import { eq, sql, type SQL } from 'drizzle-orm';
import { lockName } from '../platform/database/locks';
import type { Db } from '../platform/database/types';
import { accounts } from './tables';

/** Keeps these teachers, or a query's, from being removed. Gives those who still exist. */
export async function holdAccounts(
  tx: Db,
  uids: string[] | SQL
): Promise<Set<string>> {
  const list = Array.isArray(uids)
    ? sql`${sql.param(uids)}::uuid[]`
    : sql`array(${uids})`;
  const { rows } = await tx.execute<{ uid: string }>(
    sql`select uid from ${accounts} where uid = any(${list}) order by uid for key share`
  );
  return new Set(rows.map(row => row.uid));
}

/** A removal reaches into others' rows, so two at once could wait for each other. */
export const lockRemovals = (tx: Db): Promise<void> => lockName(tx, 'removals');

/** Waits out all that involves a teacher, before deleting or suspending them. */
export async function seizeAccount(tx: Db, uid: string): Promise<void> {
  await lockRemovals(tx);
  await tx.select().from(accounts).where(eq(accounts.uid, uid)).for('update');
}
