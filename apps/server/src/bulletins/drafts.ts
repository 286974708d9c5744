import type { BulletinStatus } from '@trayecto/domain/bulletins/bulletin';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { Teacher } from '../platform/area';
import type { Db } from '../platform/database/types';
import { ApiError, found } from '../platform/errors';
import type { BulletinTable } from './tables';

export const GONE = 'Esta publicación se ha retirado o ya no existe.';

/** The status that a list is held to: only editors see drafts. */
export function visibleStatus(
  { isEditor }: Teacher,
  asked: BulletinStatus | undefined
): BulletinStatus | undefined {
  if (isEditor) return asked;
  if (asked === 'draft')
    throw new ApiError(403, 'FORBIDDEN', 'Solo los editores ven borradores.');
  return 'published';
}

export function visibleRow<Row extends { status: BulletinStatus }>(
  { isEditor }: Teacher,
  rows: Row[]
): Row {
  return found(
    rows.filter(row => isEditor || row.status === 'published'),
    GONE
  );
}

export function draftsAmong(
  table: BulletinTable,
  ids: string[]
): SQL | undefined {
  return and(inArray(table.id, ids), eq(table.status, 'draft'));
}

/** Says how many it deleted. What is published must be withdrawn first. */
export async function discardDrafts(
  db: Db,
  table: BulletinTable,
  ids: string[]
): Promise<number> {
  const deleted = await db
    .delete(table)
    .where(draftsAmong(table, ids))
    .returning({ id: table.id });
  return deleted.length;
}
