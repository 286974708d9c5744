import type {
  Account,
  Profile,
  ProfileInput,
} from '@trayecto/domain/accounts/profile';
import { DISCLAIMER } from '@trayecto/domain/legal/disclaimer';
import { and, eq, ne, sql } from 'drizzle-orm';
import { chosenMunicipality, findMunicipality } from '../places/municipalities';
import type { Context } from '../platform/context';
import { isDuplicate } from '../platform/database/failures';
import { prepared } from '../platform/database/prepared';
import type { Db } from '../platform/database/types';
import { found } from '../platform/errors';
import { updateAccount, type AccountRow } from './accounts';
import { accounts, profiles } from './tables';

const findWithProfile = prepared(db =>
  db
    .select({ account: accounts, profile: profiles })
    .from(accounts)
    .leftJoin(profiles, eq(profiles.uid, accounts.uid))
    .where(eq(accounts.uid, sql.placeholder('uid')))
    .prepare('find_account')
);

function toProfile(
  { isEditor, pushToken }: AccountRow,
  row: typeof profiles.$inferSelect
): Profile {
  const { notifyCalls, notifyRides, notifySwaps, createdAt, ...fields } = row;
  return {
    ...fields,
    municipalityName: findMunicipality(row.municipality)?.name ?? null,
    isEditor,
    pushToken,
    notify: { calls: notifyCalls, rides: notifyRides, swaps: notifySwaps },
    createdAt: createdAt.toISOString(),
  };
}

export async function getAccount(db: Db, uid: string): Promise<Account> {
  const { account, profile } = found(
    await findWithProfile(db).execute({ uid })
  );
  return {
    uid,
    email: account.email,
    isEditor: account.isEditor,
    hasPassword: account.passwordHash !== null,
    disclaimer: {
      version: account.disclaimerVersion,
      acceptedAt: account.disclaimerAcceptedAt.toISOString(),
      isCurrent: account.disclaimerVersion === DISCLAIMER.version,
    },
    profile: profile && toProfile(account, profile),
  };
}

/** Null until onboarding is done. */
export async function findProfile(
  db: Db,
  uid: string
): Promise<Profile | null> {
  return (await getAccount(db, uid)).profile;
}

export async function saveProfile(
  { db, clock }: Context,
  uid: string,
  { notify, schoolName = null, municipality, ...fields }: ProfileInput
): Promise<void> {
  const values = {
    ...fields,
    schoolName,
    municipality:
      chosenMunicipality('municipality', municipality)?.code ?? null,
    notifyCalls: notify?.calls,
    notifyRides: notify?.rides,
    notifySwaps: notify?.swaps,
  };
  await db
    .insert(profiles)
    .values({ ...values, uid, createdAt: clock.now() })
    .onConflictDoUpdate({ target: profiles.uid, set: values });
}

/**
 * A device's token belongs to the last account that registered it. No transaction
 * joins the two steps: holding two accounts at once invites deadlocks.
 */
export async function savePushToken(
  db: Db,
  uid: string,
  pushToken: string | null
): Promise<void> {
  if (pushToken)
    await db
      .update(accounts)
      .set({ pushToken: null })
      .where(and(eq(accounts.pushToken, pushToken), ne(accounts.uid, uid)));
  await updateAccount(db, uid, { pushToken }).catch((error: unknown) => {
    if (!isDuplicate(error)) throw error;
    // Another account took it in between.
    return savePushToken(db, uid, pushToken);
  });
}
