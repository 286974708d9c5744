import { t } from 'i18next';
import type { IconName } from '@/components/ui/Icon';
import type { SyncState } from '@/hooks/usePortalSync';
import type { Tone } from '@/theme/palette';
import { formatCount } from '@/utils/format';

export const SYNC_LOOK: Record<
  SyncState['status'],
  { icon: IconName; tone: Tone }
> = {
  running: { icon: 'sync', tone: 'accent' },
  ok: { icon: 'check-circle-outline', tone: 'success' },
  failed: { icon: 'alert-circle-outline', tone: 'danger' },
  refused: { icon: 'alert-circle-outline', tone: 'danger' },
};

export const TALLIES = ['added', 'updated', 'missing'] as const;

/** Where a sync stands, in one line. */
export function syncDigest(state: SyncState): string {
  if (state.status === 'running') return t(`career.sync.stage.${state.stage}`);
  if (state.status === 'refused') return state.message;
  if (state.status === 'failed')
    return t(`career.sync.error.${state.code}.title`);
  const tallies = TALLIES.filter(tally => state.report[tally] > 0).map(
    tally => {
      const count = state.report[tally];
      return `${formatCount(count)} ${t(`career.sync.${tally}`, { count })}`;
    }
  );
  return tallies.join(', ') || t('career.sync.noChanges');
}
