import { dayNumber, daysBetween, type Day } from '../common/day';
import type { Dated } from './record';

/** A run of days, both ends included. */
export interface Span {
  startDate: Day;
  endDate: Day;
}

export const spanDays = (span: Span): number =>
  daysBetween(span.startDate, span.endDate) + 1;

export const sumDays = (spans: readonly Span[]): number =>
  spans.reduce((sum, span) => sum + spanDays(span), 0);

/** An open period runs to today, so one that starts later has no days yet. */
export function spansOf(periods: readonly Dated[], today: Day): Span[] {
  return periods
    .map(({ startDate, endDate }) => ({ startDate, endDate: endDate ?? today }))
    .filter(span => span.startDate <= span.endDate);
}

/** Sorted, with the spans that overlap or touch joined. */
export function mergeSpans(spans: readonly Span[]): Span[] {
  const merged: Span[] = [];
  const sorted = spans
    .map(span => ({ span, start: dayNumber(span.startDate) }))
    .sort((a, b) => a.start - b.start);
  for (const { span, start } of sorted) {
    const last = merged[merged.length - 1];
    if (!last || start > dayNumber(last.endDate) + 1)
      merged.push({ startDate: span.startDate, endDate: span.endDate });
    else if (span.endDate > last.endDate) last.endDate = span.endDate;
  }
  return merged;
}

/** The parts of merged spans that lie inside a window. */
export function clipSpans(merged: readonly Span[], window: Span): Span[] {
  let [low, high] = [0, merged.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (merged[middle]!.endDate < window.startDate) low = middle + 1;
    else high = middle;
  }
  const inside: Span[] = [];
  for (let index = low; index < merged.length; index++) {
    const { startDate, endDate } = merged[index]!;
    if (startDate > window.endDate) break;
    inside.push({
      startDate: startDate > window.startDate ? startDate : window.startDate,
      endDate: endDate < window.endDate ? endDate : window.endDate,
    });
  }
  return inside;
}

export const spansUntil = (merged: readonly Span[], day: Day): Span[] =>
  clipSpans(merged, { startDate: '', endDate: day });

export const coversDay = (merged: readonly Span[], day: Day): boolean =>
  clipSpans(merged, { startDate: day, endDate: day }).length > 0;
