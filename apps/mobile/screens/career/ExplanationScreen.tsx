import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { explainTotal } from '@trayecto/domain/career/explanation';
import { CareerFrame } from '@/components/career/CareerFrame';
import { CareerList } from '@/components/career/CareerList';
import { RecordLine } from '@/components/career/RecordLine';
import { ReviewPrompt } from '@/components/career/total/ReviewPrompt';
import { SpanRow } from '@/components/career/total/SpanRow';
import { TotalBreakdown } from '@/components/career/total/TotalBreakdown';
import { IndependenceNotice } from '@/components/legal/IndependenceNotice';
import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Layout';
import { InsetGroup } from '@/components/ui/InsetGroup';
import { Screen } from '@/components/ui/Screen';
import type { Career } from '@/utils/career';
import { openRecord } from '@/utils/careerNavigation';

function Explanation({ career }: { career: Career }): ReactElement {
  const { t } = useTranslation();
  const explanation = useMemo(
    () => explainTotal(career.records, career.today),
    [career]
  );
  const { spans, gaps, leftOut } = explanation;
  return (
    <CareerList
      data={spans.map((span, at) => ({ span, gap: gaps[at - 1] })).reverse()}
      keyExtractor={({ span }) => span.startDate}
      renderItem={({ item }) => <SpanRow {...item} />}
      header={
        <>
          <ReviewPrompt career={career} />
          <TotalBreakdown explanation={explanation} />
          <IndependenceNotice />
          {leftOut.length > 0 && (
            <InsetGroup title={t('career.mark.left_out')}>
              {leftOut.map(record => (
                <RecordLine
                  key={record.id}
                  record={record}
                  onPress={() => openRecord(record.id)}
                />
              ))}
            </InsetGroup>
          )}
          {spans.length > 0 && (
            <Column gap="xs">
              <AppText variant="title" role="heading">
                {t('career.explanation.spans')}
              </AppText>
              <AppText variant="small" tone="muted">
                {t('career.explanation.spansHint')}
              </AppText>
            </Column>
          )}
        </>
      }
    />
  );
}

export default function ExplanationScreen(): ReactElement {
  const { t } = useTranslation();
  const title = t('career.explanation.title');
  return (
    <CareerFrame title={title}>
      {career => (
        <Screen title={title} scroll={false}>
          <Explanation career={career} />
        </Screen>
      )}
    </CareerFrame>
  );
}
