import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { EvenRow } from '@/components/ui/EvenRow';
import { Figure } from '@/components/ui/Figures';
import { Column } from '@/components/ui/Layout';
import type { Career } from '@/utils/career';
import { formatServiceTime, formatTrienio } from '@/utils/careerText';
import { formatCount } from '@/utils/format';

interface TotalFiguresProps {
  career: Career;
  tone?: 'onPrimary';
}

export function TotalFigures({
  career: { totalDays, daysToDate, estimate, nextTrienio },
  tone,
}: TotalFiguresProps): ReactElement {
  const { t } = useTranslation();
  const reachesAhead = daysToDate < totalDays;
  return (
    <Column gap="sm" testID="career-total">
      <EvenRow>
        <Figure
          tone={tone}
          value={formatCount(totalDays)}
          label={t('career.total.label', { count: totalDays })}
        />
        {reachesAhead && (
          <Figure
            tone={tone ?? 'info'}
            value={formatCount(daysToDate)}
            label={t('career.total.toDate')}
          />
        )}
      </EvenRow>
      {nextTrienio && (
        <Column>
          <AppText variant="label" tone={tone} center>
            {t(`career.total.${reachesAhead ? 'estimateToDate' : 'estimate'}`, {
              time: formatServiceTime(estimate),
            })}
          </AppText>
          <AppText variant="small" tone={tone ?? 'muted'} center>
            {formatTrienio(nextTrienio)}
          </AppText>
        </Column>
      )}
    </Column>
  );
}
