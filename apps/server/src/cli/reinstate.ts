import { Command } from 'commander';
import { reinstateAccount } from '../accounts/suspension';
import { namedAccount } from './namedAccount';
import { withContext } from './withContext';

export const reinstateCommand = new Command('reinstate')
  .description("lift an account's suspension")
  .argument('<email>', "the account's address")
  .action((typed: string) =>
    withContext(async ({ db }) => {
      const { uid, email } = await namedAccount(db, typed);
      await reinstateAccount(db, uid);
      console.log(`${email} can sign in.`);
    })
  );
