import { looksLikeDate, readDate } from '../../platform/writtenDates';
import { hasStartAndEnd, readLayout, type Layout } from './layout';
import { dateTexts } from './readRecord';
import { valuesOf } from './rowKinds';

export interface Header {
  layout: Layout;
  /** How many rows it takes. */
  height: number;
}

const ROWS_TO_CONFIRM = 4;

export const hasDates = (cells: readonly string[], layout: Layout): boolean =>
  dateTexts(cells, layout).some(
    text => text && (looksLikeDate(text) || readDate(text))
  );

/** The header that begins at a row, if one does. */
export function headerAt(
  rows: readonly string[][],
  index: number
): Header | null {
  const [upper = [], lower = []] = [rows[index], rows[index + 1]];
  if (valuesOf(upper).length < 2) return null;
  const single = readLayout(upper);
  const stacked = valuesOf(lower).length > 1 ? readLayout(upper, lower) : null;
  const gains = (other: Layout | null): boolean =>
    !other ||
    stacked!.score > other.score ||
    stacked!.splitDates.length > other.splitDates.length;
  const sharesCells = upper.some((cell, at) => cell && cell === lower[at]);
  const isStacked =
    stacked && (sharesCells || (gains(single) && gains(readLayout(lower))));
  const layout = isStacked ? stacked : single;
  if (!layout) return null;
  const height = isStacked ? 2 : 1;

  // A menu has an `Inicio` too, so a lone date heading needs a date under it.
  const below = rows.slice(index + height, index + height + ROWS_TO_CONFIRM);
  const isHeader =
    hasStartAndEnd(layout) ||
    below.some(cells => hasDates(cells, layout)) ||
    (layout.columns.school && below.every(cells => valuesOf(cells).length < 2));
  return isHeader ? { layout, height } : null;
}
