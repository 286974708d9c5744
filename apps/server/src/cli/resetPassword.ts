import { randomBytes } from 'node:crypto';
import { Command } from 'commander';
import { setPassword } from '../accounts/passwordSignIn';
import { namedAccount } from './namedAccount';
import { withContext } from './withContext';

export const resetPasswordCommand = new Command('reset-password')
  .description('give an account a new random password, and sign it out')
  .argument('<email>', "the account's address")
  .action((typed: string) =>
    withContext(async ({ db }) => {
      const { uid, email } = await namedAccount(db, typed);
      // Made here, since one given as an argument would stay in the shell's history.
      const password = randomBytes(10).toString('hex');
      await setPassword(db, uid, password);
      console.log(`New password for ${email}: ${password}`);
    })
  );
