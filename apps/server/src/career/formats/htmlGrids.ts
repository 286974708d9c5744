import { selectOne } from 'css-select';
import type { AnyNode, Document, Element } from 'domhandler';
import { isHidden, isInline, textOf, walk } from '../../platform/web/dom';
import { looksLikeDate } from '../../platform/writtenDates';
import type { Grid } from '../reading/grid';
import { readLayout } from '../reading/layout';
import { valuesOf } from '../reading/rowKinds';
import { Outline } from './htmlOutline';
import { panelNames } from './htmlPanels';
import { HtmlTable } from './htmlTable';

/** A nested table this small is only the formatting of its parent's cell. */
const MAX_FORMATTING_CELLS = 4;
const MENU = /^(nav|aside|button|li)$/;
const SECTION = /^(section|article|fieldset|details|nav|aside)$/;

const isControl = ({ name, attribs }: Element): boolean =>
  name === 'select' ||
  (name === 'input' && /^(text|date|search|)$/i.test(attribs.type ?? ''));

const isMenu = ({ name, attribs }: Element): boolean =>
  name === 'a' ? 'href' in attribs : MENU.test(name);

function headingLevel({ name }: Element): number | undefined {
  if (/^h[1-6]$/.test(name)) return +name[1]!;
  return /^(legend|summary)$/.test(name) ? 7 : undefined;
}

/**
 * Every table of a page. Rows and cells are taken as they open, not from the
 * tree, which old pages with unclosed tags leave in any shape.
 */
export function htmlGrids(document: Document, pageLabels: string[]): Grid[] {
  const grids: Grid[] = [];
  const open: { table: HtmlTable; close(): void }[] = [];
  const outline = new Outline();
  const panels = panelNames(document);
  const isSection = (element: Element): boolean =>
    !headingLevel(element) &&
    element.name !== 'caption' &&
    (SECTION.test(element.name) || panels.has(element));
  let menuDepth = 0;
  const current = (): HtmlTable | undefined => open.at(-1)?.table;

  function breakAt(element: Element): void {
    if (isInline(element)) return;
    current()?.write(' ');
    outline.endLine();
  }

  function openTable({ attribs }: Element): void {
    const table = new HtmlTable();
    const [above, own, resume] = [
      outline.labels(),
      outline.ownLabels(),
      outline.bookmark(),
    ];
    function close(): void {
      const rows = table.rows();
      const values = valuesOf(rows.flatMap(row => row.cells));
      if (values.length <= MAX_FORMATTING_CELLS)
        current()?.write(values.join(' '));
      if (values.length < 2) return;
      resume(
        rows.length > 1 &&
          rows.some(row => row.cells.some(looksLikeDate)) &&
          rows.some(row => readLayout(row.cells))
      );
      const names = [
        table.caption,
        attribs['aria-label'] ?? '',
        attribs.summary ?? '',
      ];
      grids.push({
        labels: [...names, ...(table.caption ? above : own), ...pageLabels],
        rows,
      });
    }
    open.push({ table, close });
  }

  walk(document, {
    open(element) {
      const { name } = element;
      // Hidden blocks stay, being tabs; hidden spans are sort keys.
      if (isInline(element) && isHidden(element)) return false;
      if (name === 'sup' && /^\W*\d?\W*$/.test(textOf(element))) return false;
      breakAt(element);
      const level = headingLevel(element);
      if (level) {
        const text = textOf(element);
        outline.addHeading(level, text);
        current()?.write(text);
        if (!element.children.some(holdsBlocks)) return false;
      }
      if (name === 'caption' && current()) {
        current()!.caption = textOf(element);
        return element.children.some(holdsBlocks);
      }
      if (isSection(element)) outline.openSection(panels.get(element));
      if (name === 'table') openTable(element);
      else if (name === 'tr') current()?.openRow(isHidden(element));
      else if (name === 'td' || name === 'th') current()?.openCell(element);
      else if (isControl(element)) current()?.noteControl();
      if (isMenu(element)) menuDepth++;
      return true;
    },
    close(element) {
      const { name } = element;
      breakAt(element);
      if (isMenu(element)) menuDepth--;
      if (name === 'table') open.pop()!.close();
      else if (name === 'td' || name === 'th') current()?.closeCell();
      if (isSection(element)) outline.closeSection();
    },
    text(text) {
      current()?.write(text);
      if (menuDepth === 0) outline.write(text);
    },
  });
  return grids;
}

/** An unclosed heading or caption swallows the table after it. */
const holdsBlocks = (node: AnyNode): boolean =>
  'name' in node && /^(table|thead|tbody|tr|div)$/.test(node.name);

export function pageTitle(document: Document): string {
  const title = selectOne<AnyNode, Element>('title', document);
  return title ? textOf(title) : '';
}
