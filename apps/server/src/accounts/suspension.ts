import type { Context } from '../platform/context';
import type { Db } from '../platform/database/types';
import { updateAccount } from './accounts';
import { seizeAccount } from './locks';
import { revokeSessions } from './sessions';

/** Signs a teacher out everywhere and refuses their sign-ins. */
export async function suspendAccount(
  { clock }: Context,
  tx: Db,
  uid: string
): Promise<void> {
  await seizeAccount(tx, uid);
  await updateAccount(tx, uid, { suspendedAt: clock.now(), pushToken: null });
  await revokeSessions(tx, uid);
}

export function reinstateAccount(db: Db, uid: string): Promise<void> {
  return updateAccount(db, uid, { suspendedAt: null });
}
