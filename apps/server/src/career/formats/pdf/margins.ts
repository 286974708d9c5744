import { countDates } from '../../../platform/writtenDates';
import { isFooter } from '../../reading/rowKinds';
import { isHeaderLine } from './header';
import type { Line } from './lines';

/** Lines further apart than this many font sizes are never one cell. */
export const MAX_LEADING = 1.75;

const PAGE_NUMBER =
  /\bp[aá]g(ina|\.)? ?\d+|\b\d+ ?(de|\/) ?\d+$|^\W*\d{1,3}\W*$/i;

const signature = (line: Line): string =>
  `${Math.round(line.y)} ${line.text.replace(PAGE_NUMBER, '')}`;

/** Removes running headers and footers, which would be taken for titles or rows. */
export function withoutMargins(pages: Line[][]): Line[][] {
  const counts = new Map<string, number>();
  for (const key of pages.flatMap(lines => [...new Set(lines.map(signature))]))
    counts.set(key, (counts.get(key) ?? 0) + 1);
  const isRunning = (line: Line): boolean =>
    countDates(line.text) < 2 &&
    !isHeaderLine(line) &&
    ((pages.length > 1 && counts.get(signature(line)) === pages.length) ||
      line.pieces.some(piece => isFooter(piece.text)));

  return pages.map((lines, page) => {
    const isTight = (index: number): boolean =>
      index > 0 &&
      index < lines.length &&
      lines[index]!.y - lines[index - 1]!.y <= MAX_LEADING * lines[index]!.size;
    let [from, to] = [0, lines.length];
    // The first page keeps its own, as it may be the table's only title.
    while (page > 0 && from < to && isRunning(lines[from]!)) from++;
    while (to > from && isRunning(lines[to - 1]!)) to--;
    // Wrapped text can repeat from page to page too, but it clings to its row.
    while (isTight(to) && !isFooter(lines[to]!.text)) to++;
    while (isTight(from) && !isFooter(lines[from - 1]!.text)) from--;
    return lines.slice(from, to);
  });
}
