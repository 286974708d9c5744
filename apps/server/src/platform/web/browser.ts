import { CookieJar } from 'tough-cookie';
import { isLoopback } from '../settings';
import { VisitFailure } from './failure';
import { Page } from './page';

const MEGABYTE = 1024 * 1024;
const LIMITS = {
  pages: 150,
  redirects: 10,
  pageBytes: 5 * MEGABYTE,
  totalBytes: 30 * MEGABYTE,
};

const strange = (reason: string): VisitFailure =>
  new VisitFailure('strange', reason);

export interface Submission {
  body: string;
  /** The page that holds the form. */
  from: URL;
  headers?: Record<string, string>;
}

/** One run's visit: it keeps cookies, and goes nowhere but the given origins. */
export class Browser {
  private readonly jar = new CookieJar(undefined, { looseMode: true });
  protected readonly offLimits: string = 'a forbidden redirect';
  private pages = 0;
  private bytes = 0;
  private referrer: URL | undefined;

  constructor(
    private readonly origins: readonly string[],
    private readonly signal: AbortSignal
  ) {}

  mayVisit(url: URL): boolean {
    const isSecure = url.protocol === 'https:' || isLoopback(url.hostname);
    return isSecure && !url.username && this.origins.includes(url.origin);
  }

  async open(address: URL, submission?: Submission): Promise<Page> {
    if (++this.pages > LIMITS.pages) throw strange('too many pages');
    const via: URL[] = [];
    let [url, form] = [address, submission];
    while (via.length <= LIMITS.redirects) {
      const response = await this.request(url, form);
      const location = response.headers.get('location');
      let next: URL | null;
      if (location && response.status >= 300 && response.status < 400) {
        await response.body?.cancel();
        next = URL.parse(location, url.href);
        if (!next) throw strange('a redirect leads nowhere');
        if (response.status < 307) form = undefined;
        // A form may be handed on to a new address once; more would be a retry.
        else if (form && (via.length > 0 || next.href === url.href))
          throw strange('the login is asked for again');
      } else {
        const type = response.headers.get('content-type') ?? '';
        const bytes = await this.download(response);
        const page = new Page(url, response.status, bytes, type, via);
        this.referrer = url;
        next = this.onwardFrom(page);
        if (!next) return page;
        form = undefined;
      }
      via.push(url);
      url = next;
    }
    throw strange('too many redirects');
  }

  protected mayRefreshTo(_url: URL): boolean {
    return true;
  }

  /** A page that only says "redirecting…". One with more to say is the answer. */
  private onwardFrom(page: Page): URL | null {
    const target = page.refreshTarget();
    if (!target || target.href === page.url.href || page.status >= 400)
      return null;
    const hasContent = page.select('input[type=password i], th').length > 0;
    return hasContent || !this.mayRefreshTo(target) ? null : target;
  }

  private async request(url: URL, form?: Submission): Promise<Response> {
    if (!this.mayVisit(url)) throw strange(this.offLimits);
    const headers = new Headers({
      'user-agent': 'Mozilla/5.0 (compatible; Trayecto)',
      accept: 'text/html,application/pdf;q=0.9,*/*;q=0.5',
      'accept-language': 'es-ES,es',
      ...form?.headers,
    });
    const cookie = await this.jar.getCookieString(url.href);
    if (cookie) headers.set('cookie', cookie);
    if (this.referrer?.origin === url.origin)
      headers.set('referer', this.referrer.href);
    if (form) {
      headers.set('content-type', 'application/x-www-form-urlencoded');
      headers.set('origin', form.from.origin);
    }
    const response = await fetch(url, {
      method: form ? 'POST' : 'GET',
      body: form?.body,
      headers,
      redirect: 'manual',
      signal: this.signal,
    }).catch(() => this.lostConnection());
    for (const header of response.headers.getSetCookie())
      await this.jar.setCookie(header, url.href, { ignoreError: true });
    if (response.status >= 500 || response.status === 408) {
      await response.body?.cancel();
      throw new VisitFailure('down', `status ${response.status}`);
    }
    return response;
  }

  private async download(response: Response): Promise<Buffer> {
    const room = Math.min(LIMITS.pageBytes, LIMITS.totalBytes - this.bytes);
    const chunks: Uint8Array[] = [];
    let size = 0;
    try {
      for await (const chunk of response.body ?? []) {
        if ((size += chunk.length) > room) break;
        chunks.push(chunk);
      }
    } catch {
      this.lostConnection();
    }
    if (size > room) throw strange('too many bytes');
    this.bytes += size;
    return Buffer.concat(chunks);
  }

  // The cause is dropped on purpose: it can quote the request.
  private lostConnection(): never {
    throw this.signal.aborted
      ? new VisitFailure('slow', 'it took too long')
      : new VisitFailure('down', 'the connection failed');
  }
}
