import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Chain } from '@trayecto/domain/swaps/finding';
import type { OwnOffer } from '@trayecto/domain/swaps/offer';
import { IndependenceNotice } from '@/components/legal/IndependenceNotice';
import { Hints } from '@/components/swaps/browse/Hints';
import { NotSearching } from '@/components/swaps/browse/NotSearching';
import { Block } from '@/components/ui/Block';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { PagedList } from '@/components/ui/PagedList';
import { Pills } from '@/components/ui/Pills';
import { useChains, useRefreshSwaps } from '@/hooks/useSwaps';
import { ChainMove } from './ChainMove';

const LENGTHS = [3, 4] as const;

function ChainCard({ offers }: Chain): ReactElement {
  return (
    <Card>
      <Column>
        {offers.map((mover, index) => (
          <ChainMove
            key={index}
            mover={mover}
            holder={offers[(index + 1) % offers.length] ?? mover}
            ownId={offers[0]?.id}
          />
        ))}
      </Column>
    </Card>
  );
}

export function ChainList({
  header,
  mine,
}: {
  header: ReactNode;
  mine: OwnOffer | null;
}): ReactElement {
  const { t } = useTranslation();
  const [length, setLength] = useState<(typeof LENGTHS)[number]>(3);
  const query = useChains(length);
  const isActive = mine?.status === 'active';
  return (
    <PagedList
      query={query}
      onRefresh={useRefreshSwaps()}
      header={
        <>
          {header}
          <Block tone="warning">{t('swaps.chains.caution')}</Block>
          {isActive && (
            <Pills
              label={t('swaps.chains.lengthLabel')}
              options={LENGTHS.map(value => ({
                value,
                label: t(`swaps.chains.length${value}`),
              }))}
              value={length}
              onChange={setLength}
            />
          )}
        </>
      }
      keyOf={chain => chain.offers.map(offer => offer.id).join()}
      renderItem={chain => <ChainCard {...chain} />}
      empty={
        isActive ? (
          <EmptyState
            icon="link-variant"
            title={t('swaps.chains.empty')}
            message={t('swaps.chains.emptyMessage')}
          />
        ) : (
          <NotSearching mine={mine} />
        )
      }
      footer={
        <>
          {query.data?.length === 0 && <Hints />}
          <IndependenceNotice />
        </>
      }
    />
  );
}
