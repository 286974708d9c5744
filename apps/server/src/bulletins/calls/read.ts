import {
  callSchema,
  type Call,
  type CallQuery,
} from '@trayecto/domain/bulletins/call';
import { isTueThu } from '@trayecto/domain/bulletins/publication';
import { daySchema } from '@trayecto/domain/common/schemas';
import { z } from '@trayecto/domain/common/zod';
import { eq, sql } from 'drizzle-orm';
import type { Teacher } from '../../platform/area';
import { cursorOf } from '../../platform/cursor';
import { prepared } from '../../platform/database/prepared';
import type { Db } from '../../platform/database/types';
import { visibleRow, visibleStatus } from '../drafts';
import { pageReader } from '../pages';
import { calls, type RowOf } from '../tables';
import { termsQuery } from '../terms';

export type CallRow = RowOf<typeof calls>;

const cursor = cursorOf(z.tuple([daySchema, z.int32()]));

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

const readPage = pageReader(
  calls,
  calls.publishedOn,
  callSchema,
  (rows, limit) => {
    const page = cursor.page(rows, limit, row => [row.publishedOn, row.number]);
    return { ...page, items: page.items.map(toCall) };
  }
);

/** A page, as JSON. */
export function listCalls(
  db: Db,
  teacher: Teacher,
  { q = '', limit, ...asked }: CallQuery
): Promise<Buffer> {
  const status = visibleStatus(teacher, asked.status);
  return readPage(db, {
    query: termsQuery(q, { ...asked, status }),
    after: cursor.read(asked.cursor),
    limit,
    isTyped: q !== '',
  });
}

export async function readCall(
  db: Db,
  teacher: Teacher,
  id: string
): Promise<Call> {
  return toCall(visibleRow(teacher, await callById(db).execute({ id })));
}
