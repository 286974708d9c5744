import type { SourceKind } from '@trayecto/domain/bulletins/source';
import type { Settings } from '../../platform/settings';
import { fromBoja } from './boja';
import { asNews, readFeed } from './feed';
import type { Reading } from './reading';
import { readSipri } from './sipri';
import { SourceBrowser } from './sourceBrowser';

export interface Source {
  kind: SourceKind;
  url: URL;
}

/** Those whose address is set. */
export function sourcesOf(settings: Settings): Source[] {
  const addresses: [SourceKind, string | undefined][] = [
    ['sipri', settings.SIPRI_URL],
    ['boja', settings.BOJA_FEED_URL],
    ...settings.NEWS_FEED_URLS.map((url): [SourceKind, string] => [
      'feed',
      url,
    ]),
  ];
  return addresses.flatMap(([kind, address]) =>
    address ? [{ kind, url: new URL(address) }] : []
  );
}

/** Without the query, which may hold a token. */
export const shownAddress = ({ url }: Source): string =>
  url.host + url.pathname;

export async function readSource(
  { kind, url }: Source,
  signal: AbortSignal
): Promise<Reading> {
  const browser = new SourceBrowser(url, signal, kind === 'sipri');
  if (kind === 'sipri') return readSipri(browser);
  return readFeed(await browser.read(), kind === 'boja' ? fromBoja : asNews);
}
