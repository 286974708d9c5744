import { Unreadable, type Grid, type Row } from '../../reading/grid';
import { titleSubject } from '../../reading/labels';
import { dateColumns, sameLayout } from '../../reading/layout';
import { looksLikeSchool } from '../../reading/rowKinds';
import { placeLines, type PlacedLine } from './columns';
import { findHeaders, type PdfHeader } from './header';
import { pdfLines, type Line } from './lines';
import { withoutMargins } from './margins';
import { groupLines, standsAlone } from './rows';

/** In font sizes: a line further than this from a row is outside the table. */
const TABLE_REACH = 3.2;

const joinCells = (upper: string[], lower: string[]): string[] =>
  upper.map((cell, at) =>
    // A line break after a hyphen or a slash inside a word adds no space.
    `${cell}${/\S[-/]$/.test(cell) ? '' : ' '}${lower[at] ?? ''}`.trim()
  );

const cellsOf = (lines: PlacedLine[]): string[] =>
  lines.map(line => line.cells).reduce(joinCells);

/** Turns pages of lines into rows of cells, following tables across pages. */
class RowCollector {
  readonly rows: Row[] = [];
  private header: PdfHeader | undefined;
  /** The last record, while nothing but a page break has come after it. */
  private last: Row | undefined;
  private page = 0;
  private count = 0;
  /** The first lines of a record whose dates are on the next page. */
  private carried: string[] | undefined;

  addPage(lines: Line[], isLast: boolean): void {
    [this.page, this.count] = [this.page + 1, 0];
    let from = 0;
    for (const header of findHeaders(lines)) {
      const above = lines.slice(from, header.from);
      // Above a page's first header there are only titles, unless a table runs on.
      this.addBody(above, false, false);
      if (!this.header || !sameLayout(this.header.layout, header.layout))
        this.last = undefined;
      this.header = header;
      this.push(header.columns.map(column => column.text));
      from = header.to;
    }
    this.addBody(lines.slice(from), true, !isLast);
  }

  private push(cells: string[]): Row {
    const row = { cells, place: `Página ${this.page}, fila ${this.count}` };
    this.rows.push(row);
    return row;
  }

  private addBody(
    lines: Line[],
    isBelowHeaders: boolean,
    runsOn: boolean
  ): void {
    const { header } = this;
    if (!header) {
      for (const line of lines) {
        this.count++;
        this.push(
          line.pieces.length > 2
            ? line.pieces.map(piece => piece.text)
            : [line.text]
        );
      }
      this.count = 0;
      return;
    }
    const blocks = groupLines(placeLines(header, lines), header.layout);
    const lastRecord = blocks.findLastIndex(block => block.isRecord);
    const school = header.layout.columns.school?.[0] ?? -1;
    let previous: PlacedLine | undefined;
    let isInTable = isBelowHeaders || lastRecord >= 0;
    for (const [index, { lines: own, isRecord }] of blocks.entries()) {
      const [line, cells] = [own[0]!, cellsOf(own)];
      const isNear = !previous || line.y - previous.y < TABLE_REACH * line.size;
      previous = own.at(-1);
      if (isRecord) {
        this.count++;
        this.last = this.push(
          this.carried ? joinCells(this.carried, cells) : cells
        );
        [this.carried, isInTable] = [undefined, true];
        continue;
      }
      isInTable &&= isNear && !standsAlone(line) && !titleSubject(line.text);
      const isUndated = dateColumns(header.layout).every(at => !cells[at]);
      const isWrap = isInTable && isUndated;
      if (isWrap && this.count === 0 && this.last && !this.carried)
        this.last.cells = joinCells(this.last.cells, cells);
      else if (isWrap && ((runsOn && index > lastRecord) || this.carried))
        this.carried = this.carried ? joinCells(this.carried, cells) : cells;
      else if (
        line.pieces.length > 1 &&
        !standsAlone(line) &&
        (isInTable ? cells[school] : looksLikeSchool(cells[school] ?? ''))
      ) {
        // A row without dates, which the table reader refuses.
        this.count++;
        this.push(cells);
      } else this.push([line.text]);
    }
  }
}

/** A text PDF's tables, rebuilt from where its text is drawn. */
export async function pdfGrid(bytes: Buffer): Promise<Grid> {
  const pages = await pdfLines(bytes);
  // A scan may carry a few words of text: its signature stamp.
  if (pages.every(lines => lines.length < 2))
    throw new Unreadable(
      'El PDF es un escaneo o una imagen y no contiene texto. Descarga el PDF original del portal.'
    );
  const collector = new RowCollector();
  for (const [index, lines] of withoutMargins(pages).entries())
    collector.addPage(lines, index === pages.length - 1);
  return { labels: [], rows: collector.rows };
}
