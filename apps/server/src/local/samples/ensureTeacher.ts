import {
  createAccount,
  emailTaken,
  findAccountByEmail,
  type AccountRow,
} from '../../accounts/accounts';
import { hashPassword } from '../../accounts/passwords';
import { saveProfile } from '../../accounts/profiles';
import type { Context } from '../../platform/context';
import { SAMPLE_PASSWORD, type SampleTeacher } from './teachers';

/** The sample's account, made if it is missing. Areas add their own teachers with it. */
export async function ensureSampleTeacher(
  ctx: Context,
  { email, profile, isEditor }: SampleTeacher
): Promise<AccountRow> {
  const existing = await findAccountByEmail(ctx.db, email);
  if (existing?.isSample) return existing;
  const account = await createAccount(ctx, {
    email,
    isEditor,
    isSample: true,
    passwordHash: await hashPassword(SAMPLE_PASSWORD),
  });
  if (!account) throw emailTaken();
  await saveProfile(ctx, account.uid, profile);
  return account;
}
