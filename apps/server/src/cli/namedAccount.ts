import { emailSchema } from '@trayecto/domain/accounts/auth';
import { findAccountByEmail, type AccountRow } from '../accounts/accounts';
import type { Db } from '../platform/database/types';
import { OperatorError } from '../platform/errors';

export async function namedAccount(db: Db, typed: string): Promise<AccountRow> {
  const { data: email } = emailSchema.safeParse(typed);
  const account = email && (await findAccountByEmail(db, email));
  if (!account) throw new OperatorError(`No account has the address ${typed}.`);
  return account;
}
