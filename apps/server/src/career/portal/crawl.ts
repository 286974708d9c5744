import type { Browser } from '../../platform/web/browser';
import type { Page } from '../../platform/web/page';
import { htmlGrids, pageTitle } from '../formats/htmlGrids';
import { UnknownHeadings, type Table } from '../reading/grid';
import { isVague, subjectOf } from '../reading/labels';
import { readTables } from '../reading/readTables';
import vocabulary from '../reading/vocabulary.json';
import { notUnderstood } from './failure';
import { frames, menuLinks, recordLinks, type Link } from './links';
import { findLoginForm } from './loginForm';
import { uselessPage } from './notices';
import { hasUnreachableNext, pagerLinks } from './pager';
import { isDeclaredEmpty, isHeadedAsRecords, showsDates } from './pageVerdict';

const MAX_MENU_DEPTH = 3;

interface Visit extends Link {
  /** `records` and `next` pages must be understood; a `menu` may hold nothing. */
  role: 'menu' | 'records' | 'next';
  /** The tables of a page and its "next" pages. */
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
  private readonly metLinks = new Set<string>();
  private readonly contents = new Set<string>();
  private isUnderstood = false;

  constructor(
    private readonly browser: Browser,
    private readonly readPdf: (bytes: Buffer, label: string) => Promise<Table[]>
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
    if (page.status === 404 && visit.role === 'menu') return;
    if (page.status >= 400) throw uselessPage(page, `status ${page.status}`);

    const tables = await this.tablesOf(page, visit);
    if (tables.length === 0 && visit.depth > 0 && findLoginForm(page)?.username)
      throw notUnderstood('the session was lost');
    const links = recordLinks(page);
    const onward = { depth: visit.depth + 1, linksBefore: links.length };
    const hasPlainLink = links.some(
      ({ label }) =>
        !isVague(label) &&
        (subjectOf(label) ?? 'service_period') === 'service_period'
    );
    const newLinks = this.plan(
      this.unmet(links).map(link => ({
        ...link,
        ...onward,
        role: hasPlainLink && isVague(link.label) ? 'menu' : 'records',
        listing: [],
      }))
    );
    if (tables.length > 0) return this.keep(page, visit, tables);

    const framed = frames(page);
    const newFrames = this.plan(
      framed.map(({ url, label }) => ({
        ...visit,
        url,
        label: `${label} ${visit.label}`,
        // A lone frame is the page's content; among several, some are banners.
        role: framed.length === 1 ? visit.role : 'menu',
      }))
    );
    if (
      visit.role === 'menu' &&
      links.length === 0 &&
      visit.depth < MAX_MENU_DEPTH
    )
      this.plan(
        menuLinks(page).map(link => ({
          ...link,
          ...onward,
          role: 'menu',
          listing: [],
        }))
      );

    const isMenu = visit.role === 'menu';
    const isIndex =
      visit.role === 'records' &&
      (newLinks > 0 || links.length > visit.linksBefore);
    const hidesRecords = !!subjectOf(visit.label) && showsDates(page);
    if (isDeclaredEmpty(page) && (!isMenu || isHeadedAsRecords(page)))
      this.isUnderstood = true;
    else if (hidesRecords || !(isMenu || isIndex || newFrames > 0))
      throw uselessPage(page, 'a record page has no table');
  }

  private async tablesOf(page: Page, visit: Visit): Promise<Table[]> {
    if (page.isPdf) return this.readPdf(page.bytes, visit.label);
    const labels = [visit.label, pageTitle(page.document)];
    const grids = htmlGrids(page.document, labels);
    if (visit.role !== 'menu') return readTables(grids);
    // A home page has its own dated tables: deadlines, news, the latest post.
    try {
      return readTables(grids).filter(table => table.isCertain);
    } catch (error) {
      if (error instanceof UnknownHeadings && recordLinks(page).length > 0)
        return [];
      throw error;
    }
  }

  /** Adds a page's tables to its listing, and queues the listing's next pages. */
  private keep(page: Page, visit: Visit, tables: Table[]): void {
    const { listing } = visit;
    this.isUnderstood = true;
    this.planned.add(page.url.href);
    if (listing.length === 0) this.listings.push(listing);
    listing.push(...tables);
    const content = JSON.stringify([this.listings.indexOf(listing), tables]);
    if (
      this.contents.has(content) ||
      tables.every(table => table.records.length === 0)
    )
      return;
    this.contents.add(content);

    const links = pagerLinks(page);
    if (links.length === 0 && hasUnreachableNext(page))
      throw notUnderstood('the next page needs a script or a form');
    if (links.some(link => !this.browser.mayVisit(link.url)))
      throw notUnderstood('the next page is on another origin');
    const label = vocabulary.types[tables.at(-1)!.type][0]!;
    this.plan(links.map(({ url }) => ({ ...visit, url, label, role: 'next' })));
  }

  /** Leaves out the menu that earlier pages showed, whose addresses may carry fresh tokens. */
  private unmet(links: Link[]): Link[] {
    const keyOf = ({ label, url }: Link): string =>
      `${label} ${url.pathname.split(';')[0]}`;
    const unmet = links.filter(link => !this.metLinks.has(keyOf(link)));
    for (const link of links) this.metLinks.add(keyOf(link));
    return unmet;
  }

  /** Queues the visits not planned before, and counts them. */
  private plan(visits: Visit[]): number {
    const before = this.queue.length;
    for (const visit of visits) {
      if (this.planned.has(visit.url.href) || !this.browser.mayVisit(visit.url))
        continue;
      this.planned.add(visit.url.href);
      this.queue.push(visit);
    }
    return this.queue.length - before;
  }
}
