import type { BulletinStatus } from '@trayecto/domain/bulletins/bulletin';
import type { CallCategory } from '@trayecto/domain/bulletins/call';
import { searchWords } from '@trayecto/domain/bulletins/search';

// A bulletin's words and its filters share one tsvector, so that one index
// answers any mix of them. No word starts with the `#` of a filter's term.

const EVERYONE = 'everyone';

export interface Facets {
  status?: BulletinStatus;
  category?: CallCategory;
  province?: string | null;
}

/** The tsvector to store. */
export function termsOf(text: string, facets: Facets): string {
  const { status, category, province } = facets;
  const tags = [status, category, province ?? EVERYONE].filter(Boolean);
  return [...tags.map(tag => `#${tag}`), ...searchWords(text)].join(' ');
}

/** The tsquery for what was asked. A word is matched by its beginning. */
export function termsQuery(typed: string, facets: Facets): string {
  const { status, category, province } = facets;
  return [
    status ? `#${status}` : '(#draft | #published)',
    category && `#${category}`,
    province && `(#${province} | #${EVERYONE})`,
    ...searchWords(typed).map(word => `${word}:*`),
  ]
    .filter(Boolean)
    .join(' & ');
}
