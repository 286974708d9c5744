// Saves this version's database, which the tests of every later version open.
// Run it once per release, when the migrations are final.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  releaseDump,
  RELEASES_DIR,
} from '../apps/server/src/guarantees/testing/releaseDump';

const { version } = JSON.parse(readFileSync('package.json', 'utf8'));
const file = join(RELEASES_DIR, `${version}.generated.sql`);
mkdirSync(RELEASES_DIR, { recursive: true });
writeFileSync(file, `${await releaseDump()}\n`);
console.log(`Wrote ${file}`);
