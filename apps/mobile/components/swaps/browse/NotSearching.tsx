import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { OwnOffer } from '@trayecto/domain/swaps/offer';
import { StatusButton } from '@/components/swaps/mine/StatusButton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

/** Stands in for matches and chains while the teacher has no active offer. */
export function NotSearching({
  mine,
}: {
  mine: OwnOffer | null;
}): ReactElement {
  const { t } = useTranslation();
  if (mine?.status === 'paused')
    return (
      <EmptyState
        icon="pause-circle-outline"
        title={t('swaps.empty.paused')}
        message={t('swaps.empty.pausedMessage')}
      >
        {!mine.renewal && (
          <StatusButton status="active" label={t('swaps.mine.resume')} />
        )}
      </EmptyState>
    );
  return (
    <EmptyState
      icon="swap-horizontal-circle-outline"
      title={t('swaps.invite.title')}
      message={t('swaps.invite.message')}
    >
      <Button
        label={t('swaps.invite.publish')}
        onPress={() => router.push('/swaps/edit')}
      />
    </EmptyState>
  );
}
