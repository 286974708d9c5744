import {
  DomHandler,
  isTag,
  isText,
  type AnyNode,
  type Document,
  type Element,
} from 'domhandler';
import { Parser } from 'htmlparser2';
import { tidy } from '../textFiles';
import { VisitFailure } from './failure';

/** The parser's cost for each tag grows with the depth. */
const MAX_DEPTH = 10_000;
const NOT_TEXT = /^(script|style|template|select|textarea|svg|title)$/;
const INLINE =
  /^(a|abbr|b|big|code|em|font|i|label|mark|nobr|small|span|strong|sub|sup|time|u|wbr)$/;

class BoundedHandler extends DomHandler {
  override onopentag(name: string, attribs: Record<string, string>): void {
    if (this.tagStack.length > MAX_DEPTH)
      throw new VisitFailure('strange', 'a page is nested too deep');
    super.onopentag(name, attribs);
  }
}

export function parseHtml(html: string): Document {
  const handler = new BoundedHandler();
  new Parser(handler).end(html);
  return handler.root;
}

export const isInline = (element: Element): boolean =>
  INLINE.test(element.name);

export const isHidden = ({ attribs }: Element): boolean =>
  'hidden' in attribs || /display\s*:\s*none/i.test(attribs.style ?? '');

export interface Visitor {
  /** False skips the element's content, and its `close`. */
  open(element: Element): boolean;
  close(element: Element): void;
  text(text: string): void;
}

/** Goes through a page's text without recursion: unclosed tags nest very deep. */
export function walk(root: Document | Element, visitor: Visitor): void {
  const pending: (AnyNode | { closes: Element })[] = root.children.toReversed();
  for (let node = pending.pop(); node; node = pending.pop()) {
    if ('closes' in node) visitor.close(node.closes);
    else if (isText(node)) visitor.text(node.data);
    else if (isTag(node) && visitor.open(node) && !NOT_TEXT.test(node.name)) {
      pending.push({ closes: node });
      for (const child of node.children.toReversed()) pending.push(child);
    }
  }
}

/** The text that a reader sees, a block to a line. */
export function visibleLines(root: Document | Element): string[] {
  let text = '';
  const breakAt = (element: Element): void => {
    if (!isInline(element)) text += '\n';
  };
  walk(root, {
    open: element => (breakAt(element), !isHidden(element)),
    close: breakAt,
    text: data => (text += data.replace(/\s+/g, ' ')),
  });
  return text.split('\n').map(tidy).filter(Boolean);
}

export const textOf = (root: Document | Element): string =>
  visibleLines(root).join(' ');

export function closest(element: Element, name: RegExp): Element | undefined {
  for (let node = element.parent; node && isTag(node); node = node.parent)
    if (name.test(node.name)) return node;
  return undefined;
}
