import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import type { Environment } from './settings';
import { decodeFile } from './textFiles';

/** Adds a `.env` file's settings to those that are not set already. */
export function loadEnvFile(path: string, environment: Environment): void {
  if (!existsSync(path)) return;
  // Node's parser loses the setting that follows a line of spaces.
  const lines = decodeFile(readFileSync(path)).split(/\r\n?|\n/);
  const settings = parseEnv(lines.map(line => line.trim()).join('\n'));
  for (const [name, value] of Object.entries(settings))
    environment[name] ??= value;
}
