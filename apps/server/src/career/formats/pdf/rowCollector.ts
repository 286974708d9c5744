import { countDates } from '../../../platform/writtenDates';
import type { Row } from '../../reading/grid';
import { titleSubject } from '../../reading/labels';
import { dateColumns } from '../../reading/layout';
import { looksLikeSchool } from '../../reading/rowKinds';
import { EDGE_SLACK, placeLines, type PlacedLine } from './columns';
import { findHeaders, isSameHeader, type PdfHeader } from './header';
import type { Extent, Line } from './lines';
import { groupLines, standsAlone, type Spacing } from './rows';

/** In font sizes: a line further than this from a row is outside the table. */
const TABLE_REACH = 3.6;

/** A line break after a hyphen or a slash inside a word adds no space. */
const joinCells = (upper: string[], lower: string[]): string[] =>
  upper.map((cell, at) =>
    `${cell}${/\S[-/]$/.test(cell) ? '' : ' '}${lower[at] ?? ''}`.trim()
  );

const cellsOf = (lines: PlacedLine[]): string[] =>
  lines.map(line => line.cells).reduce(joinCells);

const areAligned = (a: Extent, b: Extent): boolean =>
  [
    a.left - b.left,
    a.right - b.right,
    (a.left + a.right - b.left - b.right) / 2,
  ].some(offset => Math.abs(offset) < EDGE_SLACK);

/** Turns pages of lines into rows of cells, following tables across page breaks. */
export class RowCollector {
  readonly rows: Row[] = [];
  private header: PdfHeader | undefined;
  private extents: Extent[] = [];
  private spacing: Spacing | undefined;
  private page = 0;
  private count = 0;
  /** The last record, while it may still go on at the top of a page. */
  private open: { row: Row; pieces: Extent[] } | undefined;
  /** The first lines of a record whose dates are on the next page. */
  private carried: string[] | undefined;

  addPage(lines: Line[]): void {
    [this.page, this.count] = [this.page + 1, 0];
    let from = 0;
    for (const header of findHeaders(lines, this.header)) {
      this.addBody(lines.slice(from, header.from), from > 0);
      const isRepeated = isSameHeader(header, this.header);
      if (!isRepeated) {
        this.extents = header.columns.map(column => ({ ...column }));
        this.spacing = undefined;
      }
      if (!isRepeated || this.count > 0)
        [this.open, this.carried] = [undefined, undefined];
      this.header = header;
      this.push(header.columns.map(column => column.text));
      from = header.to;
    }
    this.addBody(lines.slice(from), true);
  }

  private push(cells: string[], isRecord = false): Row {
    if (isRecord) this.count++;
    const row = {
      cells,
      place: `Página ${this.page}${isRecord ? `, fila ${this.count}` : ''}`,
    };
    this.rows.push(row);
    return row;
  }

  /** Text outside any table. A record there goes as cells, for the reader to refuse. */
  private pushLoose({ pieces, text }: Line): void {
    const isRecord =
      countDates(text) > 0 &&
      pieces[0]!.order !== pieces.at(-1)!.order &&
      pieces.length > 2 &&
      (!this.header || pieces.some(piece => looksLikeSchool(piece.text)));
    this.push(isRecord ? pieces.map(piece => piece.text) : [text]);
  }

  /** `isInside` is false above a page's first header, where titles are expected. */
  private addBody(lines: Line[], isInside: boolean): void {
    const { header } = this;
    if (!header) return lines.forEach(line => this.pushLoose(line));
    const { blocks, spacing } = groupLines(
      placeLines(header, this.extents, lines),
      header.layout,
      this.spacing
    );
    this.spacing = spacing;
    const lastRecord = blocks.findLastIndex(block => block.isRecord);
    let previous: PlacedLine | undefined;
    for (const [index, { lines: own, isRecord }] of blocks.entries()) {
      const [line, cells] = [own[0]!, cellsOf(own)];
      const isNear = !previous || line.y - previous.y < TABLE_REACH * line.size;
      previous = own.at(-1);
      if (isRecord) {
        const row = this.push(
          this.carried ? joinCells(this.carried, cells) : cells,
          true
        );
        this.open = { row, pieces: own.flatMap(({ pieces }) => pieces) };
        [this.carried, isInside] = [undefined, true];
        continue;
      }
      const isAside = standsAlone(line) || !!titleSubject(line.text);
      const isInTable = (isInside || lastRecord >= 0) && isNear && !isAside;
      const isUndated = dateColumns(header.layout).every(at => !cells[at]);
      if (isInTable && isUndated && this.addWrap(line, index > lastRecord))
        continue;
      const school = cells[header.layout.columns.school?.[0] ?? -1] ?? '';
      const lacksDates =
        isInTable && this.open ? !!school : !isAside && looksLikeSchool(school);
      if (lacksDates && line.pieces.length > 1) this.push(cells, true);
      else this.pushLoose(line);
      if (this.count > 0 && !isInTable) this.open = undefined;
    }
  }

  /** Takes a line that a page break has parted from its record. */
  private addWrap(line: PlacedLine, isAtFoot: boolean): boolean {
    const { open, carried } = this;
    const isInColumns = line.pieces.some(piece =>
      open?.pieces.some(other => areAligned(piece, other))
    );
    if (!open || !isInColumns) return false;
    if (carried) this.carried = joinCells(carried, line.cells);
    else if (this.count === 0)
      open.row.cells = joinCells(open.row.cells, line.cells);
    else if (isAtFoot) this.carried = line.cells;
    else return false;
    return true;
  }
}
