import { Command } from 'commander';
import { updateAccount } from '../accounts/accounts';
import { namedAccount } from './namedAccount';
import { withContext } from './withContext';

export const grantEditorCommand = new Command('grant-editor')
  .description('give an existing account the editor role')
  .argument('<email>', "the account's address")
  .option('--revoke', 'take the role away instead')
  .action((typed: string, { revoke }: { revoke?: true }) =>
    withContext(async ({ db }) => {
      const { uid, email } = await namedAccount(db, typed);
      await updateAccount(db, uid, { isEditor: !revoke });
      console.log(`${email} is ${revoke ? 'no longer' : 'now'} an editor.`);
    })
  );
