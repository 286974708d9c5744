import { countDates } from '../../reading/dates';
import { typeNamed } from '../../reading/labels';
import { dateColumns, type Layout } from '../../reading/layout';
import { isFooter, isTotal } from '../../reading/rowKinds';
import type { PlacedLine } from './columns';
import { MAX_LEADING } from './margins';

/** Points within which two gaps are the same. */
const SLACK = 0.4;
const DATE_START =
  /^((del|desde) )?(\d{1,2}[/.-]\s?\w|\d{1,2} (de\b|[a-z]{3}\w*\.?( \d|$))|\d{4}[/-]\d\d?[/-])/i;

/** The lines of one record, or a line that belongs to none. */
export interface Block {
  lines: PlacedLine[];
  isRecord: boolean;
}

/** Whether a line is a title, a total or a remark, however close to a row. */
export function standsAlone(line: PlacedLine): boolean {
  const { text, cells, crossesColumns, pieces } = line;
  const leads = pieces.length === 1 && !!cells[0];
  return (
    crossesColumns ||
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
    const isSentence =
      line?.crossesColumns &&
      countDates(line.text) < 2 &&
      line.pieces.length < 4;
    if (
      isSentence &&
      line.pieces.every(piece => piece.order === line.pieces[0]!.order)
    )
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

/** The widest gap that still joins two lines of a cell. */
function wrapLimit(lines: PlacedLine[], anchors: number[]): number {
  const gap = (index: number): number => lines[index]!.y - lines[index - 1]!.y;
  const ceiling = MAX_LEADING * (lines[anchors[0] ?? 0]?.size ?? 0);
  const rowGap = Math.min(
    ...anchors.filter((at, index) => anchors[index - 1] === at - 1).map(gap)
  );
  const wrapsAreTighter = lines.some(
    (_, at) => at > 0 && gap(at) < rowGap - SLACK
  );
  return Math.min(ceiling, wrapsAreTighter ? rowGap - SLACK : rowGap + SLACK);
}

/**
 * The line that starts the lower of two records: the one after the widest gap,
 * whether cells are aligned to the top or the middle. Where gaps are equal,
 * the order of drawing tells, since a row is drawn whole before the next.
 */
function boundary(lines: PlacedLine[], upper: number, lower: number): number {
  const cuts = Array.from({ length: lower - upper }, (_, at) => upper + 1 + at);
  const gap = (index: number): number => lines[index]!.y - lines[index - 1]!.y;
  const widest = Math.max(...cuts.map(gap));
  const tied = cuts.filter(cut => gap(cut) > widest - SLACK);
  const orders = (from: number, to: number): number[] =>
    lines
      .slice(from, to)
      .flatMap(line => line.pieces.map(piece => piece.order));
  const isClean = (cut: number): boolean =>
    Math.max(...orders(upper, cut)) < Math.min(...orders(cut, lower + 1));
  return tied.findLast(isClean) ?? tied.at(-1)!;
}

/** Gathers the wrapped lines of each record around the line of its dates. */
export function groupLines(lines: PlacedLine[], layout: Layout): Block[] {
  const anchors = findAnchors(lines, layout);
  const limit = wrapLimit(lines, anchors);
  const blocks: Block[] = [];
  let next = 0;
  const looseUntil = (end: number): void => {
    for (; next < end; next++)
      blocks.push({ lines: [lines[next]!], isRecord: false });
  };

  let floor = 0;
  for (const [index, anchor] of anchors.entries()) {
    const following = anchors[index + 1];
    const ceiling = following
      ? boundary(lines, anchor, following)
      : lines.length;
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
  return blocks;
}
