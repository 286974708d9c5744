import { countDates, looksLikeDate } from '../../../platform/writtenDates';
import { isOpenEnd } from '../../reading/dates';
import { dateColumns } from '../../reading/layout';
import type { PdfHeader } from './header';
import { overlap, type Extent, type Line, type Piece } from './lines';

/** Points by which aligned edges may differ. */
export const EDGE_SLACK = 1.5;
/** What a piece's fit in a column loses, beside the points of distance to it. */
const PENALTY = { wrongKind: 150, sharedCell: 60 };

export interface PlacedLine extends Line {
  cells: string[];
  /** It runs across columns, as a title or a sentence does. */
  isProse: boolean;
}

const touched = (piece: Extent, columns: readonly Extent[]): number[] =>
  columns.flatMap((column, at) => (overlap(piece, column) > 0 ? at : []));

function isProse({ pieces, text }: Line, header: PdfHeader): boolean {
  const isOnePhrase =
    pieces.length > 1 && pieces[0]!.order === pieces.at(-1)!.order;
  return (
    (isOnePhrase && countDates(text) < 2) ||
    pieces.some(piece => touched(piece, header.columns).length > 1)
  );
}

/** A heading is narrower than its column, whose width only the rows show. */
function widen(extents: Extent[], header: PdfHeader, lines: Line[]): void {
  const isDated = lines.map(
    line =>
      countDates(line.text) > 0 &&
      !isProse(line, header) &&
      line.pieces.length > 1
  );
  for (const [index, line] of lines.entries()) {
    const isInRow = [index - 1, index, index + 1].some(
      at => isDated[at] && Math.abs(lines[at]!.y - line.y) < 1.6 * line.size
    );
    for (const piece of isInRow ? line.pieces : []) {
      const [only, second] = touched(piece, header.columns);
      if (only === undefined || second !== undefined) continue;
      const extent = extents[only]!;
      extent.left = Math.min(extent.left, piece.left);
      extent.right = Math.max(extent.right, piece.right);
    }
  }
}

/** The columns, in order from left to right, that give the best total fit. */
function bestColumns(pieces: Piece[], fits: number[][]): number[] {
  let paths = [{ total: 0, columns: [] as number[] }];
  for (const [index, row] of fits.entries()) {
    const sharing =
      pieces[index - 1]?.order === pieces[index]!.order
        ? 0
        : PENALTY.sharedCell;
    paths = row.map((fit, column) => {
      const totals = paths
        .slice(0, column + 1)
        .map(
          ({ total, columns }) =>
            total - (columns.at(-1) === column ? sharing : 0)
        );
      const best = Math.max(...totals);
      return {
        total: best + fit,
        columns: [...paths[totals.indexOf(best)]!.columns, column],
      };
    });
  }
  return paths.reduce((a, b) => (b.total > a.total ? b : a)).columns;
}

/**
 * Puts each piece of text in its column, by position: an empty cell leaves no
 * trace in a PDF. `extents` keeps what is learnt of the columns for later pages.
 */
export function placeLines(
  header: PdfHeader,
  extents: Extent[],
  lines: Line[]
): PlacedLine[] {
  widen(extents, header, lines);
  const dates = dateColumns(header.layout);

  function fitsOf(piece: Piece): number[] {
    const isDate =
      looksLikeDate(piece.text) ||
      (piece.text.length > 1 && isOpenEnd(piece.text));
    return extents.map((extent, at) => {
      if (Math.abs(header.columns[at]!.left - piece.left) < EDGE_SLACK)
        return 2 * PENALTY.sharedCell;
      const shared = overlap(piece, extent);
      if (shared > 0) return (100 * shared) / (piece.right - piece.left);
      return dates.includes(at) === isDate
        ? shared
        : shared - PENALTY.wrongKind;
    });
  }

  return lines.map(line => {
    const cells = extents.map(() => '');
    for (const [index, at] of bestColumns(
      line.pieces,
      line.pieces.map(fitsOf)
    ).entries())
      cells[at] = `${cells[at]} ${line.pieces[index]!.text}`.trim();
    return { ...line, cells, isProse: isProse(line, header) };
  });
}
