import { inTransaction, type Context } from '../../platform/context';
import type { Job } from '../../platform/jobs';
import { VisitFailure } from '../../platform/web/failure';
import { recordCheck, type CheckResult } from './checks';
import { SourceChanged, type Reading } from './reading';
import { readSource, shownAddress, sourcesOf, type Source } from './sources';
import { storeDrafts } from './storeDrafts';

const TIME_LIMIT_MS = 30_000;

type Attempt = Pick<Reading, 'findings'> &
  Pick<CheckResult, 'outcome'> & {
    /** For the operator: fixed words, never the source's text. */
    reason?: string;
  };

export type Report = CheckResult & Pick<Attempt, 'reason'> & { source: Source };

function failureOf(error: unknown): Omit<Attempt, 'findings'> {
  if (error instanceof SourceChanged)
    return { outcome: 'changed', reason: error.message };
  if (!(error instanceof VisitFailure))
    return { outcome: 'changed', reason: 'the answer is in an unknown format' };
  const { kind, reason } = error;
  return { outcome: kind === 'strange' ? 'changed' : 'down', reason };
}

async function attempt(source: Source, signal: AbortSignal): Promise<Attempt> {
  try {
    const { findings, skipped } = await readSource(source, signal);
    return skipped === 0
      ? { findings, outcome: 'ok' }
      : { findings, outcome: 'changed', reason: `unread entries: ${skipped}` };
  } catch (error) {
    return { findings: [], ...failureOf(error) };
  }
}

async function check(
  ctx: Context,
  source: Source,
  signal: AbortSignal
): Promise<Report> {
  const { findings, outcome, reason } = await attempt(source, signal);
  if (reason)
    ctx.log.warn({ source: shownAddress(source), reason }, 'source not read');
  return inTransaction(ctx, async inner => {
    const added = await storeDrafts(inner, source, findings);
    const result = { outcome, found: findings.length, added };
    await recordCheck(inner, source, result);
    return { ...result, source, reason };
  });
}

/** Checks all the sources at once, so that a slow one delays no other. */
export function runImporters(
  ctx: Context,
  signal = AbortSignal.timeout(TIME_LIMIT_MS)
): Promise<Report[]> {
  return Promise.all(
    sourcesOf(ctx.settings).map(source => check(ctx, source, signal))
  );
}

/** This often because a SIPRI call is open for only 24 hours. */
export const importBulletins: Job = {
  name: 'import-bulletins',
  cron: '*/10 * * * *',
  run: ctx => runImporters(ctx),
};
