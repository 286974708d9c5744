import { Command } from 'commander';
import { hasAccounts } from '../accounts/accounts';
import { OperatorError } from '../platform/errors';
import { readSettings } from '../platform/settings';
import { openServer, runServer } from '../server';

export const serveCommand = new Command('serve')
  .description('run in production: on PostgreSQL, behind a TLS proxy')
  .action(async () => {
    const server = await openServer(readSettings(process.env, 'production'));
    if (await hasAccounts(server.ctx.db, { isSample: true }))
      throw new OperatorError(
        "DATABASE_URL holds local mode's sample accounts, whose password is public. Use another database."
      );
    await runServer(server, origin =>
      console.log(`Trayecto is ready at ${origin}`)
    );
  });
