import { readHeading } from '../../reading/headings';
import { titleSubject } from '../../reading/labels';
import { readLayout, type Layout } from '../../reading/layout';
import { overlap, type Extent, type Line, type Piece } from './lines';

const MAX_LINES = 5;
/** In font sizes: between the rows of a header, and between a heading's lines. */
const ROW_GAP = 3.6;
const WRAP_GAP = 1.4;

export interface PdfHeader {
  /** Its first line and the one after its last. */
  from: number;
  to: number;
  columns: (Extent & { text: string })[];
  layout: Layout;
}

export const isSameHeader = (a: PdfHeader, b?: PdfHeader): boolean =>
  JSON.stringify(a.columns) === JSON.stringify(b?.columns);

export const isHeaderLine = (line: Line): boolean =>
  !/\d{2}/.test(line.text) &&
  line.pieces.some(({ text }) =>
    /^(start|end|range|date)$/.test(readHeading(text)?.field ?? '')
  );

/** Stacks the pieces that lie over each other into headings. */
function stack(lines: Line[]): PdfHeader['columns'] {
  const isGroup = (piece: Piece, index: number): boolean =>
    lines.some(
      (line, other) =>
        other !== index &&
        line.pieces.filter(below => overlap(piece, below) > 0).length > 1
    );
  const pieces = lines.flatMap((line, index) =>
    line.pieces.filter(piece => !isGroup(piece, index))
  );
  const columns: (Extent & { pieces: Piece[] })[] = [];
  for (const piece of pieces.sort((a, b) => a.left - b.left)) {
    const last = columns.at(-1);
    if (last && overlap(last, piece) > 0) {
      last.pieces.push(piece);
      last.right = Math.max(last.right, piece.right);
    } else columns.push({ ...piece, pieces: [piece] });
  }
  return columns.map(({ left, right, pieces: parts }) => {
    const texts = parts.sort((a, b) => a.y - b.y).map(part => part.text);
    // `Periodo` over `Desde` heads a group of columns, not this one.
    const isGrouped =
      texts.length > 1 &&
      readHeading(texts[0]!)?.field === 'range' &&
      readHeading(texts[1]!)?.isExact;
    return { left, right, text: texts.slice(isGrouped ? 1 : 0).join(' ') };
  });
}

/** A `Periodo` centred between `Desde` and `Hasta` is over no column of its own. */
function withoutGroups(columns: PdfHeader['columns']): PdfHeader['columns'] {
  const fieldAt = (at: number): string | undefined =>
    readHeading(columns[at]?.text ?? '')?.field;
  return columns.filter(
    (_, at) =>
      !(
        /^(range|date)$/.test(fieldAt(at) ?? '') &&
        fieldAt(at - 1) === 'start' &&
        fieldAt(at + 1) === 'end'
      )
  );
}

const gapAbove = (lines: Line[], index: number): number =>
  ((lines[index]?.y ?? Infinity) - lines[index - 1]!.y) /
  lines[index - 1]!.size;

/** Whether a line under a header is rather the top of its first row. */
function belongsBelow(lines: Line[], from: number, last: number): boolean {
  const lead = gapAbove(lines, last) - gapAbove(lines, last + 1);
  if (Math.abs(lead) > 0.05) return lead > 0;
  // At equal gaps: a heading's own lines are drawn one after the other.
  const above = lines.slice(from, last).flatMap(line => line.pieces);
  return !lines[last]!.pieces.every(
    piece =>
      /^\p{Ll}/u.test(piece.text) ||
      above.some(
        other => other.order === piece.order - 1 && overlap(other, piece) > 0
      )
  );
}

/** Mostly how many fields it names. Between equals, wrapped headings stay whole. */
function meritOf({ from, to, layout }: PdfHeader, lines: Line[]): number {
  const fields = Object.keys(layout.columns).length;
  let merit = fields + layout.splitDates.length + layout.score / 100;
  for (let index = from + 1; index < to; index++) {
    merit += gapAbove(lines, index) <= WRAP_GAP ? 0.02 : -0.02;
    if (belongsBelow(lines, from, index)) merit -= 0.1;
  }
  return merit;
}

/** The best reading of the lines around one that has a date heading. */
function headerAround(
  lines: Line[],
  core: number,
  floor: number,
  known: PdfHeader | undefined
): PdfHeader | undefined {
  const mayJoin = (index: number, gap: number): boolean => {
    const { text, size, pieces } = lines[index]!;
    const isTitle =
      pieces.length === 1 && titleSubject(text) && !readHeading(text)?.isExact;
    return (
      Math.abs(index - core) < MAX_LINES &&
      gap <= ROW_GAP &&
      !/\d{2}/.test(text) &&
      Math.abs(size - lines[core]!.size) < 1 &&
      !isTitle
    );
  };
  let [top, bottom] = [core, core + 1];
  while (top > floor && mayJoin(top - 1, gapAbove(lines, top))) top--;
  while (lines[bottom] && mayJoin(bottom, gapAbove(lines, bottom))) bottom++;

  const readings: PdfHeader[] = [];
  for (let from = top; from <= core; from++)
    for (let to = core + 1; to <= bottom; to++) {
      const columns = withoutGroups(stack(lines.slice(from, to)));
      const layout = readLayout(columns.map(column => column.text));
      if (layout) readings.push({ from, to, columns, layout });
    }
  // Under a repeated header, the end of a cut row looks like more of it.
  return (
    readings.find(reading => isSameHeader(reading, known)) ??
    readings.sort((a, b) => meritOf(b, lines) - meritOf(a, lines))[0]
  );
}

/** A page's table headers, from the top. `known` is the last one of the page before. */
export function findHeaders(lines: Line[], known?: PdfHeader): PdfHeader[] {
  const headers: PdfHeader[] = [];
  for (let index = 0; index < lines.length; index++) {
    if (!isHeaderLine(lines[index]!)) continue;
    const header = headerAround(lines, index, headers.at(-1)?.to ?? 0, known);
    if (!header || Object.keys(header.layout.columns).length < 2) continue;
    headers.push(header);
    index = header.to - 1;
  }
  return headers;
}
