import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ServiceRecord } from '@trayecto/domain/career/record';
import { isCounted } from '@trayecto/domain/career/serviceDays';
import { spansOf, sumDays } from '@trayecto/domain/career/spans';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Layout';
import type { Career } from '@/utils/career';
import { formatDays, formatRecordDates, withoutCode } from '@/utils/careerText';
import { TYPE_LOOK } from '../recordTypes';

interface RecordHeadlineProps {
  record: ServiceRecord;
  career: Career;
  isLarge?: boolean;
}

/** What it is, where and when. Only a record that counts shows its days. */
export function RecordHeadline({
  record,
  career,
  isLarge,
}: RecordHeadlineProps): ReactElement {
  const { t } = useTranslation();
  const { tone } = TYPE_LOOK[record.type];
  return (
    <>
      <Row wrap style={styles.top}>
        <AppText variant={isLarge ? 'label' : 'caption'} tone={tone}>
          {t(`career.type.${record.type}`)}
        </AppText>
        {isCounted(record) && (
          <AppText variant={isLarge ? 'strong' : 'label'} tone={tone}>
            {formatDays(sumDays(spansOf([record], career.today)))}
          </AppText>
        )}
      </Row>
      <AppText variant={isLarge ? 'headline' : 'strong'}>
        {withoutCode(record.schoolName)}
      </AppText>
      <AppText variant={isLarge ? 'body' : 'small'} tone="muted">
        {formatRecordDates(record)}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({ top: { justifyContent: 'space-between' } });
