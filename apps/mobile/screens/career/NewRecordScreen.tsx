import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { recordInputSchema } from '@trayecto/domain/career/record';
import { specialtyName } from '@trayecto/domain/catalogue/bodies';
import { CareerFrame } from '@/components/career/CareerFrame';
import { RecordForm } from '@/components/career/record/RecordForm';
import { useProfile } from '@/hooks/useAccount';
import { useAddRecord } from '@/hooks/useCareer';

/** With `from`, it is the period of that appointment, whose end is unknown. */
export default function NewRecordScreen(): ReactElement {
  const { t } = useTranslation();
  const { from } = useLocalSearchParams<{ from?: string }>();
  const { body, specialty } = useProfile();
  const add = useAddRecord();
  const title = t('career.record.newTitle');
  const withEnd = recordInputSchema.refine(record => record.endDate, {
    path: ['endDate'],
    message: t('career.record.endRequired'),
  });
  return (
    <CareerFrame title={title}>
      {({ records }) => {
        const model = records.find(record => record.id === from);
        return (
          <RecordForm
            title={title}
            schema={model && withEnd}
            initial={{
              type: 'service_period',
              schoolName: model?.schoolName ?? '',
              specialty: model?.specialty ?? specialtyName(body, specialty),
              startDate: model?.startDate ?? '',
              endDate: null,
              locality: model?.locality ?? '',
              note: '',
            }}
            onSave={add.submit}
          />
        );
      }}
    </CareerFrame>
  );
}
