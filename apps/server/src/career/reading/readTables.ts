import { looksLikeDate } from './dates';
import { hasDates, headerAt } from './findHeader';
import { Unreadable, type Grid, type Row, type Table } from './grid';
import { firstSubject, titleSubject, typeNamed, type Subject } from './labels';
import { hasStartAndEnd, sameLayout, type Layout } from './layout';
import { readRecord } from './readRecord';
import {
  isFooter,
  isTotal,
  looksLikeSchool,
  saysNotLoaded,
  valuesOf,
} from './rowKinds';
import { tidy } from './words';

/** Reads one grid from top to bottom, keeping track of the table it is in. */
class GridReader {
  readonly tables: Table[] = [];
  layout: Layout | undefined;
  private subject: Subject | undefined;
  /** From a title met since the last record. */
  private title: Subject | undefined;
  private school: string | undefined;
  private table: Table | undefined;
  /** A title or a total has come since the last record. */
  private mayHaveEnded = false;

  constructor(private readonly label: Subject | undefined) {}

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
    const subject = this.title ?? (isRepeated ? this.subject : this.label);
    this.title = undefined;
    this.mayHaveEnded = false;
    if (isRepeated && subject === this.subject) return;
    const { foreign, school, start, end, range } = layout.columns;
    const holdsNoPeriods = !hasStartAndEnd(layout) && !range && !start && !end;
    const isOther =
      !school && (foreign || (holdsNoPeriods && !this.names(subject)));
    this.layout = layout;
    this.subject = isOther ? 'other' : subject;
    this.table = undefined;
    if (this.subject === 'other') return;
    this.table = {
      type: this.subject ?? 'service_period',
      isCertain: !!(subject || school),
      records: [],
    };
    this.tables.push(this.table);
  }

  private names(subject: Subject | undefined): boolean {
    return !!subject && subject !== 'service_period';
  }

  /** A row with one text: a title, a section, a remark, or a broken record. */
  private readLine(row: Row, cells: string[]): void {
    const text = valuesOf(cells)[0]!;
    if (this.table?.records.length === 0 && saysNotLoaded(text))
      throw Unreadable.at(row, 'la tabla no llegó a cargarse');
    if (looksLikeSchool(text)) {
      const column = this.layout?.columns.school?.[0];
      const isAlone = cells.length > 1 && cells.filter(Boolean).length === 1;
      if (column !== undefined && cells[column] && isAlone)
        return this.readRow(row, cells, false);
      this.school = text;
    } else if (!isTotal(text)) this.title = titleSubject(text) ?? this.title;
    this.mayHaveEnded ||= !/\d/.test(text) || isTotal(text);
  }

  private readRow(row: Row, cells: string[], isDated: boolean): void {
    if (!this.layout) return this.refuseOrphan(row, cells);
    const school = cells[this.layout.columns.school?.[0] ?? -1] ?? '';
    if (this.isAside(cells, school, isDated)) return;
    if (this.title) this.begin(this.layout);
    if (!this.table || this.subject === 'other') return;
    this.mayHaveEnded = false;
    this.table.records.push(
      readRecord(row, {
        layout: this.layout,
        type: this.subject,
        school: this.layout.columns.school ? undefined : this.school,
      })
    );
  }

  /** Totals, pagers and whatever follows the table. */
  private isAside(cells: string[], school: string, isDated: boolean): boolean {
    const values = valuesOf(cells);
    const first = values[0]!;
    const isRemark = (text: string): boolean =>
      isTotal(text) || isFooter(text) || text.endsWith(':');
    if (isDated)
      return (
        isRemark(first) &&
        !typeNamed(first) &&
        (!school || school === first || looksLikeDate(school))
      );
    if (values.some(isTotal)) return (this.mayHaveEnded = true);
    if (looksLikeSchool(school)) return false;
    const isFigures =
      !school && values.every(text => /^\W*\d{0,4}\W*$/.test(text));
    return (
      this.mayHaveEnded ||
      isFigures ||
      isRemark(first) ||
      /^curso\b/i.test(first)
    );
  }

  /** Records under headings that were not understood must not pass unseen. */
  private refuseOrphan(row: Row, cells: string[]): void {
    const subject = this.title ?? this.label;
    const dates = cells.map(looksLikeDate);
    const hasPeriod = dates.some((isDate, at) => isDate && dates[at + 1]);
    const isPairs = cells.some(cell =>
      /:$|^(fecha|f\.|centro|destino)/i.test(cell)
    );
    const hasSchool = dates.includes(true) && cells.some(looksLikeSchool);
    if (
      subject !== 'other' &&
      !isPairs &&
      (hasSchool || (subject && hasPeriod))
    )
      throw Unreadable.at(
        row,
        'no se reconocen los encabezados de su tabla; debe tener columnas como «Centro», «Desde» y «Hasta»'
      );
  }
}

/**
 * Finds the tables of a career in any format's grids and reads them by their
 * headings. One row that cannot be read fails them all.
 */
export function readTables(grids: readonly Grid[]): Table[] {
  const tables: Table[] = [];
  let bareHeader: Layout | undefined;
  for (const { labels, rows } of grids) {
    const reader = new GridReader(firstSubject(labels));
    // A scrolling web table keeps its header in one table and its rows in the next.
    const cells = rows[0]?.cells.map(tidy) ?? [];
    if (bareHeader?.width === cells.length && hasDates(cells, bareHeader))
      reader.begin(bareHeader);
    reader.read(rows);
    const isBare = reader.tables.at(-1)?.records.length === 0;
    bareHeader = isBare ? reader.layout : undefined;
    tables.push(...reader.tables);
  }
  return tables;
}
