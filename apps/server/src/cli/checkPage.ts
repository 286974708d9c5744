import { readFile } from 'node:fs/promises';
import { Command } from 'commander';
import { describePage } from '../career/portal/describePage';
import { OperatorError } from '../platform/errors';

export const checkPageCommand = new Command('check-page')
  .description('show what a sync or an import reads in a saved page or file')
  .argument('<file>', 'a saved web page, PDF, xlsx or CSV')
  .action(async (path: string) => {
    const bytes = await readFile(path).catch((error: Error) => {
      throw new OperatorError(error.message);
    });
    const { lines, isUseful } = await describePage(bytes);
    console.log(lines.join('\n'));
    if (!isUseful) process.exitCode = 1;
  });
