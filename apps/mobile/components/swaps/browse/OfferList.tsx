import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OfferFilter } from '@trayecto/domain/swaps/finding';
import { IndependenceNotice } from '@/components/legal/IndependenceNotice';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row, layout } from '@/components/ui/Layout';
import { PagedList } from '@/components/ui/PagedList';
import { useOffers, useRefreshSwaps } from '@/hooks/useSwaps';
import { describeFilter } from '@/utils/swapText';
import { OfferCard } from './OfferCard';

interface OfferListProps {
  header: ReactNode;
  filter: OfferFilter;
  onFilter: (filter: OfferFilter) => void;
}

export function OfferList({
  header,
  filter,
  onFilter,
}: OfferListProps): ReactElement {
  const { t } = useTranslation();
  const described = describeFilter(filter);
  return (
    <PagedList
      query={useOffers(filter)}
      onRefresh={useRefreshSwaps()}
      header={
        <>
          {header}
          {described ? (
            <Row>
              <Icon name="filter-variant" size={20} tone="accent" />
              <AppText variant="label" style={layout.fill}>
                {described}
              </AppText>
              <IconButton
                icon="close"
                label={t('swaps.filter.clear')}
                onPress={() => onFilter({})}
              />
            </Row>
          ) : null}
        </>
      }
      keyOf={offer => offer.id}
      renderItem={offer => <OfferCard offer={offer} />}
      footer={<IndependenceNotice />}
      empty={
        <EmptyState
          icon="magnify"
          title={t('swaps.empty.offers')}
          message={t(
            described
              ? 'swaps.empty.filteredMessage'
              : 'swaps.empty.offersMessage'
          )}
        />
      }
    />
  );
}
