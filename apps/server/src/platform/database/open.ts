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
    return openPostgres(settings.DATABASE_URL, log);
  }
  const { openEmbedded } = await import('./embedded');
  return openEmbedded(settings.DATA_DIR);
}
