import { readFileSync } from 'node:fs';
import { build } from 'esbuild';
import { filesUnder, type Target } from './target';

const SOURCE = 'apps/server/src';

export const serverTarget: Target = {
  name: 'server',
  inputs: [SOURCE],
  async build(outdir) {
    const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
    await build({
      entryPoints: [
        `${SOURCE}/cli.ts`,
        ...filesUnder(SOURCE).filter(file => file.endsWith('.child.ts')),
      ],
      outbase: SOURCE,
      outdir,
      bundle: true,
      splitting: true,
      format: 'esm',
      platform: 'node',
      target: 'node20',
      // The domain package is never published, so it alone is bundled.
      external: Object.keys(dependencies),
      logLevel: 'warning',
    });
  },
};
