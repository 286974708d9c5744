import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { bodyName, specialtyName } from '@trayecto/domain/catalogue/bodies';
import type { SwapOffer } from '@trayecto/domain/swaps/offer';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { anyOf, placeOf } from '@/utils/swapText';

/** What an offer says, as every teacher sees it. */
export function OfferFacts({ offer }: { offer: SwapOffer }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <DetailRow label={t('swaps.offer.note')} value={offer.note} />
      <DetailRow
        label={t('swaps.offer.post')}
        value={`${offer.currentPost}, ${placeOf(offer)}`}
      />
      <DetailRow
        label={t('common.specialty')}
        value={`${specialtyName(offer.body, offer.specialty)} · ${bodyName(offer.body)}`}
      />
      <DetailRow
        label={t('swaps.offer.desired')}
        value={anyOf(offer.desiredProvinces)}
      />
    </Card>
  );
}
