import { textOf } from '../../platform/web/dom';
import type { Page } from '../../platform/web/page';
import { countDates } from '../../platform/writtenDates';
import { namesRecords } from '../reading/labels';
import { saysNoRecords, saysNotLoaded } from '../reading/rowKinds';
import { states } from './notices';

/** More than a "last visit" line has. With no table, records in some other shape. */
export const showsDates = (page: Page): boolean =>
  countDates(
    page.lines.filter(line => !/acceso|conexi|actualiza/i.test(line)).join('\n')
  ) > 1;

export const isHeadedAsRecords = (page: Page): boolean =>
  page.select('h1, h2, h3').some(heading => namesRecords(textOf(heading)));

/** Only a page that says there are no records is taken to have none. */
export function isDeclaredEmpty(page: Page): boolean {
  return (
    page.lines.some(saysNoRecords) &&
    !page.lines.some(saysNotLoaded) &&
    !states(page.lines, 'down') &&
    !showsDates(page)
  );
}
