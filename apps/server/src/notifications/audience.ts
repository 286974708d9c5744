import { between, eq, isNotNull, sql } from 'drizzle-orm';
import { accounts, profiles } from '../accounts/tables';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database/types';
import { notifyWhere, type Notice } from './notify';

/** A null province is every teacher who has a profile. */
export type Audience = 'editors' | { province: string | null; share?: Share };

/** A share is the teachers whose uid starts with one digit. */
export const SHARES = [...'0123456789abcdef'];
type Share = (typeof SHARES)[number];

export function notifyAudience(
  ctx: Context,
  tx: Db,
  audience: Audience,
  notice: Notice
): Promise<number> {
  if (audience === 'editors')
    return notifyWhere(ctx, tx, sql`${accounts.isEditor}`, notice);
  const teachers = audience.province
    ? eq(profiles.province, audience.province)
    : isNotNull(profiles.uid);
  const { share = '' } = audience;
  const [from, to] = [share.padEnd(32, '0'), share.padEnd(32, 'f')];
  const isInShare = between(profiles.uid, from, to);
  return notifyWhere(ctx, tx, sql`${teachers} and ${isInShare}`, notice);
}
