import { hasAccounts } from '../accounts/accounts';
import type { Context } from '../platform/context';
import { OperatorError } from '../platform/errors';
import { seededSamples } from './tables';

/** `start` typed for `serve` would add an editor whose password is public. */
export async function refuseRealDatabase({
  db,
  settings,
}: Context): Promise<void> {
  if (!settings.DATABASE_URL || (await db.$count(seededSamples)) > 0) return;
  if (await hasAccounts(db, { isSample: false }))
    throw new OperatorError(
      'DATABASE_URL holds real accounts, so no samples are added to it. Use `trayecto serve`, or set SAMPLE_DATA=off.'
    );
}
