import { useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ServiceRecord } from '@trayecto/domain/career/record';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import type { Career } from '@/utils/career';
import { showHistory } from '@/utils/careerNavigation';
import { CareerFrame } from '../CareerFrame';

interface RecordFrameProps {
  children: (record: ServiceRecord, career: Career) => ReactNode;
}

/** Finds the route's record in the stored history, so that it opens offline. */
export function RecordFrame({ children }: RecordFrameProps): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const title = t('career.record.title');
  return (
    <CareerFrame title={title}>
      {career => {
        const record = career.records.find(one => one.id === id);
        if (record) return children(record, career);
        return (
          <Screen title={title}>
            <EmptyState
              icon="file-remove-outline"
              title={t('career.record.gone')}
              message={t('career.record.goneHint')}
            >
              <Button
                kind="outlined"
                label={t('career.record.toHistory')}
                onPress={showHistory}
              />
            </EmptyState>
          </Screen>
        );
      }}
    </CareerFrame>
  );
}
