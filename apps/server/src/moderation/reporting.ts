import type { Report, ReportInput } from '@trayecto/domain/moderation/report';
import { and, eq } from 'drizzle-orm';
import { holdAccounts } from '../accounts/locks';
import { notifyAudience } from '../notifications/audience';
import { inTransaction, type Context } from '../platform/context';
import { found, invalid, notFound } from '../platform/errors';
import { enforceLimit } from '../platform/limits';
import { REPORTS } from './limits';
import type { Reportables } from './reportable';
import { reports } from './tables';

export function toReport(row: typeof reports.$inferSelect): Report {
  const { id, targetType, targetId, reason, createdAt } = row;
  return {
    id,
    targetType,
    targetId,
    reason,
    createdAt: createdAt.toISOString(),
  };
}

/** Reporting again what is still under review adds nothing. */
export function fileReport(
  outer: Context,
  reportables: Reportables,
  reporterUid: string,
  input: ReportInput
): Promise<{ report: Report; isNew: boolean }> {
  const { targetType, targetId } = input;
  return inTransaction(outer, async ctx => {
    const { db, clock } = ctx;
    const target = await reportables[targetType]?.snapshot(
      ctx,
      reporterUid,
      targetId
    );
    if (!target) throw notFound();
    if (target.authorUid === reporterUid)
      throw invalid('targetId', 'No puedes denunciar algo tuyo.');

    await holdAccounts(db, [reporterUid, target.authorUid]);
    const [created] = await db
      .insert(reports)
      .values({
        ...input,
        reporterUid,
        authorUid: target.authorUid,
        snapshot: target.text,
        createdAt: clock.now(),
      })
      .onConflictDoNothing()
      .returning();
    if (!created) {
      const earlier = await db
        .select()
        .from(reports)
        .where(
          and(
            eq(reports.targetId, targetId),
            eq(reports.reporterUid, reporterUid),
            eq(reports.status, 'open')
          )
        );
      return { report: toReport(found(earlier)), isNew: false };
    }

    await enforceLimit(ctx, REPORTS, reporterUid);
    await notifyAudience(ctx, db, 'editors', {
      kind: 'report',
      title: 'Hay denuncias por revisar',
      // At most one an hour, however many arrive.
      dedupeKey: `reports:${clock.now().toISOString().slice(0, 13)}`,
    });
    return { report: toReport(created), isNew: true };
  });
}
