import {
  dateParts,
  LONGEST_DATE,
  looksLikeDate,
} from '../../platform/writtenDates';
import vocabulary from './vocabulary.json';
import { Phrases, wordsOf } from './words';

const OPEN_ENDS = new Phrases(vocabulary.openEnds);

/** Blank, a dash, a word such as `actualidad`, or a database's 31/12/9999. */
export function isOpenEnd(text: string): boolean {
  if (/^[\s\p{Pd}_./*0−]*$/u.test(text)) return true;
  return (dateParts(text)?.[0] ?? 0) >= 2999 || OPEN_ENDS.is(wordsOf(text));
}

/** Splits `Del 01/09/2024 al 30/06/2025` and its like into start and end. */
export function splitRange(text: string): [string, string] {
  const range = text.replace(/^(desde el|desde|del|de) /i, '');
  if (range.length > 2 * LONGEST_DATE) return [range, ''];
  for (const joint of range.matchAll(
    / (?:hasta el|hasta|al|a) |[\p{Pd}/→ ]+/giu
  )) {
    const start = range.slice(0, joint.index);
    const end = range.slice(joint.index + joint[0].length);
    if (looksLikeDate(start) && (looksLikeDate(end) || isOpenEnd(end)))
      return [start, end];
  }
  return [range, ''];
}
