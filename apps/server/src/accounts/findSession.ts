import { eq, sql } from 'drizzle-orm';
import { batched } from '../platform/database/batched';
import { givenList, prepared } from '../platform/database/prepared';
import { accounts, profiles, sessions } from './tables';

const sessionsWith = prepared(db =>
  db
    .select({
      tokenHash: sessions.tokenHash,
      uid: sessions.uid,
      lastUsedAt: sessions.lastUsedAt,
      isEditor: accounts.isEditor,
      disclaimerVersion: accounts.disclaimerVersion,
      province: profiles.province,
    })
    .from(sessions)
    .innerJoin(accounts, eq(accounts.uid, sessions.uid))
    .leftJoin(profiles, eq(profiles.uid, sessions.uid))
    .where(sql`${sessions.tokenHash} = any(${givenList('hashes', 'text')})`)
    .prepare('find_sessions')
);

/** By its token's digest. Read each time, so every process refuses an ended one at once. */
export const findSession = batched(async (db, hashes: readonly string[]) => {
  const rows = await sessionsWith(db).execute({ hashes });
  return hashes.map(hash => rows.find(row => row.tokenHash === hash));
});
