import { tidy } from '../../platform/textFiles';
import { countDates } from '../../platform/writtenDates';
import { hasDates, headerAt } from './findHeader';
import { UnknownHeadings, Unreadable, type Row, type Table } from './grid';
import { isRecordType, titleSubject, type Subject } from './labels';
import { holdsRecords, sameLayout, type Layout } from './layout';
import { readRecord } from './readRecord';
import {
  isRemark,
  isRemarkRow,
  isTotal,
  looksLikeRecord,
  looksLikeSchool,
  saysNotLoaded,
  valuesOf,
} from './rowKinds';

const UNKNOWN_HEADINGS =
  'no se reconocen los encabezados de su tabla; debe tener columnas como «Centro», «Desde» y «Hasta»';

/** Reads one grid from top to bottom, keeping track of the table it is in. */
export class GridReader {
  readonly tables: Table[] = [];
  layout: Layout | undefined;
  private subject: Subject | undefined;
  /** Unset in a table that is not about service. */
  private table: Table | undefined;
  private sectionSchool: string | undefined;
  /** What has come since the last record or header. */
  private since: { title?: Subject; mayHaveEnded?: true; doubtful?: Row } = {};

  /** `labels` are the subjects of the grid's labels, nearest first. */
  constructor(private readonly labels: Subject[]) {}

  read(allRows: Row[]): void {
    const rows = allRows.filter(row => row.cells.some(cell => tidy(cell)));
    const texts = rows.map(row => row.cells.map(tidy));
    for (let index = 0; index < rows.length; index++) {
      const cells = texts[index]!;
      const isDated = !!this.layout && hasDates(cells, this.layout);
      const header = isDated ? null : headerAt(texts, index);
      if (header) {
        this.begin(header.layout);
        index += header.height - 1;
      } else if (!isDated && valuesOf(cells).length === 1)
        this.readLine(rows[index]!, cells);
      else this.readRow(rows[index]!, cells, isDated);
    }
  }

  begin(layout: Layout): void {
    const isRepeated = this.layout && sameLayout(this.layout, layout);
    const subject = [
      this.since.title,
      ...(isRepeated ? [this.subject] : this.labels),
    ].find(one => one && !(one === 'portal' && layout.columns.school));
    this.since = {};
    if (isRepeated && subject === this.subject) return;
    [this.layout, this.subject, this.table] = [layout, subject, undefined];
    if ((subject && !isRecordType(subject)) || !holdsRecords(layout, subject))
      return;
    this.table = {
      type: subject ?? 'service_period',
      isCertain: !!(subject || layout.columns.school),
      records: [],
    };
    this.tables.push(this.table);
  }

  private schoolIn(cells: string[]): string {
    return cells[this.layout?.columns.school?.[0] ?? -1] ?? '';
  }

  /** A row with one text: a title, a section, a remark, or a record with no dates. */
  private readLine(row: Row, cells: string[]): void {
    const text = valuesOf(cells)[0]!;
    if (this.table?.records.length === 0 && saysNotLoaded(text))
      throw Unreadable.at(row, 'la tabla no llegó a cargarse');
    const isName =
      cells.length > 1 &&
      cells.filter(Boolean).length === 1 &&
      !!this.schoolIn(cells);
    const title = isTotal(text) ? undefined : titleSubject(text);
    if (title) this.since.title = title;
    else if (looksLikeSchool(text)) {
      if (isName) return this.readRow(row, cells, false);
      this.sectionSchool = text;
    } else if (isName && !/\d/.test(text) && !isRemark(text))
      this.since.doubtful ??= row;
    if (!/\d/.test(text) || isTotal(text)) this.since.mayHaveEnded = true;
  }

  private readRow(row: Row, cells: string[], isDated: boolean): void {
    const { layout, since } = this;
    if (!layout) {
      // Records under headings that were not understood must not pass unseen.
      const subject = since.title ?? this.labels[0];
      if (subject !== 'other' && looksLikeRecord(cells, isRecordType(subject)))
        throw UnknownHeadings.at(row, UNKNOWN_HEADINGS);
      return;
    }
    const school = this.schoolIn(cells);
    if (isRemarkRow(cells, school, isDated)) {
      if (cells.some(isTotal)) since.mayHaveEnded = true;
      return;
    }
    const isRecord =
      isDated || looksLikeSchool(school) || countDates(cells.join(' ')) > 1;
    if (since.mayHaveEnded && !isRecord && this.table?.records.length !== 0) {
      since.doubtful ??= row;
      return;
    }
    if (since.title) this.begin(layout);
    const { table, subject } = this;
    if (!table) return;
    const context = {
      layout,
      type: isRecordType(subject) ? subject : undefined,
      school: layout.columns.school ? undefined : this.sectionSchool,
    };
    // After the last record it would be a signature; between two it is a broken one.
    if (since.doubtful && !since.title && table.records.length > 0)
      readRecord(since.doubtful, context);
    this.since = {};
    table.records.push(readRecord(row, context));
  }
}
