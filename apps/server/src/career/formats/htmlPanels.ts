import { selectAll } from 'css-select';
import type { AnyNode, Document, Element } from 'domhandler';
import { textOf } from '../../platform/web/dom';

/** The names of tab panels and labelled regions, which are written elsewhere on the page. */
export function panelNames(document: Document): Map<Element, string> {
  const identified = selectAll<AnyNode, Element>('[id]', document);
  const byId = new Map(
    identified.map(element => [element.attribs.id, element])
  );
  const names = new Map<Element, string>();
  const naming =
    'a[href^="#"], [aria-controls], [data-bs-target], [aria-labelledby]';
  for (const element of selectAll<AnyNode, Element>(naming, document)) {
    const {
      href,
      'aria-controls': controls,
      'data-bs-target': target,
      'aria-labelledby': labelledBy,
    } = element.attribs;
    const panel = labelledBy
      ? element
      : byId.get((controls ?? target ?? href ?? '').replace('#', ''));
    const name = labelledBy ? byId.get(labelledBy) : element;
    if (panel && name && !names.has(panel)) names.set(panel, textOf(name));
  }
  return names;
}
