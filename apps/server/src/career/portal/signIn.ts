import { textOf } from '../formats/dom';
import type { Browser } from './browser';
import { notUnderstood, SyncFailure } from './failure';
import { frames, loginLinks, menuLinks, recordLinks } from './links';
import { findLoginForm, isTextField, type LoginForm } from './loginForm';
import { states, uselessPage } from './notices';
import type { Page } from './page';

const MAX_PAGES_TO_LOGIN = 5;
const ONE_TIME_CODE = /otp|one-time|2fa|mfa|^token\b/i;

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

function asksForCode(page: Page): boolean {
  return page
    .select('input')
    .filter(input => isTextField(input) || input.attribs.type === 'password')
    .some(({ attribs }) =>
      ONE_TIME_CODE.test(`${attribs.name} ${attribs.autocomplete}`)
    );
}

/** Throws unless the answer to the login form is a signed-in page. */
export function checkSignedIn(loginPage: Page, answer: Page): void {
  // Help text was on the form already; only what is new is the verdict.
  const before = new Set(loginPage.lines);
  const news = answer.lines.filter(line => !before.has(line));
  const form = findLoginForm(answer);
  const isInside =
    answer.status < 400 &&
    !form?.username &&
    (answer.isPdf ||
      answer.select('th').length > 1 ||
      [recordLinks, menuLinks, frames].some(find => find(answer).length > 0));
  const fail = (code: SyncFailure['code']): SyncFailure =>
    new SyncFailure(code, 'the login was refused');

  if (!form?.username && asksForCode(answer)) throw fail('SECOND_FACTOR');
  // A page with a menu may still be a refusal, but then it says so out loud.
  const headlines = answer
    .select('h1, [role=alert], [class*=error]')
    .map(textOf);
  if (
    isInside &&
    !states(
      headlines.filter(line => news.includes(line)),
      'locked'
    )
  )
    return;
  if (answer.status === 423 || states(news, 'locked'))
    throw fail('ACCOUNT_LOCKED');
  if (states(news, 'rejected')) throw fail('BAD_CREDENTIALS');
  if (states(news, 'secondFactor')) throw fail('SECOND_FACTOR');
  if (answer.status === 429 || states(news, 'down'))
    throw uselessPage(answer, 'unavailable');
  if (!form && answer.status !== 401) return;

  // A way through other pages means the password was good and the session was lost.
  const loginPaths = [loginPage.url, answer.via[0]].map(url => url?.pathname);
  const wasLetIn = [...answer.via, answer.url].some(
    url =>
      url.searchParams.has('ticket') ||
      (!loginPaths.includes(url.pathname) &&
        answer.via.length > 0 &&
        !/login|error|acceso/i.test(url.pathname + url.search))
  );
  if (wasLetIn) throw notUnderstood('the session was lost after the login');
  throw fail('BAD_CREDENTIALS');
}
