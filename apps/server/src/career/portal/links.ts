import type { Element } from 'domhandler';
import { closest, textOf } from '../formats/dom';
import { countDates } from '../reading/dates';
import { namesRecords } from '../reading/labels';
import vocabulary from '../reading/vocabulary.json';
import { Phrases, wordsOf } from '../reading/words';
import { select, type Page } from './page';

export interface Link {
  url: URL;
  /** Its text, or else what its title or its picture says. */
  label: string;
}

interface Anchor extends Link {
  element: Element;
  /** Every text that describes it. */
  names: string[];
}

const LONGEST_LABEL = 160;
const NEVER = new Phrases(vocabulary.links.never);
const NEXT = new Phrases(vocabulary.links.next);
const MENUS = new Phrases(vocabulary.links.menus);
const LOGIN = new Phrases(vocabulary.links.login);
const OTHER_LOGINS = new Phrases(vocabulary.links.otherLogins);

export const isSignOutAddress = (url: URL): boolean =>
  /log.?(out|off)|sign.?(out|off)|salir|desconec|desconex|(cerrar|cierre|fin).?sesi|borrar|eliminar|renuncia/i.test(
    // CAS carries a whole other address in `service`.
    url.pathname + url.search.replace(/service=[^&]*/, '')
  );

const anchorsByPage = new WeakMap<Page, Anchor[]>();

/** A page's links, less those that sign out, act or lead to other matters. */
function safeAnchors(page: Page): Anchor[] {
  const known = anchorsByPage.get(page);
  if (known) return known;
  const anchors = page
    .select('a[href], area[href], link[rel~=next i]')
    .flatMap(element => {
      const { href = '', title, alt, 'aria-label': aria } = element.attribs;
      const pictures = select('img', element).flatMap(({ attribs }) => [
        attribs.alt,
        attribs.title,
      ]);
      const names = [textOf(element), aria, title, alt, ...pictures].filter(
        (name): name is string => !!name && name.length <= LONGEST_LABEL
      );
      const url = href.startsWith('#') ? null : page.resolve(href);
      if (!url || isSignOutAddress(url) || names.some(isForbidden)) return [];
      return {
        url,
        element,
        names,
        label: names.find(namesRecords) ?? names[0] ?? '',
      };
    });
  anchorsByPage.set(page, anchors);
  return anchors;
}

// `Abre en ventana nueva` is no action.
const isForbidden = (name: string): boolean =>
  NEVER.isIn(
    wordsOf(name).replace(/nueva (ventana|pestana)|(ventana|pestana) nueva/, '')
  );

/** A link beside a date opens that one record or news item. */
function isDetail({ element }: Anchor): boolean {
  const cell = closest(element, /^(td|li|table)$/);
  const item = cell?.name === 'td' ? closest(cell, /^tr$/) : cell;
  if (!item || select('table, ul, h1, h2', item).length > 0) return false;
  return item.name === 'tr' && countDates(textOf(item)) > 0;
}

export const recordLinks = (page: Page): Link[] =>
  safeAnchors(page).filter(link => namesRecords(link.label) && !isDetail(link));

/** Links to the menus that record links may be found in. */
export const menuLinks = (page: Page): Link[] =>
  safeAnchors(page).filter(({ names }) =>
    names.some(name => MENUS.isIn(wordsOf(name)))
  );

/** Links to a login by password, the likeliest first. */
export function loginLinks(page: Page): Link[] {
  const rank = ({ names }: Anchor): number =>
    LOGIN.list.findIndex(phrase =>
      ` ${wordsOf(names.join(' '))} `.includes(` ${phrase} `)
    );
  return safeAnchors(page)
    .filter(link => rank(link) >= 0 && !OTHER_LOGINS.isIn(wordsOf(link.label)))
    .sort((a, b) => rank(a) - rank(b));
}

export const frames = (page: Page): Link[] =>
  page.select('frame[src], iframe[src]').flatMap(({ attribs }) => {
    const url = attribs.src ? page.resolve(attribs.src) : null;
    return url && !isSignOutAddress(url)
      ? { url, label: attribs.title ?? '' }
      : [];
  });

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

/** A "next" that only a script or a form can follow hides records from us. */
export function hasUnreachableNext(page: Page): boolean {
  return page
    .select('a[href^=javascript i], a[onclick], button, input[type=submit i]')
    .filter(element => !('disabled' in element.attribs))
    .filter(
      element =>
        !/disabled/.test(
          `${element.attribs.class} ${(element.parent as Element).attribs?.class} ${element.attribs['aria-disabled'] === 'true' && 'disabled'}`
        )
    )
    .some(
      element =>
        NEXT.is(wordsOf(textOf(element) || (element.attribs.value ?? ''))) ||
        /Page\$\w+/.test(element.attribs.href ?? '')
    );
}
