import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Block } from '@/components/ui/Block';
import type { Career } from '@/utils/career';
import { counted } from '@/utils/careerText';

/** Goes with any figure that stands away from the warnings themselves. */
export function ReviewPrompt({
  career: { uncoveredCount, doubtfulCount },
}: {
  career: Career;
}): ReactElement | null {
  const { t } = useTranslation();
  const reasons = [
    uncoveredCount &&
      `${t('career.review.uncovered', counted(uncoveredCount))}.`,
    doubtfulCount && t('career.review.summaryDoubtful'),
  ].filter(Boolean);
  if (reasons.length === 0) return null;
  return (
    <Block
      tone="warning"
      icon="alert-outline"
      title={t('career.review.title')}
      onPress={() => router.push('/career/review')}
    >
      {reasons.join(' ')}
    </Block>
  );
}
