import { MAX_RECORDS_PER_TEACHER } from '@trayecto/domain/career/record';
import {
  MAX_LISTED_CHANGES,
  type SyncChange,
  type SyncResult,
} from '@trayecto/domain/career/sync';
import type { Context } from '../../platform/context';
import { notUnderstood, tookTooLong } from '../portal/failure';
import type { ReadRecord } from '../reading/grid';
import { loadHistory, saveRows, withHistoryLock } from '../records/store';
import type { RunRow } from '../tables';
import { reconcile, type Change } from './reconcile';
import { updateRun } from './runs';

const LISTING_ORDER: Change['kind'][] = [
  'missing',
  'updated',
  'returned',
  'added',
];

function listed(changes: Change[]): SyncChange[] {
  return LISTING_ORDER.flatMap(kind =>
    changes.filter(change => change.kind === kind)
  )
    .slice(0, MAX_LISTED_CHANGES)
    .map(({ kind, row: { id, type, schoolName, startDate, endDate } }) => ({
      kind,
      recordId: id,
      type,
      schoolName,
      startDate,
      endDate,
    }));
}

/** Saves the records and ends the run in one transaction, unless the run has expired. */
export function commitRun(
  ctx: Context,
  run: RunRow,
  portal: readonly ReadRecord[]
): Promise<SyncResult> {
  const { clock, settings } = ctx;
  return withHistoryLock(ctx.db, run.uid, async tx => {
    const history = await loadHistory(tx, run.uid);
    const synced = history.filter(record => record.source === 'sync');
    const changes = reconcile(run.uid, synced, portal, clock.today());
    const count = (kind: Change['kind']): number =>
      changes.filter(change => change.kind === kind).length;
    const result = { added: count('added'), updated: count('updated') };
    if (history.length + result.added > MAX_RECORDS_PER_TEACHER)
      throw notUnderstood('too many records');
    await saveRows(
      tx,
      changes.map(change => change.row)
    );

    const finishedAt = clock.now();
    const isInTime =
      +finishedAt - +run.startedAt < settings.SYNC_TIMEOUT_SECONDS * 1000;
    const isEnded =
      isInTime &&
      (await updateRun({ ...ctx, db: tx }, run.id, {
        ...result,
        status: 'ok',
        stage: 'saving',
        finishedAt,
        missing: count('missing'),
        changes: listed(changes),
      }));
    if (!isEnded) throw tookTooLong();
    return result;
  });
}
