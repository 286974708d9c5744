import {
  allowedVerdicts,
  type ReportCase,
  type Verdict,
} from '@trayecto/domain/moderation/report';
import { and, eq, or, type SQL } from 'drizzle-orm';
import { lockRemovals } from '../accounts/locks';
import { reinstateAccount, suspendAccount } from '../accounts/suspension';
import type { Area } from '../platform/area';
import { inTransaction, type Context } from '../platform/context';
import { conflict, found } from '../platform/errors';
import { getCase } from './cases';
import type { Reportables } from './reportable';
import { reports } from './tables';

/** The other areas, as far as a verdict reaches into them. */
export interface Reach {
  areas: Area[];
  reportables: Reportables;
}

/** Carries a verdict out, and says which other reports it settles. */
async function carryOut(
  ctx: Context,
  { areas, reportables }: Reach,
  { targetType, targetId, authorUid }: typeof reports.$inferSelect,
  verdict: Verdict
): Promise<SQL | undefined> {
  const openOnTarget = and(
    eq(reports.targetId, targetId),
    eq(reports.status, 'open')
  );
  switch (verdict) {
    case 'dismissed':
      return undefined;
    case 'removed':
      await reportables[targetType]?.remove?.(ctx, targetId);
      return openOnTarget;
    case 'suspended':
      await suspendAccount(ctx, ctx.db, authorUid);
      for (const area of areas) await area.suspend?.(ctx, ctx.db, authorUid);
      return openOnTarget;
    case 'reinstated':
      await reinstateAccount(ctx.db, authorUid);
      return and(
        eq(reports.authorUid, authorUid),
        eq(reports.status, 'suspended')
      );
  }
}

export function decide(
  outer: Context,
  reach: Reach,
  id: string,
  verdict: Verdict
): Promise<ReportCase> {
  const isThisOne = eq(reports.id, id);
  return inTransaction(outer, async ctx => {
    const { db } = ctx;
    await lockRemovals(db);
    const report = found(await db.select().from(reports).where(isThisOne));
    if (!allowedVerdicts(await getCase(db, id)).includes(verdict))
      throw conflict('BAD_TRANSITION', 'Esta denuncia no admite esa decisión.');
    const settled = await carryOut(ctx, reach, report, verdict);
    await db
      .update(reports)
      .set({ status: verdict })
      .where(or(isThisOne, settled));
    return getCase(db, id);
  });
}
