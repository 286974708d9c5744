import { Command } from 'commander';
import { deleteAccount } from '../accounts/personalData';
import { AREAS } from '../app';
import { namedAccount } from './namedAccount';
import { withContext } from './withContext';

export const deleteAccountCommand = new Command('delete-account')
  .description('delete an account for a teacher who cannot sign in')
  .argument('<email>', "the account's address")
  .requiredOption('--yes', 'confirm, as it cannot be undone')
  .action((typed: string) =>
    withContext(async ctx => {
      const { uid, email } = await namedAccount(ctx.db, typed);
      await deleteAccount(ctx, AREAS, uid);
      console.log(`${email} is deleted.`);
    })
  );
