import type { NotificationKind } from '@trayecto/domain/notifications/schemas';
import { and, eq, sql, type Column, type SQL } from 'drizzle-orm';
import { accounts, profiles } from '../accounts/tables';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database/types';
import { digest } from '../platform/digest';
import { notificationCounters, notifications } from './tables';

export interface Notice {
  kind: NotificationKind;
  /** Never another teacher's name: deleting their account must leave none. */
  title: string;
  targetId?: string | null;
  /** A teacher who still has a notification with this key is not told again. */
  dedupeKey?: string;
}

/** The profile's switch that silences each kind. */
const SWITCHES: Record<NotificationKind, Column | null> = {
  call: profiles.notifyCalls,
  drafts: null,
  report: null,
  message: null,
  swap_match: profiles.notifySwaps,
  swap_digest: profiles.notifySwaps,
  swap_renewal: profiles.notifySwaps,
  booking_request: profiles.notifyRides,
  booking_cancelled: profiles.notifyRides,
  booking_answer: profiles.notifyRides,
  route_closed: profiles.notifyRides,
};

/** Before several notifications in one transaction, which would lock out of order. */
export async function lockInboxes(tx: Db, uids: string[]): Promise<void> {
  if (uids.length === 0) return;
  await tx.execute(sql`
    insert into ${notificationCounters} (uid, last_number)
    select unnest(array(select uid from ${accounts}
      where uid = any(${sql.param(uids)}::uuid[]) order by uid for key share)), 0
    on conflict (uid) do update set last_number = 0 where false`);
}

/** One statement for any number of teachers. The array locks all accounts before any inbox. */
export async function notifyWhere(
  { clock }: Context,
  tx: Db,
  recipients: SQL,
  { kind, title, targetId = null, dedupeKey }: Notice
): Promise<number> {
  const dedupeHash = dedupeKey ? digest(dedupeKey) : null;
  const isUntold = dedupeHash
    ? sql`not exists (select from ${notifications}
        where ${notifications.uid} = ${accounts.uid}
          and ${notifications.dedupeHash} = ${dedupeHash})`
    : sql`true`;
  const { rows } = await tx.execute<{ told: number }>(sql`
    with recipients as (
      select ${accounts.uid} from ${accounts}
      left join ${profiles} on ${profiles.uid} = ${accounts.uid}
      where ${recipients} and ${accounts.suspendedAt} is null
        and ${SWITCHES[kind] ?? sql`true`} is not false and ${isUntold}
      order by ${accounts.uid}
      for key share of ${accounts}
    ), numbered as (
      insert into ${notificationCounters} as counter (uid, last_number)
      select unnest(array(select uid from recipients)), 1
      on conflict (uid) do update set last_number = counter.last_number + 1
      returning uid, last_number
    ), stored as (
      insert into ${notifications}
        (uid, number, kind, title, target_id, dedupe_hash, created_at)
      select uid, last_number, ${kind}, ${title}, ${targetId}, ${dedupeHash},
        ${clock.now().toISOString()}::timestamptz
      from numbered
      on conflict do nothing
      returning 1
    )
    select count(*)::int as told from stored`);
  return rows[0]?.told ?? 0;
}

/**
 * Tells some teachers, in the caller's transaction, and says how many it told.
 * Call it last: it locks their counters until the commit.
 */
export async function notify(
  ctx: Context,
  tx: Db,
  uids: string[],
  notice: Notice
): Promise<number> {
  if (uids.length === 0) return 0;
  const listed = sql`${accounts.uid} = any(${sql.param(uids)}::uuid[])`;
  return notifyWhere(ctx, tx, listed, notice);
}

/** Takes back a notification that no longer holds, which frees its `dedupeKey`. */
export async function withdrawNotice(
  tx: Db,
  uid: string,
  dedupeKey: string
): Promise<void> {
  await tx
    .delete(notifications)
    .where(
      and(
        eq(notifications.uid, uid),
        eq(notifications.dedupeHash, digest(dedupeKey))
      )
    );
}
