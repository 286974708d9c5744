import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NotSearching } from '@/components/swaps/browse/NotSearching';
import { OwnOfferDetails } from '@/components/swaps/mine/OwnOfferDetails';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useOwnOffer } from '@/hooks/useSwaps';

export default function MyOfferScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useOwnOffer();
  return (
    <Screen title={t('swaps.mine.title')} onRefresh={query.refetch}>
      <QueryView query={query}>
        {mine =>
          mine ? <OwnOfferDetails mine={mine} /> : <NotSearching mine={null} />
        }
      </QueryView>
    </Screen>
  );
}
