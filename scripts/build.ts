// Builds what is stale: `tsx scripts/build.ts [server|web]`.
import { serverTarget } from './build/server';
import { buildIfStale, type Target } from './build/target';
import { webTarget } from './build/web';

const TARGETS: Target[] = [serverTarget, webTarget];

const [only] = process.argv.slice(2);
const chosen = TARGETS.filter(({ name }) => !only || name === only);
if (chosen.length === 0) {
  console.error(`No target "${only}". There are server and web.`);
  process.exit(1);
}
for (const target of chosen) await buildIfStale(target);
