import type { Call, CallQuery } from '@trayecto/domain/bulletins/call';
import { isTueThu } from '@trayecto/domain/bulletins/publication';
import { daySchema, type Page } from '@trayecto/domain/common/schemas';
import { z } from '@trayecto/domain/common/zod';
import { eq, sql } from 'drizzle-orm';
import type { Teacher } from '../../platform/area';
import { cursorOf } from '../../platform/cursor';
import { prepared } from '../../platform/database/prepared';
import type { Db } from '../../platform/database/types';
import { visibleRow, visibleStatus } from '../drafts';
import { finderOf } from '../finder';
import { calls, type RowOf } from '../tables';
import { termsQuery } from '../terms';

export type CallRow = RowOf<typeof calls>;

const cursor = cursorOf(z.tuple([daySchema, z.int32()]));
const findCalls = finderOf(calls, calls.publishedOn);

const callById = prepared(db =>
  db
    .select()
    .from(calls)
    .where(eq(calls.id, sql.placeholder('id')))
    .prepare('call_by_id')
);

export function toCall(row: CallRow): Call {
  return {
    ...row,
    isTueThu: isTueThu(row.publishedOn),
    closesAt: row.closesAt?.toISOString() ?? null,
  };
}

export async function listCalls(
  db: Db,
  teacher: Teacher,
  { q = '', limit, ...asked }: CallQuery
): Promise<Page<Call>> {
  const status = visibleStatus(teacher, asked.status);
  const rows = await findCalls(db, {
    query: termsQuery(q, { ...asked, status }),
    after: cursor.read(asked.cursor),
    rows: limit + 1,
  });
  const page = cursor.page(rows, limit, row => [row.publishedOn, row.number]);
  return { ...page, items: page.items.map(toCall) };
}

export async function readCall(
  db: Db,
  teacher: Teacher,
  id: string
): Promise<Call> {
  return toCall(visibleRow(teacher, await callById(db).execute({ id })));
}
