import { selectAll } from 'css-select';
import type { AnyNode, Document, Element } from 'domhandler';
import { decodeBuffer, getEncoding } from 'encoding-sniffer';
import { sniffing } from '../textFiles';
import { parseHtml, visibleLines } from './dom';
import { isPdf } from './isPdf';

export const select = (query: string, root: AnyNode): Element[] =>
  selectAll<AnyNode, Element>(query, root);

/** What a site answered, once every redirect has been followed. */
export class Page {
  readonly isPdf: boolean;
  readonly encoding: string;
  /** Empty for a PDF, as is `document`. */
  readonly text: string;
  readonly document: Document;
  private readonly base: URL;
  private cachedLines: string[] | undefined;

  constructor(
    readonly url: URL,
    readonly status: number,
    readonly bytes: Buffer,
    contentType: string,
    /** The addresses that redirected here. */
    readonly via: URL[] = []
  ) {
    const charset = /charset\s*=\s*["']?([\w-]+)/i.exec(contentType)?.[1];
    const options = sniffing(bytes, charset);
    this.isPdf = isPdf(bytes);
    this.encoding = getEncoding(bytes, options);
    this.text = this.isPdf ? '' : decodeBuffer(bytes, options);
    this.document = parseHtml(this.text);
    const base = this.select('base[href]')[0]?.attribs.href;
    this.base = URL.parse(base ?? '', url.href) ?? url;
  }

  get lines(): string[] {
    return (this.cachedLines ??= visibleLines(this.document));
  }

  select(query: string): Element[] {
    return select(query, this.document);
  }

  /** The web address that an attribute stands for, without its fragment. */
  resolve(reference: string): URL | null {
    const url = URL.parse(reference, this.base.href);
    if (!url || !/^https?:$/.test(url.protocol)) return null;
    url.hash = '';
    return url;
  }

  /** Where a prompt `<meta refresh>` leads. A slow one is a session's expiry. */
  refreshTarget(): URL | null {
    const meta = this.select('meta[http-equiv=refresh i]:not(noscript *)')[0];
    const [, seconds, target] =
      /^\s*([\d.]+)\s*[;,]\s*(?:url\s*=\s*)?["']?([^"']+)/i.exec(
        meta?.attribs.content ?? ''
      ) ?? [];
    return target && Number(seconds) <= 10 ? this.resolve(target) : null;
  }
}
