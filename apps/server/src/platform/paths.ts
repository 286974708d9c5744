import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

const thisFile = fileURLToPath(import.meta.url);
const isBundled = thisFile.endsWith('.js');

// The bundler puts every shared chunk directly in dist/server.
const root = join(dirname(thisFile), isBundled ? '../..' : '../../../..');

export const MIGRATIONS_DIR = join(root, 'apps/server/migrations');
export const WEB_DIR = join(root, 'dist/web');

export const dataFile = (name: string): string =>
  join(root, 'apps/server/data', name);

/**
 * What `fork` needs to run a `*.child.ts` module, from source or once bundled.
 * `name` is its path under apps/server/src, without the `.ts`.
 */
export function childModule(name: string): {
  path: string;
  execArgv: string[];
} {
  return isBundled
    ? { path: join(root, 'dist/server', `${name}.js`), execArgv: [] }
    : {
        path: join(root, 'apps/server/src', `${name}.ts`),
        execArgv: [
          '--import',
          pathToFileURL(createRequire(thisFile).resolve('tsx')).href,
        ],
      };
}
