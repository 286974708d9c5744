import { hash, verify } from '@node-rs/argon2';

// The library's defaults are argon2id with 19 MiB and two passes.
// Keyboards differ in how they compose "ñ", hence the normal form.
export const hashPassword = (password: string): Promise<string> =>
  hash(password.normalize());

/** Takes as long with no hash, so that timing does not tell who has an account. */
export async function passwordMatches(
  passwordHash: string | null | undefined,
  password: string
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password.normalize());
  await hashPassword(password);
  return false;
}
