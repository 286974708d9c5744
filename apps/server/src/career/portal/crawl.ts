import { textOf } from '../formats/dom';
import type { FileReader } from '../formats/fileReader';
import { htmlGrids, pageTitle } from '../formats/htmlGrids';
import { countDates } from '../reading/dates';
import type { Table } from '../reading/grid';
import { namesRecords, subjectOf } from '../reading/labels';
import { readTables } from '../reading/readTables';
import { saysNoRecords, saysNotLoaded } from '../reading/rowKinds';
import vocabulary from '../reading/vocabulary.json';
import type { Browser } from './browser';
import { notUnderstood } from './failure';
import {
  frames,
  hasUnreachableNext,
  menuLinks,
  pagerLinks,
  recordLinks,
  type Link,
} from './links';
import { findLoginForm } from './loginForm';
import { states, uselessPage } from './notices';
import type { Page } from './page';

const MAX_MENU_DEPTH = 3;

interface Visit extends Link {
  /** `records` and `next` pages must be understood; a `menu` may hold nothing. */
  role: 'menu' | 'records' | 'next';
  /** The tables of the listing that it belongs to. */
  listing: Table[];
  depth: number;
  /** How many record links the page that led here had. */
  linksBefore: number;
}

/** Reads every record page that can be reached from the page after the login. */
export class Crawl {
  private readonly listings: Table[][] = [];
  private readonly queue: Visit[] = [];
  private readonly planned = new Set<string>();
  private readonly seen = new Set<string>();
  private isUnderstood = false;

  constructor(
    private readonly browser: Browser,
    private readonly files: Pick<FileReader, 'read'>
  ) {}

  async from(home: Page): Promise<Table[][]> {
    const start = { url: home.url, label: '', depth: 0, linksBefore: 0 };
    await this.read(home, { ...start, role: 'menu', listing: [] });
    for (const visit of this.queue)
      await this.read(await this.browser.open(visit.url), visit);
    if (!this.isUnderstood) throw uselessPage(home, 'no record page was found');
    return this.listings;
  }

  private async read(page: Page, visit: Visit): Promise<void> {
    if (page.status >= 400) {
      if (visit.role === 'menu' && page.status === 404) return;
      throw uselessPage(page, `status ${page.status}`);
    }
    if (findLoginForm(page)?.username)
      throw notUnderstood('the session was lost');
    const tables = await this.tablesOf(page, visit);
    // A menu that turns out to hold records need not be fetched again by name.
    if (tables.length > 0) this.planned.add(page.url.href);
    const isRepeat = this.keep(tables, visit);

    const links = recordLinks(page);
    const onward = { depth: visit.depth + 1, linksBefore: links.length };
    const fresh = this.plan(links, () => ({
      ...onward,
      role: 'records',
      listing: [],
    }));
    if (tables.length > 0)
      return isRepeat ? undefined : this.planNextPages(page, visit, tables);

    const framed = frames(page).map(({ url, label }) => ({
      url,
      label: `${label} ${visit.label}`,
    }));
    const inFrames = this.plan(framed, () => ({
      ...visit,
      // A lone frame is the page's content; among several, some are banners.
      role: framed.length === 1 ? visit.role : 'menu',
    }));
    if (visit.role === 'menu') {
      if (links.length === 0 && visit.depth < MAX_MENU_DEPTH)
        this.plan(menuLinks(page), () => ({
          ...onward,
          role: 'menu',
          listing: [],
        }));
      if (links.length === 0 && subjectOfPage(page) && isDeclaredEmpty(page))
        this.isUnderstood = true;
      return;
    }
    if (isDeclaredEmpty(page)) {
      this.isUnderstood = true;
      return;
    }
    const showsDates = countDates(page.lines.join('\n')) > 1;
    const isIndex =
      visit.role === 'records' &&
      (fresh > 0 || links.length > visit.linksBefore) &&
      !(showsDates && subjectOf(visit.label));
    if (!isIndex && inFrames === 0)
      throw uselessPage(page, 'a record page has no table');
  }

  private async tablesOf(page: Page, visit: Visit): Promise<Table[]> {
    if (page.isPdf) return this.files.read(page.bytes, [visit.label]);
    const labels = [visit.label, pageTitle(page.document)];
    const tables = readTables(htmlGrids(page.document, labels));
    // A home page's deadlines have a `Desde` and a `Hasta` too.
    return tables.filter(table => visit.role !== 'menu' || table.isCertain);
  }

  /** Adds a page's tables to its listing, and tells whether all were there already. */
  private keep(tables: Table[], { listing }: Visit): boolean {
    if (tables.length === 0) return false;
    this.isUnderstood = true;
    if (listing.length === 0) this.listings.push(listing);
    listing.push(...tables);
    const content = `${this.listings.indexOf(listing)} ${JSON.stringify(tables)}`;
    return this.seen.size === this.seen.add(content).size;
  }

  private planNextPages(page: Page, visit: Visit, tables: Table[]): void {
    const last = tables.at(-1)!;
    if (last.records.length === 0 && tables.length === 1) return;
    const links = pagerLinks(page);
    if (links.length === 0 && hasUnreachableNext(page))
      throw notUnderstood('the next page needs a script or a form');
    if (links.some(link => !this.browser.mayVisit(link.url)))
      throw notUnderstood('the next page is on another origin');
    const label = vocabulary.types[last.type][0]!;
    this.plan(
      links.map(({ url }) => ({ url, label })),
      () => ({ ...visit, role: 'next' })
    );
  }

  /** Queues the links not met before, and counts them. */
  private plan(links: Link[], rest: () => Omit<Visit, keyof Link>): number {
    const before = this.queue.length;
    for (const { url, label } of links) {
      if (this.planned.has(url.href) || !this.browser.mayVisit(url)) continue;
      this.planned.add(url.href);
      this.queue.push({ ...rest(), url, label });
    }
    return this.queue.length - before;
  }
}

const subjectOfPage = (page: Page): boolean =>
  page.select('h1, h2, h3').some(heading => namesRecords(textOf(heading)));

function isDeclaredEmpty(page: Page): boolean {
  return (
    page.lines.some(saysNoRecords) &&
    !states(page.lines, 'down') &&
    !page.lines.some(saysNotLoaded) &&
    countDates(page.lines.join('\n')) < 3
  );
}
