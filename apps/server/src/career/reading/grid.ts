import type { RecordInput } from '@trayecto/domain/career/record';
import type { Day } from '@trayecto/domain/common/day';

export interface Row {
  /** A cell that spans several columns is repeated in each. */
  cells: string[];
  /** How a teacher finds it again, such as `Fila 7`. */
  place: string;
}

/** All that a format has to yield. It may hold several tables, or none. */
export interface Grid {
  /** Its caption and the headings above it, nearest first. */
  labels: string[];
  rows: Row[];
}

export interface ReadRecord {
  type: RecordInput['type'];
  schoolName: string;
  locality: string | null;
  specialty: string;
  startDate: Day;
  endDate: Day | null;
  /** The source's own identifier of the row. */
  sourceId: string | null;
  note: string | null;
  leftOut: boolean;
}

export interface Table {
  type: ReadRecord['type'];
  /** A label or a school column shows that it is about a career. */
  isCertain: boolean;
  records: ReadRecord[];
}

/** Its message, in Spanish, names the place and the cause. */
export class Unreadable extends Error {
  static at(row: Row, cause: string): Unreadable {
    return new this(`${row.place}: ${cause}.`);
  }
}

/** The input is past a stated limit. */
export class TooLarge extends Unreadable {}

/** Something like a record stands under no heading that is known. */
export class UnknownHeadings extends Unreadable {}
