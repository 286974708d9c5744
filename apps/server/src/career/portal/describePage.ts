import { VisitFailure } from '../../platform/web/failure';
import { Page } from '../../platform/web/page';
import { FileReader } from '../formats/fileReader';
import { Unreadable, type Table } from '../reading/grid';
import { menuLinks, recordLinks } from './links';
import { findLoginForm } from './loginForm';
import { pagerLinks } from './pager';

/** A saved page has no address, but its links need one to be resolved. */
const NOWHERE = new URL('https://portal.invalid/');

function describeTable({ type, records }: Table): string[] {
  return [
    `Table of ${type}, ${records.length} rows`,
    ...records.map(
      ({ startDate, endDate, schoolName, locality, specialty, sourceId }) =>
        `  ${[startDate, endDate ?? 'open', schoolName, locality ?? '-', specialty || '-', sourceId ?? '-'].join(' | ')}`
    ),
  ];
}

function describeNavigation(bytes: Buffer): string[] {
  const page = new Page(NOWHERE, 200, bytes, '');
  const login = findLoginForm(page);
  const links = {
    Record: recordLinks,
    Menu: menuLinks,
    'Next-page': pagerLinks,
  };
  return [
    ...(login
      ? [
          `Login form (${page.encoding}): user in "${login.username?.attribs.name}", password in "${login.password.attribs.name}"`,
        ]
      : []),
    ...Object.entries(links).flatMap(([kind, find]) =>
      find(page).map(({ label }) => `${kind} link: ${label}`)
    ),
  ];
}

/** What the connector makes of a saved page or file, for an operator to check. */
export async function describePage(
  bytes: Buffer
): Promise<{ lines: string[]; isUseful: boolean }> {
  let navigation: string[] = [];
  try {
    navigation = describeNavigation(bytes);
    const tables = await new FileReader().read(bytes);
    return {
      lines: [...navigation, ...tables.flatMap(describeTable)],
      isUseful: true,
    };
  } catch (error) {
    if (!(error instanceof Unreadable || error instanceof VisitFailure))
      throw error;
    return {
      lines: [...navigation, `No records: ${error.message}`],
      // A login or a menu is understood without a table; a broken row is not.
      isUseful: navigation.length > 0 && !/fila \d/i.test(error.message),
    };
  }
}
