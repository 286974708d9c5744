import type { Page } from '../../platform/web/page';
import vocabulary from '../reading/vocabulary.json';
import { Phrases, wordsOf } from '../reading/words';
import { notUnderstood, SyncFailure } from './failure';

const { locked, secondFactor, rejected, down, hypothetical } =
  vocabulary.notices;
const NOTICES = {
  locked: new Phrases(locked),
  secondFactor: new Phrases(secondFactor),
  rejected: new Phrases(rejected),
  down: new Phrases(down),
};
const HYPOTHETICAL = new Phrases(hypothetical);

/** Whether the lines state something, as opposed to asking or warning about it. */
export function states(
  lines: readonly string[],
  notice: keyof typeof NOTICES
): boolean {
  return lines
    .flatMap(line => line.split(/(?<=[.!?;])\s+/))
    .filter(sentence => !sentence.includes('?'))
    .map(wordsOf)
    .some(words => {
      const at = NOTICES[notice].position(words);
      return (
        at >= 0 && !HYPOTHETICAL.isIn(words.slice(0, at + 'bloqueada'.length))
      );
    });
}

/** The failure for a page that is of no use: an outage if it says so. */
export function uselessPage(page: Page, reason: string): SyncFailure {
  return page.status === 429 || states(page.lines, 'down')
    ? new SyncFailure('PORTAL_DOWN', 'the portal says it is unavailable')
    : notUnderstood(reason);
}
