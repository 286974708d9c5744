import type { RecordType } from '@trayecto/domain/career/record';
import { looksLikeDate } from '../../platform/writtenDates';
import {
  readHeading,
  readStackedHeading,
  type Field,
  type Heading,
} from './headings';
import { wordsOf } from './words';

export interface Layout {
  /** Each field's columns, best first. */
  columns: Partial<Record<Field, number[]>>;
  /** Columns that begin a date written over three: day, month and year. */
  splitDates: number[];
  width: number;
  /** How much of the header was understood. */
  score: number;
}

const DATE_PARTS = [/\b(dia|dd?)$/, /\b(mes|mm?)$/, /\b(ano|a+)$/];

/** Reads a header of one row or two. Null unless it has a date column. */
export function readLayout(
  upper: readonly string[],
  lower: readonly string[] = []
): Layout | null {
  if ([...upper, ...lower].some(looksLikeDate)) return null;
  const width = Math.max(upper.length, lower.length);
  const headings: (Heading | undefined)[] = [];
  const lastWords: string[] = [];
  let group = '';
  for (let column = 0; column < width; column++) {
    const below = lower[column] ?? '';
    // A spreadsheet keeps a merged cell's text in its first column only.
    group = upper[column] || (below && lower[column - 1] ? group : '');
    headings.push(readStackedHeading(group, below));
    lastWords.push(wordsOf(below || group));
  }

  const splitDates: number[] = [];
  for (let column = 0; column + 2 < width; column++) {
    if (!DATE_PARTS.every((part, at) => part.test(lastWords[column + at]!)))
      continue;
    const heading = readHeading(
      upper.slice(column, column + 3).find(text => readHeading(text)) ?? ''
    );
    headings.splice(column, 3, heading, undefined, undefined);
    splitDates.push(column);
  }

  const columns: Layout['columns'] = {};
  let score = 0;
  for (const [column, heading] of [...headings.entries()].sort(
    ([, a], [, b]) => (a?.rank ?? 0) - (b?.rank ?? 0)
  )) {
    if (!heading) continue;
    if (!columns[heading.field]) score += heading.isExact ? 3 : 2;
    (columns[heading.field] ??= []).push(column);
  }
  const layout = { columns, splitDates, width, score };
  return dateColumns(layout).length > 0 ? layout : null;
}

/** The columns that a row's dates are taken from, the start's first. */
export function dateColumns({ columns }: Layout): number[] {
  const start = columns.start ?? (columns.end ? undefined : columns.date);
  const pair = [start?.[0], columns.end?.[0]].filter(at => at !== undefined);
  return pair.length > 0 ? pair : (columns.range?.slice(0, 1) ?? []);
}

export const hasStartAndEnd = (layout: Layout): boolean =>
  dateColumns(layout).length === 2;

export const sameLayout = (a: Layout, b: Layout): boolean =>
  JSON.stringify(a.columns) === JSON.stringify(b.columns);

/** Without a school column, dates may be about anything: a course, a deadline. */
export function holdsRecords(
  layout: Layout,
  type: RecordType | undefined
): boolean {
  const { school, foreign, range } = layout.columns;
  if (school) return true;

  const isPeriods = hasStartAndEnd(layout) || !!range;
  return !foreign && (isPeriods || (!!type && type !== 'service_period'));
}
