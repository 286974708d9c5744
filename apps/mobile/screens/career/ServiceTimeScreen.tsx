import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReviewPrompt } from '@/components/career/total/ReviewPrompt';
import { SchoolYearsCard } from '@/components/career/total/SchoolYearsCard';
import { TrienioCard } from '@/components/career/total/TrienioCard';
import { IndependenceNotice } from '@/components/legal/IndependenceNotice';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { EvenRow } from '@/components/ui/EvenRow';
import { Figure } from '@/components/ui/Figures';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useCareer } from '@/hooks/useCareer';
import type { Career } from '@/utils/career';
import { formatDays } from '@/utils/careerText';

function EstimateCard({ career }: { career: Career }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <EvenRow>
        {(['years', 'months', 'days'] as const).map(unit => (
          <Figure
            key={unit}
            value={String(career.estimate[unit])}
            label={t(`career.time.unit.${unit}`, {
              count: career.estimate[unit],
            })}
          />
        ))}
      </EvenRow>
      <AppText variant="caption" tone="muted" center>
        {t('career.time.estimateHint', { days: formatDays(career.daysToDate) })}
      </AppText>
    </Card>
  );
}

export default function ServiceTimeScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('career.time.link')}>
      <QueryView query={useCareer()}>
        {career => (
          <>
            <ReviewPrompt career={career} />
            {career.nextTrienio ? (
              <>
                <EstimateCard career={career} />
                <TrienioCard trienio={career.nextTrienio} />
                <SchoolYearsCard schoolYears={career.schoolYears} />
              </>
            ) : (
              <EmptyState
                icon="chart-bar"
                title={t('career.time.none')}
                message={t('career.time.noneHint')}
              />
            )}
            <IndependenceNotice />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
