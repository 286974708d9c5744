import type { Day } from '../common/day';
import type { Dated, ServiceRecord } from './record';
import { mergeSpans, spansOf, spansUntil, sumDays, type Span } from './spans';

/** As much of a record as the total needs. */
export type Countable = Dated &
  Pick<ServiceRecord, 'type'> &
  Partial<Pick<ServiceRecord, 'adjustment'>>;

export const isCounted = (record: Countable): boolean =>
  record.type === 'service_period' && record.adjustment !== 'left_out';

/** The merged spans of a history's service periods. */
export function serviceSpans(
  records: readonly Countable[],
  today: Day
): Span[] {
  return mergeSpans(spansOf(records.filter(isCounted), today));
}

/** Every day of every service period, once, including those still to come. */
export function totalServiceDays(
  records: readonly Countable[],
  today: Day
): number {
  return sumDays(serviceSpans(records, today));
}

export function serviceDaysToDate(
  records: readonly Countable[],
  today: Day
): number {
  return sumDays(spansUntil(serviceSpans(records, today), today));
}
