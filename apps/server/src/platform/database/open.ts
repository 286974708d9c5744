import type { Log } from '../log';
import type { Settings } from '../settings';
import type { Database } from './types';

/** Loads only the driver in use: the embedded one is large. */
export async function openDatabase(
  settings: Settings,
  log: Log
): Promise<Database> {
  if (settings.DATABASE_URL) {
    const { openPostgres } = await import('./postgres');
    const timeoutMs = Math.ceil(settings.DATABASE_TIMEOUT_SECONDS * 1000);
    return openPostgres(settings.DATABASE_URL, log, timeoutMs);
  }
  const { openEmbedded } = await import('./embedded');
  return openEmbedded(settings.DATA_DIR);
}
