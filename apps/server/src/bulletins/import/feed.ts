import { MAX_SOURCE_REF, MAX_TITLE } from '@trayecto/domain/bulletins/bulletin';
import { MAX_BODY } from '@trayecto/domain/bulletins/news';
import { shorten } from '@trayecto/domain/common/text';
import { escapeUTF8 } from 'entities';
import { parseFeed } from 'feedsmith';
import { parseHtml, visibleLines } from '../../platform/web/dom';
import type { Page } from '../../platform/web/page';
import { readFeedDate } from './feedDate';
import { SourceChanged, type Finding, type Reading } from './reading';

const MAX_ENTRIES = 1000;

export interface Entry {
  key: string;
  title: string;
  /** Its text, a paragraph to a line. */
  lines: string[];
  link: string;
  /** Undefined if the feed gives none. */
  date: Date | undefined;
}

/** `title` and `content` are HTML. */
type RawEntry = Partial<
  Record<'id' | 'title' | 'content' | 'link' | 'date', string>
>;

/** Atom's text is plain unless its type says otherwise. */
function atomHtml(text?: { value?: string; type?: string }): string {
  const value = text?.value ?? '';
  if (text?.type?.includes('html')) return value;
  return escapeUTF8(value).replace(/\n\s*\n/g, '<br>');
}

function rawEntries(xml: string): RawEntry[] {
  const { format, feed } = parseFeed(xml);
  if (format === 'atom')
    return (feed.entries ?? []).map(entry => ({
      id: entry.id,
      title: atomHtml(entry.title),
      content: atomHtml(entry.content) || atomHtml(entry.summary),
      link: entry.links?.find(({ rel = 'alternate' }) => rel === 'alternate')
        ?.href,
      date: entry.published ?? entry.updated,
    }));
  if (format === 'json') throw new SourceChanged('neither RSS nor Atom');
  return (feed.items ?? []).map(item => ({
    id: 'guid' in item ? item.guid?.value : undefined,
    title: item.title,
    content: item.content?.encoded ?? item.description,
    link: item.link,
    date: ('pubDate' in item && item.pubDate) || item.dc?.dates?.[0],
  }));
}

const plainLines = (html = ''): string[] => visibleLines(parseHtml(html));

function toEntry(raw: RawEntry, page: Page): Entry | null {
  const lines = plainLines(raw.content);
  const title = plainLines(raw.title).join(' ') || lines[0];
  const date = raw.date ? readFeedDate(raw.date) : undefined;
  if (!title || date === null) return null;
  const reference = raw.link ?? raw.id?.match(/^https?:.+/)?.[0];
  const href = reference && page.resolve(reference)?.href;
  // The feed's own address may hold a token, so only its origin stands in.
  const link = href && href.length <= MAX_SOURCE_REF ? href : page.url.origin;
  const identity = (raw.id ?? `${link} ${title}`).replace(/^https?:/, '');
  return {
    key: `${page.url.hostname} ${identity}`,
    title: shorten(title, MAX_TITLE),
    lines,
    link,
    date,
  };
}

/** `convert` gives null for an entry that it cannot read, and none to ignore one. */
export function readFeed(
  page: Page,
  convert: (entry: Entry) => Finding[] | null
): Reading {
  const raws = rawEntries(page.text);
  if (raws.length > MAX_ENTRIES) throw new SourceChanged('too many entries');
  const results = raws.map(raw => {
    const entry = toEntry(raw, page);
    return entry && convert(entry);
  });
  return {
    findings: results.flatMap(findings => findings ?? []),
    skipped: results.filter(findings => !findings).length,
  };
}

export function asNews({ key, title, lines, link, date }: Entry): Finding[] {
  const body = shorten(lines.join('\n\n'), MAX_BODY);
  const publishedAt = date?.toISOString();
  return [{ key, news: { title, body, sourceRef: link, publishedAt } }];
}
