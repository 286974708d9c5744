import { typeNamed } from '../../reading/labels';
import { dateColumns, type Layout } from '../../reading/layout';
import { isFooter, isTotal } from '../../reading/rowKinds';
import type { PlacedLine } from './columns';
import { MAX_LEADING } from './margins';

/** Points within which two gaps are the same. */
const SLACK = 0.4;
const MAX_LINES_BETWEEN = 40;
const DATE_START =
  /^((del|desde) )?(\d{1,2}[/.-]\s?\w|\d{1,2} (de\b|[a-z]{3}\w*\.?( \d|$))|\d{4}[/-]\d\d?[/-])/i;

/** The lines of one record, or a line that belongs to none. */
export interface Block {
  lines: PlacedLine[];
  isRecord: boolean;
}

/** Whether a line is a title, a total or a remark, however close to a row. */
export function standsAlone(line: PlacedLine): boolean {
  const { text, cells, isProse, pieces } = line;
  const leads = pieces.length === 1 && !!cells[0];
  return (
    isProse ||
    isTotal(text) ||
    isFooter(text) ||
    /^curso\b.*\d/i.test(text) ||
    (leads && /^\p{Lu}.*s$/iu.test(text) && !!typeNamed(text))
  );
}

/** The lines on which a record's dates begin: one for each record. */
function findAnchors(lines: PlacedLine[], layout: Layout): number[] {
  const [first, second] = dateColumns(layout) as [number, number?];
  const begins = (line: PlacedLine | undefined, column = first): boolean => {
    const cell = line?.cells[column] ?? '';
    if (line?.isProse && line.pieces[0]!.order === line.pieces.at(-1)!.order)
      return false;
    return layout.splitDates.includes(column)
      ? /^\d\d?$/.test(cell)
      : DATE_START.test(cell);
  };
  const isRange = !layout.columns.start && !!layout.columns.range;
  return lines.flatMap((line, index) => {
    const before = lines[index - 1];
    if (
      isRange &&
      begins(before) &&
      /(\p{Pd}| al?| hasta)$/u.test(before!.cells[first]!)
    )
      return [];
    if (begins(line)) return index;
    // A row that lacks its start must still show up, to be refused.
    const isBesideStart = [before, lines[index + 1]].some(
      other => begins(other) && Math.abs(other!.y - line.y) < line.size
    );
    return second !== undefined && begins(line, second) && !isBesideStart
      ? index
      : [];
  });
}

/** The least gaps, in points, between a cell's lines and between two records. */
export interface Spacing {
  leading: number;
  rowGap: number;
}

/** `cuts` are where records begin. A last page may be too short to show both gaps. */
function spacingOf(
  lines: PlacedLine[],
  cuts: number[],
  known: Spacing = { leading: Infinity, rowGap: Infinity }
): Spacing {
  const gaps = cuts.map(at => lines[at]!.y - lines[at - 1]!.y);
  const lastY: number[] = [];
  let { leading } = known;
  for (const { cells, y } of lines)
    for (const [column, cell] of cells.entries()) {
      if (!cell) continue;
      leading = Math.min(leading, y - (lastY[column] ?? -Infinity));
      lastY[column] = y;
    }
  return {
    leading,
    rowGap: gaps.length > 0 ? Math.min(...gaps) : known.rowGap,
  };
}

/** The widest gap that still joins two lines of a cell. Halfway, as printers round both. */
function wrapLimit({ leading, rowGap }: Spacing, size: number): number {
  return Math.min(
    MAX_LEADING * size,
    leading < rowGap - SLACK ? (leading + rowGap) / 2 : rowGap + SLACK
  );
}

/**
 * The line that starts the lower of two records. Most programs draw a row whole
 * before the next, which rules out some cuts; of the rest, the widest gap wins,
 * and between equal gaps cells are taken to hang from the top.
 */
function boundary(lines: PlacedLine[], upper: number, lower: number): number {
  const between = lines.slice(
    upper,
    Math.min(lower, upper + MAX_LINES_BETWEEN) + 1
  );
  const orders = between.map(line => line.pieces.map(piece => piece.order));
  const cuts = between.slice(1).map((line, at) => ({
    index: upper + at + 1,
    gap: line.y - between[at]!.y,
    isClean:
      Math.max(...orders.slice(0, at + 1).flat()) <
      Math.min(...orders.slice(at + 1).flat()),
  }));
  const likely = cuts.some(cut => cut.isClean)
    ? cuts.filter(cut => cut.isClean)
    : cuts;
  const widest = Math.max(...likely.map(cut => cut.gap));
  return likely.findLast(cut => cut.gap > widest - SLACK)!.index;
}

/** Gathers the wrapped lines of each record around the line of its dates. */
export function groupLines(
  lines: PlacedLine[],
  layout: Layout,
  known?: Spacing
): { blocks: Block[]; spacing: Spacing } {
  const anchors = findAnchors(lines, layout);
  const cuts = anchors
    .slice(1)
    .map((lower, at) => boundary(lines, anchors[at]!, lower));
  const spacing = spacingOf(lines, cuts, known);
  const limit = wrapLimit(spacing, lines[anchors[0] ?? 0]?.size ?? 0);
  const blocks: Block[] = [];
  let next = 0;
  const looseUntil = (end: number): void => {
    for (; next < end; next++)
      blocks.push({ lines: [lines[next]!], isRecord: false });
  };

  let floor = 0;
  for (const [index, anchor] of anchors.entries()) {
    const ceiling = cuts[index] ?? lines.length;
    const joins = (at: number, neighbour: number): boolean =>
      Math.abs(lines[at]!.y - lines[neighbour]!.y) <= limit &&
      lines[at]!.size < lines[anchor]!.size + 1 &&
      !standsAlone(lines[at]!);
    let [from, to] = [anchor, anchor + 1];
    while (from > floor && joins(from - 1, from)) from--;
    while (to < ceiling && joins(to, to - 1)) to++;
    looseUntil(from);
    blocks.push({ lines: lines.slice(from, to), isRecord: true });
    next = floor = to;
  }
  looseUntil(lines.length);
  return { blocks, spacing };
}
