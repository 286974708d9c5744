import type { Element } from 'domhandler';
import { tidy } from '../../platform/textFiles';
import { countDates } from '../../platform/writtenDates';
import type { Row } from '../reading/grid';
import { saysNoRecords } from '../reading/rowKinds';

const MAX_COLUMNS = 100;

interface Cell {
  text: string;
  columns: number;
  rowsLeft: number;
}

const span = (value: string | undefined): number =>
  Math.max(parseInt(value ?? '') || 1, 1);

/** Collects one `<table>` as it is walked, and lays its spanning cells out. */
export class HtmlTable {
  private readonly source: { cells: Cell[]; hasControls: boolean }[] = [];
  private cell: Cell | undefined;

  caption = '';

  /** A hidden row is treated as a form's: without dates it is a script's template. */
  openRow(isHidden = false): void {
    this.source.push({ cells: [], hasControls: isHidden });
    this.cell = undefined;
  }

  openCell({ attribs }: Element): void {
    if (this.source.length === 0) this.openRow();
    this.cell = {
      text: '',
      columns: span(attribs.colspan),
      rowsLeft: span(attribs.rowspan),
    };
    this.source.at(-1)!.cells.push(this.cell);
  }

  closeCell(): void {
    this.cell = undefined;
  }

  write(text: string): void {
    if (this.cell) this.cell.text += text;
  }

  noteControl(): void {
    if (this.cell) this.source.at(-1)!.hasControls = true;
  }

  rows(): Row[] {
    let above: (Cell | undefined)[] = [];
    const rows = this.source.map(({ cells, hasControls }, index) => {
      const slots = above.map(cell => (cell?.rowsLeft ? cell : undefined));
      let column = 0;
      for (const cell of cells) {
        cell.text = tidy(cell.text);
        while (slots[column]) column++;
        const end = Math.min(column + cell.columns, MAX_COLUMNS);
        while (column < end) slots[column++] = cell;
      }
      for (const cell of new Set(slots)) if (cell) cell.rowsLeft--;
      above = slots;
      return {
        cells: Array.from(slots, cell => cell?.text ?? ''),
        place: `Fila ${index + 1}`,
        hasControls,
      };
    });
    if (!rows.some(row => row.hasControls)) return rows;
    // A search form has a `Desde` and a `Hasta` too, but no dates as text.
    const isDated = (row: Row): boolean => countDates(row.cells.join(' ')) > 0;
    const kept = rows.filter(row => !row.hasControls || isDated(row));
    return rows.some(isDated) || kept.some(row => row.cells.some(saysNoRecords))
      ? kept
      : [];
  }
}
