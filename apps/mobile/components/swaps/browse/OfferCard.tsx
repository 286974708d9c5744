import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { FoundOffer } from '@trayecto/domain/swaps/finding';
import { OfferSummary } from '@/components/swaps/OfferSummary';
import { Card } from '@/components/ui/Card';

export function OfferCard({ offer }: { offer: FoundOffer }): ReactElement {
  return (
    <Card onPress={() => router.push(`/swaps/${offer.id}`)}>
      <OfferSummary offer={offer} />
    </Card>
  );
}
