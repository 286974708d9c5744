import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OfferFilter } from '@trayecto/domain/swaps/finding';
import type { OwnOffer } from '@trayecto/domain/swaps/offer';
import { IndependenceNotice } from '@/components/legal/IndependenceNotice';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { useOffers, useRefreshSwaps } from '@/hooks/useSwaps';
import { DemandCard } from './DemandCard';
import { Hints } from './Hints';
import { NotSearching } from './NotSearching';
import { OfferCard } from './OfferCard';

interface MatchListProps {
  header: ReactNode;
  mine: OwnOffer | null;
  onFilter: (filter: OfferFilter) => void;
  onChains: () => void;
}

/** With more matches than this, a teacher needs no help to find others. */
const FEW_MATCHES = 10;

export function MatchList({
  header,
  mine,
  onFilter,
  onChains,
}: MatchListProps): ReactElement {
  const { t } = useTranslation();
  const query = useOffers({ matchesOnly: true });
  const isFew = (query.data?.length ?? 0) <= FEW_MATCHES;
  return (
    <PagedList
      query={query}
      onRefresh={useRefreshSwaps()}
      header={header}
      keyOf={offer => offer.id}
      renderItem={offer => <OfferCard offer={offer} />}
      empty={
        mine?.status === 'active' ? (
          <EmptyState
            icon="account-search-outline"
            title={t('swaps.empty.matches')}
            message={t('swaps.empty.matchesMessage')}
          >
            <Button
              kind="outlined"
              label={t('swaps.empty.seeChains')}
              onPress={onChains}
            />
          </EmptyState>
        ) : (
          <NotSearching mine={mine} />
        )
      }
      footer={
        <>
          {isFew && <Hints />}
          {isFew && <DemandCard onFilter={onFilter} />}
          <Button
            kind="text"
            label={t('swaps.seeAll')}
            onPress={() => onFilter({})}
          />
          <IndependenceNotice />
        </>
      }
    />
  );
}
