import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { OwnOffer } from '@trayecto/domain/swaps/offer';
import { AppText } from '@/components/ui/AppText';
import { Block } from '@/components/ui/Block';
import { Column } from '@/components/ui/Layout';
import { longDayOf } from '@/utils/swapText';
import { StatusButton } from './StatusButton';

/** What the offer needs from its teacher, if anything. */
export function OfferAlert({ mine }: { mine: OwnOffer }): ReactElement | null {
  const { t } = useTranslation();
  if (mine.isRemoved)
    return (
      <Block tone="danger" icon="alert-outline" title={t('swaps.mine.removed')}>
        {t('swaps.mine.removedMessage')}
      </Block>
    );
  if (!mine.renewal) return null;
  return (
    <Block
      tone="warning"
      icon="clock-alert-outline"
      title={t('swaps.mine.stillLooking')}
    >
      <Column gap="sm">
        <AppText variant="small">
          {t(`swaps.mine.${mine.renewal}`, { day: longDayOf(mine.pausesAt) })}
        </AppText>
        <StatusButton status="active" label={t('swaps.mine.renew')} />
      </Column>
    </Block>
  );
}
