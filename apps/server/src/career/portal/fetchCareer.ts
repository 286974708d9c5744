import type { SyncStage } from '@trayecto/domain/career/sync';
import { ReaderBusy, type FileReader } from '../formats/fileReader';
import { distinctRecords } from '../reading/distinct';
import { Unreadable, type ReadRecord } from '../reading/grid';
import { Browser } from './browser';
import { Crawl } from './crawl';
import { notUnderstood, SyncFailure } from './failure';
import { fillIn, type Credentials } from './loginForm';
import { checkSignedIn, findLogin } from './signIn';

export interface PortalVisit {
  url: string;
  /** Further origins that may be visited, such as the CAS server's. */
  origins: readonly string[];
  files: Pick<FileReader, 'read'>;
  signal: AbortSignal;
  onStage(stage: SyncStage): Promise<void>;
}

/** Signs in, once, and reads the whole career. Throws a `SyncFailure` otherwise. */
export async function fetchCareer(
  { url, origins, files, signal, onStage }: PortalVisit,
  credentials: Credentials
): Promise<ReadRecord[]> {
  const start = new URL(url);
  const browser = new Browser(
    [url, ...origins].map(address => new URL(address).origin),
    signal
  );
  try {
    const { page, login } = await findLogin(browser, start);
    const { action, submission } = fillIn(page, login, credentials);
    await onStage('signing_in');
    const home = await browser.open(action, submission);
    checkSignedIn(page, home);
    await onStage('reading');
    return distinctRecords(await new Crawl(browser, files).from(home));
  } catch (error) {
    if (error instanceof Unreadable)
      throw notUnderstood('a table cannot be read');
    if (error instanceof ReaderBusy)
      throw new SyncFailure('TIMEOUT', 'the PDF reader is busy');
    throw error;
  }
}
