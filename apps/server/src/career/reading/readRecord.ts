import {
  MAX_FIELD_LENGTH,
  MAX_NOTE_LENGTH,
  type RecordType,
} from '@trayecto/domain/career/record';
import { UNNAMED_SCHOOL } from '@trayecto/domain/career/school';
import type { Day } from '@trayecto/domain/common/day';
import { tidy } from '../../platform/textFiles';
import { looksLikeDate, readDate } from '../../platform/writtenDates';
import { isOpenEnd, splitRange } from './dates';
import { Unreadable, type ReadRecord, type Row } from './grid';
import { readHeading, type Field } from './headings';
import { typeNamed } from './labels';
import { dateColumns, type Layout } from './layout';

/** What a row inherits from its table. */
export interface RowContext {
  layout: Layout;
  type: RecordType | undefined;
  /** From a section row, for tables with no school column. */
  school: string | undefined;
}

const clip = (text: string, length: number): string =>
  text.slice(0, length).replace(/[\0\ud800-\udfff]/gu, '');

/** Pages made for phones repeat the heading in each cell: `Desde: 01/09/2024`. */
function withoutHeading(cell: string): string {
  const colon = cell.indexOf(':');
  return colon > 0 && readHeading(cell.slice(0, colon))?.isExact
    ? cell.slice(colon + 1).trim()
    : cell;
}

/** The texts of a row's start and end. Undefined where there is no such column. */
export function dateTexts(
  cells: readonly string[],
  layout: Layout
): [start: string | undefined, end: string | undefined] {
  const [first = '', second] = dateColumns(layout).map(column =>
    layout.splitDates.includes(column)
      ? cells.slice(column, column + 3).join('/')
      : withoutHeading(cells[column] ?? '')
  );
  const { start, end, date } = layout.columns;
  if (second !== undefined) return [first, second];
  if (end) return [undefined, first];
  return start || date ? [first, undefined] : splitRange(first);
}

function requireDate(row: Row, text: string, name: string): Day {
  const day = readDate(text);
  if (day) return day;
  if (!text) throw Unreadable.at(row, `falta la fecha de ${name}`);
  const cause = looksLikeDate(text)
    ? 'no existe (el día va antes que el mes)'
    : 'no se entiende; escríbela como 01/09/2024';
  throw Unreadable.at(row, `la fecha de ${name} «${clip(text, 40)}» ${cause}`);
}

function readDates(
  row: Row,
  cells: string[],
  layout: Layout,
  type: RecordType
): [Day, Day | null] {
  const [start, end] = dateTexts(cells, layout);
  if (type === 'termination' && (!start || end === undefined)) {
    const day = requireDate(row, start || (end ?? ''), 'cese');
    return [day, day];
  }
  if (start === undefined)
    throw Unreadable.at(row, 'no se reconoce la columna de la fecha de inicio');
  const startDate = requireDate(row, start, 'inicio');
  if (end === undefined) {
    // Reading these as open would go on adding days for ever.
    const hidesEnd = cells.some(
      cell => looksLikeDate(cell) && (readDate(cell) ?? '') > startDate
    );
    if (type === 'service_period' || hidesEnd)
      throw Unreadable.at(row, 'no se reconoce la columna de la fecha de fin');
  }
  if (end === undefined || isOpenEnd(end)) return [startDate, null];
  const endDate = requireDate(row, end, 'fin');
  if (endDate < startDate)
    throw Unreadable.at(
      row,
      `la fecha de fin (${end}) es anterior a la de inicio (${start})`
    );
  return [startDate, endDate];
}

/** A row whose only date is an end is a termination. */
function unlabelledType(cells: string[], { columns }: Layout): RecordType {
  const isOnlyEnd =
    columns.end && !columns.start && cells.filter(looksLikeDate).length === 1;
  return isOnlyEnd ? 'termination' : 'service_period';
}

export function readRecord(row: Row, context: RowContext): ReadRecord {
  const { layout } = context;
  const cells = row.cells.map(tidy);
  // Trayecto's own export holds what a teacher typed, which must come back as it was.
  const isOwnExport = !!layout.columns.leftOut;
  const text = (field: Field): string =>
    layout.columns[field]
      ?.map(column =>
        isOwnExport
          ? (row.cells[column]?.trim() ?? '')
          : withoutHeading(cells[column] ?? '')
      )
      .find(cell => isOwnExport || !/^\p{Pd}*$/u.test(cell)) ?? '';

  const type =
    typeNamed(text('recordType')) ??
    context.type ??
    typeNamed(text('kind')) ??
    unlabelledType(cells, layout);
  const [startDate, endDate] = readDates(row, cells, layout, type);
  const name = text('school') || (context.school ?? '');
  const code = /^\d{7,8}$/.test(text('schoolCode')) ? text('schoolCode') : '';
  const school = name.includes(code) ? name : name ? `${code} - ${name}` : code;
  // A note is the teacher's own text, so it keeps its line breaks.
  const note = row.cells[layout.columns.note?.[0] ?? -1]?.trim() ?? '';
  return {
    type,
    schoolName: clip(school, MAX_FIELD_LENGTH) || UNNAMED_SCHOOL,
    locality: clip(text('locality'), MAX_FIELD_LENGTH) || null,
    specialty: clip(text('specialty'), MAX_FIELD_LENGTH),
    startDate,
    endDate,
    sourceId: clip(text('id'), MAX_FIELD_LENGTH) || null,
    note: clip(note, MAX_NOTE_LENGTH) || null,
    leftOut: /^s[ií]$/i.test(text('leftOut')),
  };
}
