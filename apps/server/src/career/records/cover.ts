import type { CoverInput, CoverResult } from '@trayecto/domain/career/record';
import { uncoveredAppointments } from '@trayecto/domain/career/uncovered';
import type { Context } from '../../platform/context';
import { identityOf } from '../reading/identity';
import {
  loadHistory,
  manualRow,
  requireRoomFor,
  saveRows,
  withHistoryLock,
} from './store';

/** Adds a manual service period for each post or assignment that the total lacks. */
export function coverAppointments(
  { db, clock }: Context,
  uid: string,
  { recordIds }: CoverInput
): Promise<CoverResult> {
  const chosen = recordIds && new Set(recordIds);
  return withHistoryLock(db, uid, async tx => {
    const history = await loadHistory(tx, uid);
    const periods = uncoveredAppointments(history, clock.today())
      .appointments.filter(({ record }) => chosen?.has(record.id) ?? true)
      .map(({ record, endDate }) =>
        manualRow(uid, {
          ...record,
          type: 'service_period',
          endDate,
          note: null,
        })
      );
    // A post and its assignment are one period.
    const distinct = new Map(
      periods.map(row => [`${identityOf(row)}|${row.endDate}`, row])
    );
    requireRoomFor(history.length + distinct.size);
    await saveRows(tx, [...distinct.values()]);
    return { added: distinct.size };
  });
}
