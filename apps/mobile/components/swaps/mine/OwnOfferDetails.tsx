import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { OwnOffer } from '@trayecto/domain/swaps/offer';
import { OfferFacts } from '@/components/swaps/detail/OfferFacts';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Column } from '@/components/ui/Layout';
import { longDayOf } from '@/utils/swapText';
import { OfferAlert } from './OfferAlert';
import { OwnOfferBlock } from './OwnOfferBlock';
import { StatusButton } from './StatusButton';

export function OwnOfferDetails({ mine }: { mine: OwnOffer }): ReactElement {
  const { t } = useTranslation();
  const { status, serviceYears } = mine;
  const guidance =
    serviceYears === null
      ? t('swaps.mine.guidanceNoYears')
      : t('swaps.mine.guidanceYears', {
          count: serviceYears,
          day: longDayOf(mine.serviceYearsFixedUntil),
        });
  const needsAction = mine.isRemoved || mine.renewal !== null;
  return (
    <>
      <OwnOfferBlock mine={mine} />
      <OfferAlert mine={mine} />
      {!needsAction && (
        <AppText variant="small" tone="muted">
          {t(`swaps.mine.explained.${status}`, {
            day: longDayOf(mine.pausesAt),
          })}
        </AppText>
      )}
      <Column gap="sm">
        {status !== 'active' && !needsAction && (
          <StatusButton
            status="active"
            label={t(
              status === 'paused' ? 'swaps.mine.resume' : 'swaps.mine.reopen'
            )}
          />
        )}
        <Button
          kind="outlined"
          icon="pencil-outline"
          label={t('swaps.mine.edit')}
          onPress={() => router.push('/swaps/edit')}
        />
        {status === 'active' && (
          <StatusButton status="paused" label={t('swaps.mine.pause')} />
        )}
      </Column>
      <OfferFacts offer={mine} />
      <Card icon="lock-outline" title={t('swaps.mine.private')}>
        <DetailRow
          label={t('swaps.mine.wanted')}
          value={mine.wantedMunicipalityName}
        />
        <DetailRow
          label={t('swaps.mine.guidance')}
          value={mine.facts ? guidance : t('swaps.mine.guidanceOff')}
        />
      </Card>
      {status !== 'closed' && (
        <StatusButton status="closed" label={t('swaps.mine.close')} />
      )}
    </>
  );
}
