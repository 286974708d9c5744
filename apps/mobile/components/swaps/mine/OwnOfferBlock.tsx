import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { provinceName } from '@trayecto/domain/catalogue/provinces';
import type { OfferStatus, OwnOffer } from '@trayecto/domain/swaps/offer';
import { AppText } from '@/components/ui/AppText';
import { Block } from '@/components/ui/Block';
import type { Tone } from '@/theme/palette';
import { anyOf } from '@/utils/swapText';

const TONES: Record<OfferStatus, Tone> = {
  active: 'accent',
  paused: 'warning',
  closed: 'muted',
};

export function OwnOfferBlock({
  mine,
  onPress,
}: {
  mine: OwnOffer;
  onPress?: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const tone = TONES[mine.status];
  return (
    <Block tone={tone} onPress={onPress}>
      <AppText variant="caption" tone={tone}>
        {t('swaps.mine.title')} · {t(`swaps.mine.status.${mine.status}`)}
      </AppText>
      <AppText variant="strong">
        {t('swaps.mine.route', {
          from: provinceName(mine.province),
          to: anyOf(mine.desiredProvinces),
        })}
      </AppText>
    </Block>
  );
}
