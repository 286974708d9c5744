import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IndependenceNotice } from '@/components/legal/IndependenceNotice';
import { SafetySheet } from '@/components/moderation/SafetySheet';
import { EligibilityCard } from '@/components/swaps/detail/EligibilityCard';
import { OfferFacts } from '@/components/swaps/detail/OfferFacts';
import { OfferSummary } from '@/components/swaps/OfferSummary';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useContact } from '@/hooks/useConversations';
import { useOffer, useOwnOffer } from '@/hooks/useSwaps';
import { hasCode } from '@/services/apiError';
import { goBack } from '@/utils/navigation';

export default function OfferScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useOffer(id);
  const mine = useOwnOffer().data;
  const contact = useContact();
  const [isReporting, setReporting] = useState(false);
  const title = t('swaps.offer.title');
  const offer = query.data;

  if (mine?.id === id) return <Redirect href="/swaps/mine" />;
  if (hasCode(query.error, 'NOT_FOUND'))
    return (
      <Screen title={title}>
        <EmptyState
          icon="pause-circle-outline"
          title={t('swaps.offer.gone')}
          message={t('swaps.offer.goneMessage')}
        >
          <Button
            kind="outlined"
            label={t('swaps.offer.backToSwaps')}
            onPress={() => router.dismissTo('/swaps')}
          />
        </EmptyState>
      </Screen>
    );
  return (
    <Screen
      title={title}
      onRefresh={query.refetch}
      actions={
        offer && (
          <IconButton
            icon="flag-outline"
            label={t('swaps.offer.safety')}
            onPress={() => setReporting(true)}
          />
        )
      }
      footer={
        offer && (
          <Button
            icon="message-text-outline"
            label={t('swaps.contact', { name: offer.firstName })}
            onPress={() => contact.open({ contextType: 'swap', contextId: id })}
            loading={contact.isPending}
            needsNetwork
          />
        )
      }
    >
      <QueryView query={query}>
        {shown => (
          <>
            <Card>
              <OfferSummary offer={shown} />
            </Card>
            <OfferFacts offer={shown} />
            <EligibilityCard {...shown.eligibility} />
            <IndependenceNotice />
            <SafetySheet
              isOpen={isReporting}
              onClose={() => setReporting(false)}
              teacher={{ uid: shown.uid, name: shown.firstName }}
              target={{ targetType: 'offer', targetId: id }}
              onBlocked={goBack}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
