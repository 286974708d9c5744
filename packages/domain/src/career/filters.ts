import { dayOf, dayParts, type Day } from '../common/day';
import { fold } from '../common/text';
import type { RecordFilter, ServiceRecord } from './record';
import { schoolYearOf, schoolYearSpan } from './schoolYear';
import type { Span } from './spans';

/** An open record reaches today; a termination is a single day. */
function lastDayOf(record: ServiceRecord, today: Day): Day {
  if (record.endDate) return record.endDate;
  const isRunning = record.type !== 'termination' && record.startDate < today;
  return isRunning ? today : record.startDate;
}

/** The spans that a record must touch to pass a filter. */
export function filterWindows({ year, schoolYear }: RecordFilter): Span[] {
  const windows = schoolYear ? [schoolYearSpan(schoolYear)] : [];
  if (year)
    windows.push({
      startDate: dayOf(year, 1, 1),
      endDate: dayOf(year, 12, 31),
    });
  return windows;
}

const searchable = (text: string): string => fold(text).replace(/\./g, '');

// Folding is the slow part of a search, and a search runs on every key press.
const searchTexts = new WeakMap<ServiceRecord, string>();

function searchText(record: ServiceRecord): string {
  let text = searchTexts.get(record);
  if (text === undefined) {
    const { schoolName, locality, specialty, note } = record;
    text = searchable([schoolName, locality, specialty, note].join(' '));
    searchTexts.set(record, text);
  }
  return text;
}

/** A record shows in every year it touches. `q` needs all of its words. */
export function filterRecords(
  records: readonly ServiceRecord[],
  filter: RecordFilter,
  today: Day
): ServiceRecord[] {
  const windows = filterWindows(filter);
  const words = searchable(filter.q ?? '')
    .split(' ')
    .filter(Boolean);
  return records.filter(
    record =>
      (!filter.type || record.type === filter.type) &&
      windows.every(
        ({ startDate, endDate }) =>
          record.startDate <= endDate && lastDayOf(record, today) >= startDate
      ) &&
      words.every(word => searchText(record).includes(word))
  );
}

/** The years that some record touches, newest first: the filter's choices. */
export function yearsTouched(
  records: readonly ServiceRecord[],
  kind: 'year' | 'schoolYear',
  today: Day
): number[] {
  const yearOf =
    kind === 'year' ? (day: Day) => dayParts(day)[0] : schoolYearOf;
  const years = new Set<number>();
  for (const record of records) {
    const last = yearOf(lastDayOf(record, today));
    for (let year = yearOf(record.startDate); year <= last; year++)
      years.add(year);
  }
  return [...years].sort((a, b) => b - a);
}

/** By the school year in which each starts, newest first, keeping their order. */
export function groupBySchoolYear(
  records: readonly ServiceRecord[]
): { schoolYear: number; records: ServiceRecord[] }[] {
  const groups = new Map<number, ServiceRecord[]>();
  for (const record of records) {
    const schoolYear = schoolYearOf(record.startDate);
    if (!groups.get(schoolYear)?.push(record)) groups.set(schoolYear, [record]);
  }
  return [...groups]
    .sort(([a], [b]) => b - a)
    .map(([schoolYear, members]) => ({ schoolYear, records: members }));
}
