import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import type { Explanation } from '@trayecto/domain/career/explanation';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { formatDays } from '@/utils/careerText';
import { formatCount } from '@/utils/format';
import { LedgerLine } from './LedgerLine';

const SHARES = ['future', 'manual', 'vanished'] as const;

/** The sum as it would be done on paper, and what its result is made of. */
export function TotalBreakdown({
  explanation,
}: {
  explanation: Explanation;
}): ReactElement {
  const { t } = useTranslation();
  const { summedDays, overlapDays } = explanation;
  return (
    <>
      <Card>
        <AppText variant="small" tone="muted">
          {t('career.explanation.rule')}
        </AppText>
        <LedgerLine
          label={t('career.explanation.summed')}
          value={formatCount(summedDays)}
        />
        <LedgerLine
          label={t('career.explanation.overlap')}
          hint={t('career.explanation.overlapHint')}
          value={`${overlapDays ? '− ' : ''}${formatCount(overlapDays)}`}
        />
        <Divider />
        <LedgerLine
          isResult
          tone="accent"
          label={t('career.explanation.total')}
          value={formatDays(summedDays - overlapDays)}
        />
      </Card>
      <Card>
        <AppText variant="strong" role="heading">
          {t('career.explanation.within')}
        </AppText>
        {SHARES.map(share => (
          <LedgerLine
            key={share}
            label={t(`career.explanation.${share}`)}
            hint={t(`career.explanation.${share}Hint`)}
            value={formatCount(explanation[`${share}Days`])}
            tone={explanation[`${share}Days`] ? 'info' : 'muted'}
          />
        ))}
      </Card>
    </>
  );
}
