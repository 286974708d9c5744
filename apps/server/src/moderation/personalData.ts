import { madridDay } from '@trayecto/domain/common/madrid';
import type { Report } from '@trayecto/domain/moderation/report';
import { and, asc, eq } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { resetLimit } from '../platform/limits';
import { REPORTS } from './limits';
import { toReport } from './reporting';
import { reports } from './tables';

export async function reportsBy(
  { db }: Context,
  uid: string
): Promise<Report[]> {
  const rows = await db
    .select()
    .from(reports)
    .where(eq(reports.reporterUid, uid))
    .orderBy(asc(reports.createdAt));
  return rows.map(toReport);
}

/**
 * Without what would point to the reporter: their reason, the day, and any
 * report of a message, which only the one who received it can make.
 */
export async function reportsAbout(
  { db }: Context,
  uid: string
): Promise<object[]> {
  const rows = await db
    .select()
    .from(reports)
    .where(and(eq(reports.authorUid, uid), eq(reports.targetType, 'offer')))
    .orderBy(asc(reports.createdAt));
  return rows.map(({ targetType, snapshot, status, createdAt }) => ({
    targetType,
    snapshot,
    status,
    month: madridDay(createdAt).slice(0, 7),
  }));
}

/** The report still reaches the editors, without the words of whoever has left. */
export async function forgetReporter(ctx: Context, uid: string): Promise<void> {
  await ctx.db
    .update(reports)
    .set({ reporterUid: null, reason: null })
    .where(eq(reports.reporterUid, uid));
  await resetLimit(ctx, REPORTS, uid);
}
