import { countDates } from '../../reading/dates';
import { readHeading } from '../../reading/headings';
import { titleSubject } from '../../reading/labels';
import { readLayout, type Layout } from '../../reading/layout';
import { overlap, type Extent, type Line, type Piece } from './lines';

const MAX_LINES = 5;
/** In font sizes: between the rows of a header, and between a heading's lines. */
const ROW_GAP = 2.6;
const WRAP_GAP = 1.4;

export interface PdfHeader {
  /** Its first line and the one after its last. */
  from: number;
  to: number;
  columns: (Extent & { text: string })[];
  layout: Layout;
}

export const isHeaderLine = (line: Line): boolean =>
  line.pieces.length > 1 &&
  countDates(line.text) === 0 &&
  line.pieces.some(({ text }) => {
    const field = readHeading(text)?.field;
    return field && /^(start|end|range|date)$/.test(field);
  });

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

/** The best reading of the lines around one that has a date heading. */
function headerAround(
  lines: Line[],
  core: number,
  floor: number
): PdfHeader | undefined {
  const gap = (index: number): number =>
    (lines[index]!.y - lines[index - 1]!.y) / lines[core]!.size;
  const mayJoin = (line: Line | undefined): boolean =>
    !!line &&
    !/\d{2}/.test(line.text) &&
    Math.abs(line.size - lines[core]!.size) < 1 &&
    !(
      line.pieces.length === 1 &&
      titleSubject(line.text) &&
      !readHeading(line.text)?.isExact
    );
  let [top, bottom] = [core, core + 1];
  while (
    top > floor &&
    core - top < MAX_LINES - 1 &&
    mayJoin(lines[top - 1]) &&
    gap(top) <= ROW_GAP
  )
    top--;
  while (
    bottom - core < MAX_LINES &&
    mayJoin(lines[bottom]) &&
    gap(bottom) <= ROW_GAP
  )
    bottom++;

  let best: { header: PdfHeader; merit: number } | undefined;
  for (let from = top; from <= core; from++)
    for (let to = core + 1; to <= bottom; to++) {
      const columns = stack(lines.slice(from, to));
      const layout = readLayout(columns.map(column => column.text));
      if (!layout) continue;
      let merit =
        Object.keys(layout.columns).length +
        layout.splitDates.length +
        layout.score / 100;
      if (layout.columns.range && layout.columns.start) merit -= 1.03;
      for (let index = from + 1; index < to; index++)
        merit += gap(index) <= WRAP_GAP ? 0.02 : -0.02;
      if (!best || merit > best.merit)
        best = { header: { from, to, columns, layout }, merit };
    }
  return best?.header;
}

/** A page's table headers, from the top. */
export function findHeaders(lines: Line[]): PdfHeader[] {
  const headers: PdfHeader[] = [];
  for (let index = 0; index < lines.length; index++) {
    const line = lines[index]!;
    const isCandidate =
      isHeaderLine(line) ||
      (countDates(line.text) === 0 &&
        readHeading(line.text)?.isExact &&
        /^(start|end)$/.test(readHeading(line.text)!.field));
    const header =
      isCandidate && headerAround(lines, index, headers.at(-1)?.to ?? 0);
    if (!header || header.layout.score < 5) continue;
    // `Puesto | Fecha` may be wrapped text; a header has no figures in it.
    if (header.columns.some(column => /\d{2}/.test(column.text))) continue;
    headers.push(header);
    index = header.to - 1;
  }
  return headers;
}
