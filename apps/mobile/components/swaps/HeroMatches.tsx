import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Figure } from '@/components/ui/Figures';
import { useOutlook } from '@/hooks/useSwaps';
import { cappedCount } from '@/utils/swapText';

export function HeroMatches(): ReactElement {
  const { t } = useTranslation();
  const count = useOutlook().data?.matchCount;
  return (
    <Figure
      tone="onPrimary"
      value={count === undefined ? '–' : cappedCount(count)}
      label={t('swaps.matchesLabel', { count: count ?? 0 })}
      onPress={() => router.navigate('/swaps')}
    />
  );
}
