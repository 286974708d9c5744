import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { POSTGRES_URL, scratchPostgres } from './testDatabase';

/** A folder that is removed when the test ends. */
export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'trayecto-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** Settings for a database that outlives a process, of the kind under test. */
export async function scratchStorage(): Promise<Record<string, string>> {
  if (!POSTGRES_URL) return { DATA_DIR: scratchFolder() };
  const { url, drop } = await scratchPostgres();
  onTestFinished(drop);
  return { DATABASE_URL: url };
}
