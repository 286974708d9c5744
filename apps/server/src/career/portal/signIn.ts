import { textOf } from '../../platform/web/dom';
import type { Page } from '../../platform/web/page';
import { notUnderstood, SyncFailure } from './failure';
import { frames, menuLinks, recordLinks } from './links';
import { findLoginForm, isTextField } from './loginForm';
import { states, uselessPage } from './notices';

const ONE_TIME_CODE = /otp|one-time|2fa|mfa|^token\b/i;

const refused = (code: SyncFailure['code']): SyncFailure =>
  new SyncFailure(code, 'the login was refused');

function asksForCode(page: Page): boolean {
  return page
    .select('input')
    .filter(input => isTextField(input) || input.attribs.type === 'password')
    .some(({ attribs }) =>
      ONE_TIME_CODE.test(`${attribs.name} ${attribs.autocomplete}`)
    );
}

const leadsOn = (page: Page): boolean =>
  page.isPdf ||
  page.select('th').length > 1 ||
  [recordLinks, menuLinks, frames].some(find => find(page).length > 0);

/** A way through other pages means the password was good and the session was lost. */
function wasLetIn(loginPage: Page, { via, url }: Page): boolean {
  const loginPaths = [loginPage.url, via[0] ?? url].map(
    ({ pathname }) => pathname
  );
  return [...via, url].some(
    ({ pathname, search, searchParams }) =>
      searchParams.has('ticket') ||
      (!loginPaths.includes(pathname) &&
        !/login|error|acceso/i.test(pathname + search))
  );
}

/** Throws unless the answer to the login form is a signed-in page. */
export function checkSignedIn(loginPage: Page, answer: Page): void {
  // Help text was on the form already; only what is new is the verdict.
  const before = new Set(loginPage.lines);
  const news = answer.lines.filter(line => !before.has(line));
  const form = findLoginForm(answer);
  if (!form?.username && asksForCode(answer)) throw refused('SECOND_FACTOR');

  const isInside =
    answer.status < 400 &&
    (form?.username
      ? recordLinks(answer).length > recordLinks(loginPage).length &&
        !states(news, 'rejected')
      : leadsOn(answer));
  // A page with a menu may still be a refusal, but then it says so out loud.
  const headlines = answer
    .select('h1, [role=alert], [class*=error]')
    .map(textOf)
    .filter(line => !before.has(line));
  const verdict = isInside ? headlines : news;
  if (answer.status === 423 || states(verdict, 'locked'))
    throw refused('ACCOUNT_LOCKED');
  if (isInside) return;
  if (states(news, 'rejected')) throw refused('BAD_CREDENTIALS');
  if (states(news, 'secondFactor')) throw refused('SECOND_FACTOR');
  if (answer.status === 429 || states(news, 'down'))
    throw uselessPage(answer, 'unavailable');
  if (!form && answer.status !== 401) return;
  throw wasLetIn(loginPage, answer)
    ? notUnderstood('the session was lost after the login')
    : refused('BAD_CREDENTIALS');
}
