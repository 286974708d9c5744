import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { OwnOffer } from '@trayecto/domain/swaps/offer';
import { OfferAlert } from '@/components/swaps/mine/OfferAlert';
import { OwnOfferBlock } from '@/components/swaps/mine/OwnOfferBlock';
import { Block } from '@/components/ui/Block';
import { Card } from '@/components/ui/Card';
import { QueryView } from '@/components/ui/QueryView';
import { LinesSkeleton } from '@/components/ui/Skeleton';
import { useOffers, useOwnOffer } from '@/hooks/useSwaps';
import { nearness, placeOf, whyItMatches } from '@/utils/swapText';

const MATCHES_SHOWN = 2;

const openSwaps = (): void => router.navigate('/swaps');

function BestMatches({ mine }: { mine: OwnOffer }): ReactElement {
  const { t } = useTranslation();
  const query = useOffers({ matchesOnly: true });
  return (
    <QueryView query={query} skeleton={<LinesSkeleton />}>
      {matches =>
        matches.length === 0 ? (
          <Block
            tone="muted"
            title={t('swaps.empty.matches')}
            onPress={openSwaps}
          >
            {t('swaps.empty.seeHelp')}
          </Block>
        ) : (
          matches.slice(0, MATCHES_SHOWN).map(offer => (
            <Block
              key={offer.id}
              title={`${offer.firstName} · ${placeOf(offer)}`}
              onPress={() => router.push(`/swaps/${offer.id}`)}
            >
              {nearness(offer, mine.wantedMunicipalityName) ??
                whyItMatches(offer, mine)}
            </Block>
          ))
        )
      }
    </QueryView>
  );
}

/** The dashboard's card: the best matches, or what stands in their way. */
export function SwapsCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card
      icon="swap-horizontal"
      title={t('shell.tabs.swaps')}
      onPress={openSwaps}
    >
      <QueryView query={useOwnOffer()} skeleton={<LinesSkeleton />}>
        {mine =>
          mine ? (
            <>
              <OfferAlert mine={mine} />
              {mine.status === 'active' ? (
                <BestMatches mine={mine} />
              ) : (
                <OwnOfferBlock
                  mine={mine}
                  onPress={() => router.push('/swaps/mine')}
                />
              )}
            </>
          ) : (
            <Block
              title={t('swaps.invite.title')}
              onPress={() => router.push('/swaps/edit')}
            >
              {t('swaps.invite.message')}
            </Block>
          )
        }
      </QueryView>
    </Card>
  );
}
