import {
  sourceStatusSchema,
  type SourceCheck,
  type SourceStatus,
} from '@trayecto/domain/bulletins/source';
import type { Context } from '../../platform/context';
import { digest } from '../../platform/digest';
import { sourceChecks } from '../tables';
import { shownAddress, sourcesOf, type Source } from './sources';

export type CheckResult = Pick<SourceCheck, 'outcome' | 'found' | 'added'>;

const hashOf = ({ kind, url }: Source): string => digest(`${kind} ${url}`);

export async function recordCheck(
  { db, clock }: Context,
  source: Source,
  result: CheckResult
): Promise<void> {
  const checkedAt = clock.now();
  const check = {
    ...result,
    checkedAt,
    ...(result.outcome === 'ok' && { lastOkAt: checkedAt }),
    ...(result.added > 0 && { lastAddedAt: checkedAt }),
  };
  await db
    .insert(sourceChecks)
    .values({ addressHash: hashOf(source), ...check })
    .onConflictDoUpdate({ target: sourceChecks.addressHash, set: check });
}

/** Each source with its last result, then each kind that is off. */
export async function listSources({
  db,
  settings,
}: Context): Promise<SourceStatus[]> {
  const rows = await db.select().from(sourceChecks);
  const on = sourcesOf(settings).map(source => {
    const row = rows.find(each => each.addressHash === hashOf(source));
    const lastCheck = row && {
      ...row,
      checkedAt: row.checkedAt.toISOString(),
      lastOkAt: row.lastOkAt?.toISOString() ?? null,
      lastAddedAt: row.lastAddedAt?.toISOString() ?? null,
    };
    const address = shownAddress(source);
    return { kind: source.kind, address, lastCheck: lastCheck ?? null };
  });
  const off = sourceStatusSchema.shape.kind.options
    .filter(kind => !on.some(source => source.kind === kind))
    .map(kind => ({ kind, address: null, lastCheck: null }));
  return [...on, ...off];
}
