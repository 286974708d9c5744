import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfferEditor } from '@/components/swaps/form/OfferEditor';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { CardsSkeleton } from '@/components/ui/Skeleton';
import { useProfile } from '@/hooks/useAccount';
import { useCareer } from '@/hooks/useCareer';
import { useOwnOffer } from '@/hooks/useSwaps';
import { offerDraft } from '@/utils/offerDraft';

export default function OfferFormScreen(): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const query = useOwnOffer();
  const career = useCareer();
  const mine = query.data;
  // The career only fills in a new offer, so its failure stops nothing.
  if (mine === undefined || (!mine && !career.data && !career.error))
    return (
      <Screen title={t('swaps.mine.title')}>
        <QueryView query={query}>{() => <CardsSkeleton />}</QueryView>
      </Screen>
    );
  return (
    <OfferEditor
      draft={offerDraft(mine, profile, career.data?.currentPost)}
      isNew={!mine || mine.status === 'closed'}
    />
  );
}
