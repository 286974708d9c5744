import { aborted } from 'node:util';
import type { SyncStage } from '@trayecto/domain/career/sync';
import { ReaderBusy, type FileReader } from '../formats/fileReader';
import { distinctRecords } from '../reading/distinct';
import { Unreadable, type ReadRecord, type Table } from '../reading/grid';
import { VisitFailure } from '../../platform/web/failure';
import { PortalBrowser } from './portalBrowser';
import { Crawl } from './crawl';
import { notUnderstood, SyncFailure, tookTooLong } from './failure';
import { fillIn, type Credentials } from './fillIn';
import { findLogin } from './findLogin';
import { checkSignedIn } from './signIn';

const CODES = {
  down: 'PORTAL_DOWN',
  slow: 'TIMEOUT',
  strange: 'PORTAL_CHANGED',
} as const;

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
  const browser = new PortalBrowser(
    [url, ...origins].map(address => new URL(address).origin),
    signal
  );
  // The reader has its own time limit, which may fall after the run's.
  const readPdf = (bytes: Buffer, label: string): Promise<Table[]> =>
    Promise.race([
      files.read(bytes, [label]),
      aborted(signal, browser).then(() => Promise.reject(tookTooLong())),
    ]);
  try {
    const { page, login } = await findLogin(browser, start);
    const { action, submission } = fillIn(page, login, credentials);
    await onStage('signing_in');
    const home = await browser.open(action, submission);
    checkSignedIn(page, home);
    await onStage('reading');
    return distinctRecords(await new Crawl(browser, readPdf).from(home));
  } catch (error) {
    if (error instanceof VisitFailure)
      throw new SyncFailure(CODES[error.kind], error.reason);
    if (error instanceof Unreadable)
      throw notUnderstood('a table cannot be read');
    if (error instanceof ReaderBusy) throw tookTooLong();
    throw error;
  }
}
