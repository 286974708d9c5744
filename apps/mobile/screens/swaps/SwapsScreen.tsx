import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { OfferFilter } from '@trayecto/domain/swaps/finding';
import type { OwnOffer } from '@trayecto/domain/swaps/offer';
import { FilterFields } from '@/components/swaps/browse/FilterFields';
import { MatchList } from '@/components/swaps/browse/MatchList';
import { OfferList } from '@/components/swaps/browse/OfferList';
import { ChainList } from '@/components/swaps/chains/ChainList';
import { OfferAlert } from '@/components/swaps/mine/OfferAlert';
import { OwnOfferBlock } from '@/components/swaps/mine/OwnOfferBlock';
import { IconButton } from '@/components/ui/IconButton';
import { Pills } from '@/components/ui/Pills';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { useOwnOffer } from '@/hooks/useSwaps';

const VIEWS = ['matches', 'chains', 'all'] as const;

export default function SwapsScreen(): ReactElement {
  const { t } = useTranslation();
  const own = useOwnOffer();
  const [view, setView] = useState<(typeof VIEWS)[number]>('matches');
  const [filter, setFilter] = useState<OfferFilter>({});
  const [isFiltering, setFiltering] = useState(false);

  function browse(next: OfferFilter): void {
    setFilter(next);
    setView('all');
    setFiltering(false);
  }

  function listFor(mine: OwnOffer | null): ReactElement {
    const header = (
      <>
        {mine && (
          <OwnOfferBlock
            mine={mine}
            onPress={() => router.push('/swaps/mine')}
          />
        )}
        {mine && <OfferAlert mine={mine} />}
        <Pills
          wrap
          label={t('swaps.viewsLabel')}
          options={VIEWS.map(value => ({
            value,
            label: t(`swaps.views.${value}`),
          }))}
          value={view}
          onChange={setView}
        />
      </>
    );
    if (view === 'chains') return <ChainList header={header} mine={mine} />;
    if (view === 'all')
      return <OfferList header={header} filter={filter} onFilter={browse} />;
    return (
      <MatchList
        header={header}
        mine={mine}
        onFilter={browse}
        onChains={() => setView('chains')}
      />
    );
  }

  return (
    <Screen
      kind="tab"
      title={t('shell.tabs.swaps')}
      scroll={own.data === undefined}
      actions={
        <IconButton
          icon="filter-variant"
          label={t('swaps.filter.title')}
          onPress={() => setFiltering(true)}
        />
      }
    >
      <QueryView query={own}>{listFor}</QueryView>
      <Sheet
        title={t('swaps.filter.title')}
        isOpen={isFiltering}
        onClose={() => setFiltering(false)}
      >
        <FilterFields filter={filter} onApply={browse} />
      </Sheet>
    </Screen>
  );
}
