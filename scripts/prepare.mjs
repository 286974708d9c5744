// npm runs this to make a package (`npm pack`, or an install from git), but also
// after a plain `npm ci` in a checkout, where there is nothing to build yet.
import { execSync } from 'node:child_process';
import { realpathSync } from 'node:fs';
import { sep } from 'node:path';

const { npm_command: command = '', INIT_CWD: calledFrom = '.' } = process.env;
const isInCheckout = (realpathSync(calledFrom) + sep).startsWith(
  realpathSync('.') + sep
);

if (['pack', 'publish'].includes(command) || !isInCheckout)
  execSync('node scripts/install.mjs && npm run build', {
    // The npm that installs the package passes down settings such as --global.
    env: {
      ...process.env,
      npm_config_global: 'false',
      npm_config_location: 'project',
      npm_config_dry_run: 'false',
    },
    stdio: ['ignore', process.stderr, process.stderr],
  });
