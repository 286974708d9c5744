import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Figure } from '@/components/ui/Figures';
import { useCareer } from '@/hooks/useCareer';
import { counted } from '@/utils/careerText';
import { formatCount } from '@/utils/format';

/** The total for the dashboard's hero, never without what qualifies it. */
export function HeroTotal(): ReactElement {
  const { t } = useTranslation();
  const career = useCareer().data;
  const lines = [
    t('career.total.label', { count: career?.totalDays ?? 0 }),
    career &&
      career.daysToDate < career.totalDays &&
      t('career.total.daysToDate', counted(career.daysToDate)),
    career?.flags.size && t('career.total.toReview'),
  ];
  return (
    <Figure
      tone="onPrimary"
      value={career ? formatCount(career.totalDays) : '–'}
      label={lines.filter(Boolean).join('\n')}
      onPress={() => router.navigate('/career')}
    />
  );
}
