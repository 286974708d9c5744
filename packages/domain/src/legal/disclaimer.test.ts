import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { DISCLAIMER } from './disclaimer';
import { legalText } from './legalText';

const prose = (path: string) =>
  readFileSync(new URL(`../../../../${path}`, import.meta.url), 'utf8')
    .replace(/^> ?/gm, '')
    .replace(/\s+/g, ' ');

it.each(['README.md', 'docs/store-listing.md'])(
  '%s carries the disclaimer word for word',
  path => {
    expect(prose(path)).toContain(DISCLAIMER.text);
  }
);

it('links every official source from the store listing', () => {
  const links = legalText(null).sections.flatMap(
    section => section.links ?? []
  );
  expect(links).toHaveLength(5);
  for (const { url } of links)
    expect(prose('docs/store-listing.md')).toContain(url);
});

it('does not change the accepted words without changing the version', () => {
  const fingerprint = createHash('sha256')
    .update(JSON.stringify(legalText(null)))
    .digest('hex');
  // Failing here? Give DISCLAIMER a new version, then record both.
  expect([DISCLAIMER.version, fingerprint.slice(0, 12)]).toEqual([
    '2027-01',
    'db8d04c62919',
  ]);
});
