import {
  idSchema,
  type Page,
  type PageQuery,
} from '@trayecto/domain/common/schemas';
import { firstName } from '@trayecto/domain/common/text';
import { z } from '@trayecto/domain/common/zod';
import type { BlockedTeacher } from '@trayecto/domain/moderation/block';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import { profiles } from '../accounts/tables';
import type { Context } from '../platform/context';
import { cursorOf, instantKey } from '../platform/cursor';
import type { Db } from '../platform/database/types';
import { found, invalid } from '../platform/errors';
import { blocks } from './tables';

const cursor = cursorOf(z.tuple([instantKey, idSchema]));

/** Whom a teacher has blocked, latest first. */
export async function findBlocks(
  db: Db,
  uid: string,
  { where, rows }: { where?: SQL; rows?: number } = {}
): Promise<BlockedTeacher[]> {
  const query = db
    .select({
      uid: blocks.blockedUid,
      name: profiles.displayName,
      createdAt: blocks.createdAt,
    })
    .from(blocks)
    .leftJoin(profiles, eq(profiles.uid, blocks.blockedUid))
    .where(and(eq(blocks.uid, uid), where))
    .orderBy(desc(blocks.createdAt), desc(blocks.blockedUid));
  return (await (rows ? query.limit(rows) : query)).map(row => ({
    uid: row.uid,
    name: firstName(row.name),
    createdAt: row.createdAt.toISOString(),
  }));
}

export async function listBlocks(
  { db }: Context,
  uid: string,
  query: PageQuery
): Promise<Page<BlockedTeacher>> {
  const after = cursor.read(query.cursor);
  const where = after
    ? sql`(${blocks.createdAt}, ${blocks.blockedUid}) < (${after[0]}, ${after[1]})`
    : undefined;
  return cursor.page(
    await findBlocks(db, uid, { where, rows: query.limit + 1 }),
    query.limit,
    block => [block.createdAt, block.uid]
  );
}

export async function addBlock(
  { db, clock }: Context,
  uid: string,
  blockedUid: string
): Promise<{ block: BlockedTeacher; isNew: boolean }> {
  if (blockedUid.toLowerCase() === uid)
    throw invalid('uid', 'No puedes bloquearte a ti.');
  const added = await db
    .insert(blocks)
    .values({ uid, blockedUid, createdAt: clock.now() })
    .onConflictDoNothing()
    .returning();
  const where = eq(blocks.blockedUid, blockedUid);
  const block = found(await findBlocks(db, uid, { where }));
  return { block, isNew: added.length > 0 };
}

export async function removeBlock(
  { db }: Context,
  uid: string,
  blockedUid: string
): Promise<void> {
  await db
    .delete(blocks)
    .where(and(eq(blocks.uid, uid), eq(blocks.blockedUid, blockedUid)));
}
