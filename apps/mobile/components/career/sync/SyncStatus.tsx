import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { madridDay } from '@trayecto/domain/common/madrid';
import { AppText } from '@/components/ui/AppText';
import { Block } from '@/components/ui/Block';
import { usePortalSync } from '@/hooks/usePortalSync';
import { useSyncRuns } from '@/hooks/useSyncRuns';
import { useToday } from '@/hooks/useToday';
import { formatRelativeDay } from '@/utils/format';
import { SYNC_LOOK, syncDigest } from './syncDigest';

/** A sync that was left running, and then its outcome until it has been seen. */
export function SyncStatus(): ReactElement | null {
  const { t } = useTranslation();
  const { state } = usePortalSync();
  if (!state) return null;
  return (
    <Block
      {...SYNC_LOOK[state.status]}
      title={t(`career.sync.status.${state.status}`)}
      onPress={() => router.push('/career/sync')}
    >
      {syncDigest(state)}
    </Block>
  );
}

export function LastSync(): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const last = useSyncRuns().data?.find(run => run.status === 'ok');
  if (!last) return null;
  const when = formatRelativeDay(madridDay(new Date(last.startedAt)), today);
  return (
    <AppText variant="caption" tone="muted">
      {t('career.sync.last', { when })}
    </AppText>
  );
}
