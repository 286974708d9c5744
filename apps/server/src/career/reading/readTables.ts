import { hasDates } from './findHeader';
import type { Grid, Table } from './grid';
import { GridReader } from './gridReader';
import { firstSubject } from './labels';
import type { Layout } from './layout';
import { tidy } from './words';

/**
 * Finds the tables of a career in any format's grids and reads them by their
 * headings. One row that cannot be read fails them all.
 */
export function readTables(grids: readonly Grid[]): Table[] {
  const tables: Table[] = [];
  let bareHeader: Layout | undefined;
  for (const { labels, rows } of grids) {
    const reader = new GridReader(firstSubject(labels));
    // A scrolling web table keeps its header in one table and its rows in the next.
    const cells = rows[0]?.cells.map(tidy) ?? [];
    if (bareHeader?.width === cells.length && hasDates(cells, bareHeader))
      reader.begin(bareHeader);
    reader.read(rows);
    const isBare = reader.tables.at(-1)?.records.length === 0;
    bareHeader = isBare ? reader.layout : undefined;
    tables.push(...reader.tables);
  }
  return tables;
}
