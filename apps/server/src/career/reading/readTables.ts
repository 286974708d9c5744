import { tidy } from '../../platform/textFiles';
import { hasDates } from './findHeader';
import type { Grid, Table } from './grid';
import { GridReader } from './gridReader';
import { subjectOf, type Subject } from './labels';
import type { Layout } from './layout';

/**
 * Finds the tables of a career in any format's grids and reads them by their
 * headings. One row that cannot be read fails them all.
 */
export function readTables(grids: readonly Grid[]): Table[] {
  const tables: Table[] = [];
  let bare: { layout: Layout; subjects: Subject[] } | undefined;
  for (const { labels, rows } of grids) {
    // A scrolling web table keeps its header in one table and its rows in the next.
    const cells = rows[0]?.cells.map(tidy) ?? [];
    const header =
      bare?.layout.width === cells.length && hasDates(cells, bare.layout)
        ? bare
        : undefined;
    const subjects: Subject[] =
      header?.subjects ?? labels.flatMap(label => subjectOf(label) ?? []);
    const reader = new GridReader(subjects);
    if (header) reader.begin(header.layout);
    reader.read(rows);
    const isBare = reader.tables.at(-1)?.records.length === 0;
    bare = isBare ? { layout: reader.layout!, subjects } : undefined;
    tables.push(...reader.tables);
  }
  return tables;
}
