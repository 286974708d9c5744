/** Spreadsheets take a cell that starts like this for a formula. */
export const FORMULA_START = /^'*\s*[=+\-@＝＋－＠]/;

/** Undoes the apostrophe that keeps an exported cell from being one. */
export const unguard = (cell: string): string =>
  cell.startsWith("'") && FORMULA_START.test(cell) ? cell.slice(1) : cell;
