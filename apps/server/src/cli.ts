#!/usr/bin/env node
import { program } from 'commander';
import { checkPageCommand } from './cli/checkPage';
import { deleteAccountCommand } from './cli/deleteAccount';
import { grantEditorCommand } from './cli/grantEditor';
import { importSchoolsCommand } from './cli/importSchools';
import { reinstateCommand } from './cli/reinstate';
import { resetPasswordCommand } from './cli/resetPassword';
import { serveCommand } from './cli/serve';
import { runImportersCommand } from './cli/runImporters';
import { startCommand } from './cli/start';
import { loadEnvFile } from './platform/envFile';
import { OperatorError } from './platform/errors';
import { maskError } from './platform/log';

loadEnvFile('.env', process.env);

program
  .name('trayecto')
  .description(
    'Independent companion for public-school teachers.\nSettings come from the environment and from ./.env (see .env.example).'
  )
  .addCommand(startCommand)
  .addCommand(serveCommand)
  .addCommand(importSchoolsCommand)
  .addCommand(resetPasswordCommand)
  .addCommand(reinstateCommand)
  .addCommand(deleteAccountCommand)
  .addCommand(checkPageCommand)
  .addCommand(runImportersCommand)
  .addCommand(grantEditorCommand);

try {
  await program.parseAsync();
} catch (error) {
  console.error(
    error instanceof OperatorError ? error.message : maskError(error)
  );
  process.exit(1);
}
