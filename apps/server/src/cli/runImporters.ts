import { Command } from 'commander';
import { runImporters } from '../bulletins/import/runImporters';
import { shownAddress } from '../bulletins/import/sources';
import { OperatorError } from '../platform/errors';
import { withContext } from './withContext';

export const runImportersCommand = new Command('run-importers')
  .description('check every source of calls and news now, and store new drafts')
  .action(() =>
    withContext(async ctx => {
      const reports = await runImporters(ctx);
      if (reports.length === 0)
        throw new OperatorError(
          'No source is on. Set SIPRI_URL, BOJA_FEED_URL or NEWS_FEED_URLS.'
        );
      for (const { source, outcome, reason, found, added } of reports)
        console.log(
          `${source.kind} ${shownAddress(source)}: ${outcome}${reason ? ` (${reason})` : ''}, ${found} found, ${added} new`
        );
      if (reports.some(report => report.outcome !== 'ok'))
        throw new OperatorError('Some source could not be read.');
    })
  );
