/**
 * Every transaction locks in one order, so that none deadlocks: the accounts it
 * will touch; then a route, offer or conversation; then inboxes, in uid order.
 */
import { eq, sql, type SQL } from 'drizzle-orm';
import { lockName } from '../platform/database/locks';
import type { Db } from '../platform/database/types';
import { accounts } from './tables';

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle derives row types from the builder's inferred type.
export const selectToHold = (tx: Db, uids: SQL) =>
  tx
    .select({ uid: accounts.uid })
    .from(accounts)
    .where(sql`${accounts.uid} = any(array(${uids}))`)
    .orderBy(accounts.uid)
    .for('key share');

/** Keeps these teachers, or a query's, from being removed. Gives those who still exist. */
export async function holdAccounts(
  tx: Db,
  uids: string[] | SQL
): Promise<Set<string>> {
  const rows = await selectToHold(
    tx,
    Array.isArray(uids) ? sql`select unnest(${sql.param(uids)}::uuid[])` : uids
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
