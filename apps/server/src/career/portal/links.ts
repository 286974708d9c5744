import type { Element } from 'domhandler';
import { closest, textOf } from '../../platform/web/dom';
import { select, type Page } from '../../platform/web/page';
import { looksLikeDate } from '../../platform/writtenDates';
import { splitRange } from '../reading/dates';
import { namesRecords } from '../reading/labels';
import vocabulary from '../reading/vocabulary.json';
import { Phrases, wordsOf } from '../reading/words';

export interface Link {
  url: URL;
  /** Its text, or else what its title or its picture says. */
  label: string;
}

export interface Anchor extends Link {
  element: Element;
  /** Every text that describes it. */
  names: string[];
}

const LONGEST_LABEL = 160;
const NEVER = new Phrases(vocabulary.links.never);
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
export function safeAnchors(page: Page): Anchor[] {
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

/** A link in a dated row opens that one record or news item. */
export function isDetail({ element }: Anchor): boolean {
  const row = closest(element, /^(tr|table)$/);
  if (row?.name !== 'tr' || select('table', row).length > 0) return false;
  return select('td', row).some(cell =>
    looksLikeDate(splitRange(textOf(cell))[0])
  );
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
