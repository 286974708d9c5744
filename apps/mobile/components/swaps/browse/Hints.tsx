import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { provinceName } from '@trayecto/domain/catalogue/provinces';
import { MAX_DESIRED_PROVINCES } from '@trayecto/domain/swaps/offer';
import { InsetGroup } from '@/components/ui/InsetGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useOutlook, useOwnOffer, useSaveOffer } from '@/hooks/useSwaps';
import { toast } from '@/services/feedback';
import { cappedCount } from '@/utils/swapText';

/** The provinces that would bring more matches, each added with one tap. */
export function Hints(): ReactElement | null {
  const { t } = useTranslation();
  const mine = useOwnOffer().data;
  const hints = useOutlook().data?.hints;
  const save = useSaveOffer();
  if (!mine || !hints?.length) return null;
  const isFull = mine.desiredProvinces.length >= MAX_DESIRED_PROVINCES;

  const add = (province: string): void => {
    if (isFull) return router.push('/swaps/edit');
    save.run(
      { ...mine, desiredProvinces: [...mine.desiredProvinces, province] },
      () =>
        toast(t('swaps.outlook.added', { province: provinceName(province) }))
    );
  };

  return (
    <InsetGroup title={t('swaps.outlook.hintsTitle')}>
      {hints.map(({ province, count }) => (
        <ListRow
          key={province}
          icon="plus-circle-outline"
          title={t('swaps.outlook.add', {
            province: provinceName(province),
            count,
            n: cappedCount(count),
          })}
          description={isFull ? t('swaps.outlook.full') : undefined}
          onPress={() => add(province)}
          disabled={save.isPending}
          needsNetwork
        />
      ))}
    </InsetGroup>
  );
}
