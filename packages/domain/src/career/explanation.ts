import { addDays, type Day } from '../common/day';
import type { ServiceRecord } from './record';
import { isCounted, serviceSpans, totalServiceDays } from './serviceDays';
import { spanDays, spansOf, spansUntil, sumDays, type Span } from './spans';

export type CountedSpan = Span & { days: number };

export interface Explanation {
  /** Merged and oldest first. Their days add up to the total. */
  spans: CountedSpan[];
  gaps: CountedSpan[];
  /** The periods' plain sum, which is the total plus `overlapDays`. */
  summedDays: number;
  overlapDays: number;
  futureDays: number;
  /** Days that only manual records vouch for. */
  manualDays: number;
  /** Days that only records gone from the portal vouch for. */
  vanishedDays: number;
  leftOut: ServiceRecord[];
}

const withDays = (span: Span): CountedSpan => ({
  ...span,
  days: spanDays(span),
});

export function explainTotal(
  records: readonly ServiceRecord[],
  today: Day
): Explanation {
  const periods = records.filter(isCounted);
  const spans = serviceSpans(periods, today);
  const total = sumDays(spans);
  const summedDays = sumDays(spansOf(periods, today));
  const lostWithout = (drop: (record: ServiceRecord) => boolean): number =>
    total -
    totalServiceDays(
      periods.filter(record => !drop(record)),
      today
    );
  return {
    spans: spans.map(withDays),
    gaps: spans.slice(1).map((span, index) =>
      withDays({
        startDate: addDays(spans[index]!.endDate, 1),
        endDate: addDays(span.startDate, -1),
      })
    ),
    summedDays,
    overlapDays: summedDays - total,
    futureDays: total - sumDays(spansUntil(spans, today)),
    manualDays: lostWithout(record => record.source === 'manual'),
    vanishedDays: lostWithout(record => record.missingSince !== null),
    leftOut: records.filter(record => record.adjustment === 'left_out'),
  };
}
