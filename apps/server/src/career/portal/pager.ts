import type { Element } from 'domhandler';
import { closest, textOf } from '../../platform/web/dom';
import type { Page } from '../../platform/web/page';
import vocabulary from '../reading/vocabulary.json';
import { Phrases, wordsOf } from '../reading/words';
import { isDetail, safeAnchors, type Anchor, type Link } from './links';

const NEXT = new Phrases(vocabulary.links.next);

const withoutDigits = ({ pathname }: URL): string =>
  pathname.replace(/;.*|\d+/g, '');

/** The further pages of a listing: its "next" links, or else its numbered ones. */
export function pagerLinks(page: Page): Link[] {
  const anchors = safeAnchors(page).filter(
    ({ url }) => url.href !== page.url.href
  );
  const says = (link: Anchor, test: (name: string) => boolean): boolean =>
    link.names.some(test);
  const next = anchors.filter(
    link =>
      /\bnext\b/i.test(link.element.attribs.rel ?? '') ||
      says(link, name =>
        NEXT.is(wordsOf(name).replace(/^(ir a|ver) | \d+( \w+)?$/g, ''))
      )
  );
  if (next.length > 0) return next;
  // `»` may mean "last", so the numbers are followed as well.
  return anchors.filter(
    link =>
      says(link, name =>
        /^([>›»→▶►]{1,2}|(p[aá]g(ina|\.) ?)?\[?\d{1,3}\]?)$/i.test(name)
      ) &&
      withoutDigits(link.url).startsWith(
        withoutDigits(page.url).replace(/\.\w+$/, '')
      ) &&
      !isDetail(link)
  );
}

const isDisabled = (element: Element): boolean =>
  'disabled' in element.attribs ||
  element.attribs['aria-disabled'] === 'true' ||
  [element, closest(element, /./)].some(one =>
    /disabled/.test(one?.attribs.class ?? '')
  );

/** A "next" that only a script or a form can follow hides records from us. */
export function hasUnreachableNext(page: Page): boolean {
  return page
    .select('a[href^=javascript i], a[onclick], button, input[type=submit i]')
    .filter(element => !isDisabled(element))
    .some(
      element =>
        NEXT.is(wordsOf(textOf(element) || (element.attribs.value ?? ''))) ||
        // ASP.NET's numbered pager.
        /Page\$\w+/.test(element.attribs.href ?? '')
    );
}
