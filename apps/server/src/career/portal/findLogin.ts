import type { Browser } from '../../platform/web/browser';
import type { Page } from '../../platform/web/page';
import type { SyncFailure } from './failure';
import { frames, loginLinks, recordLinks } from './links';
import { findLoginForm, type LoginForm } from './loginForm';
import { uselessPage } from './notices';

const MAX_PAGES_TO_LOGIN = 5;

/** Goes from the portal's address to its login form, by frames and "Acceder" links. */
export async function findLogin(
  browser: Browser,
  start: URL
): Promise<{ page: Page; login: LoginForm }> {
  const queue = [start];
  let failure: SyncFailure | undefined;
  for (const url of queue) {
    const page = await browser.open(url);
    const login = findLoginForm(page);
    if (login) return { page, login };
    if (failure?.code !== 'PORTAL_DOWN')
      failure = uselessPage(page, 'no login form');
    // A record link on a public page leads to the login as well.
    const leads = [...frames(page), ...loginLinks(page).slice(0, 2)];
    for (const link of leads.length > 0 ? leads : recordLinks(page).slice(0, 1))
      if (
        queue.length < MAX_PAGES_TO_LOGIN &&
        browser.mayVisit(link.url) &&
        !queue.some(known => known.href === link.url.href)
      )
        queue.push(link.url);
  }
  throw failure;
}
