import { countDates, isOpenEnd } from '../../reading/dates';
import { dateColumns } from '../../reading/layout';
import type { PdfHeader } from './header';
import { overlap, type Extent, type Line, type Piece } from './lines';

/** Points by which aligned edges may differ. */
const SLACK = 1.5;

export interface PlacedLine extends Line {
  cells: string[];
  /** Some of its text runs across columns, as a title's does. */
  crossesColumns: boolean;
}

const touched = (piece: Piece, columns: readonly Extent[]): number[] =>
  columns.flatMap((column, at) => (overlap(piece, column) > 0 ? at : []));

/** A heading is narrower than its column, whose width only the rows show. */
function columnExtents(header: PdfHeader, lines: Line[]): Extent[] {
  const extents = header.columns.map(({ left, right }) => ({ left, right }));
  const isDated = lines.map(
    line => countDates(line.text) > 0 && line.pieces.length > 1
  );
  for (const [index, line] of lines.entries()) {
    const isInRow = [index - 1, index, index + 1].some(
      at => isDated[at] && Math.abs(lines[at]!.y - line.y) < 1.4 * line.size
    );
    for (const piece of isInRow ? line.pieces : []) {
      const [only, second] = touched(piece, header.columns);
      if (only === undefined || second !== undefined) continue;
      const extent = extents[only]!;
      extent.left = Math.min(extent.left, piece.left);
      extent.right = Math.max(extent.right, piece.right);
    }
  }
  return extents;
}

/** Puts each piece of text in its column: an empty cell leaves no trace in a PDF. */
export function placeLines(header: PdfHeader, lines: Line[]): PlacedLine[] {
  const extents = columnExtents(header, lines);
  const dates = dateColumns(header.layout);

  function columnOf(piece: Piece, taken: Set<number>): number {
    const aligned = header.columns.findIndex(
      ({ left }) => Math.abs(left - piece.left) < SLACK
    );
    if (aligned >= 0) return aligned;
    const isDate = countDates(piece.text) > 0 || isOpenEnd(piece.text);
    const fit = (extent: Extent, at: number): number => {
      const shared = overlap(piece, extent);
      if (shared > 0) return shared;
      const isUnlikely = taken.has(at) || dates.includes(at) !== isDate;
      return isUnlikely ? shared * 10 - 50 : shared;
    };
    const fits = extents.map(fit);
    return fits.indexOf(Math.max(...fits));
  }

  return lines.map(line => {
    const cells = extents.map(() => '');
    const taken = new Set(
      line.pieces.flatMap(piece => touched(piece, extents))
    );
    for (const piece of line.pieces) {
      const at = columnOf(piece, taken);
      cells[at] = `${cells[at]} ${piece.text}`.trim();
    }
    const crossesColumns = line.pieces.some(
      piece => touched(piece, header.columns).length > 1
    );
    return { ...line, cells, crossesColumns };
  });
}
