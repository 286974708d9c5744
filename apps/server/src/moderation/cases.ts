import { idSchema, type Page } from '@trayecto/domain/common/schemas';
import { firstName } from '@trayecto/domain/common/text';
import { z } from '@trayecto/domain/common/zod';
import type {
  ReportCase,
  ReportQuery,
  ReportShelf,
} from '@trayecto/domain/moderation/report';
import { and, desc, eq, ne, sql, type SQL } from 'drizzle-orm';
import { accounts, profiles } from '../accounts/tables';
import type { Context } from '../platform/context';
import { cursorOf, instantKey } from '../platform/cursor';
import type { Db } from '../platform/database/types';
import { found } from '../platform/errors';
import { toReport } from './reporting';
import { reports } from './tables';

const cursor = cursorOf(z.tuple([instantKey, idSchema]));

const SHELVES: Record<ReportShelf, SQL> = {
  open: eq(reports.status, 'open'),
  resolved: ne(reports.status, 'open'),
  suspended: eq(reports.status, 'suspended'),
};

async function findCases(
  db: Db,
  where: SQL | undefined,
  rows: number
): Promise<ReportCase[]> {
  const cases = await db
    .select({
      report: reports,
      name: profiles.displayName,
      isEditor: accounts.isEditor,
      suspendedAt: accounts.suspendedAt,
      reportCount: sql<number>`(select count(*)::int from ${reports} as others
        where others.author_uid = ${accounts.uid})`,
    })
    .from(reports)
    .innerJoin(accounts, eq(accounts.uid, reports.authorUid))
    .leftJoin(profiles, eq(profiles.uid, reports.authorUid))
    .where(where)
    .orderBy(desc(reports.createdAt), desc(reports.id))
    .limit(rows);
  return cases.map(({ report, name, suspendedAt, ...author }) => ({
    ...toReport(report),
    status: report.status,
    snapshot: report.snapshot,
    author: {
      ...author,
      name: firstName(name),
      isSuspended: suspendedAt !== null,
    },
  }));
}

export async function getCase(db: Db, id: string): Promise<ReportCase> {
  return found(await findCases(db, eq(reports.id, id), 1));
}

export async function listCases(
  { db }: Context,
  { status, limit, ...query }: ReportQuery
): Promise<Page<ReportCase>> {
  const after = cursor.read(query.cursor);
  const isOlder = after
    ? sql`(${reports.createdAt}, ${reports.id}) < (${after[0]}, ${after[1]})`
    : undefined;
  return cursor.page(
    await findCases(db, and(SHELVES[status], isOlder), limit + 1),
    limit,
    report => [report.createdAt, report.id]
  );
}
