import { Browser, type Submission } from '../../platform/web/browser';
import type { Page } from '../../platform/web/page';
import { SourceChanged } from './reading';

/** SIPRI's pages of these names list people and their ID numbers. */
const PERSONAL_PAGES = /\/(convocados|adjudicaciones)\b/i;

/** One check's visit, which stays on the source's origin. */
export class SourceBrowser extends Browser {
  constructor(
    readonly address: URL,
    signal: AbortSignal,
    private readonly isSipri: boolean
  ) {
    super([address.origin], signal);
  }

  override mayVisit(url: URL): boolean {
    const isPersonal = this.isSipri && PERSONAL_PAGES.test(url.pathname);
    return super.mayVisit(url) && !isPersonal;
  }

  /** The source's own address, or one relative to it. */
  async read(reference = '', submission?: Submission): Promise<Page> {
    const page = await this.open(new URL(reference, this.address), submission);
    if (page.status >= 400) throw new SourceChanged(`status ${page.status}`);
    return page;
  }
}
