import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CareerFrame } from '@/components/career/CareerFrame';
import { CareerList } from '@/components/career/CareerList';
import { RecordLine } from '@/components/career/RecordLine';
import { TotalFigures } from '@/components/career/total/TotalFigures';
import {
  DoubtfulWarning,
  UncoveredWarning,
  WithoutEndWarning,
} from '@/components/career/total/TotalWarnings';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { space } from '@/theme/tokens';
import type { Career } from '@/utils/career';
import { openRecord } from '@/utils/careerNavigation';

/** Each warning, followed by the records that it is about. */
function rowsOf({ doubtful, uncovered }: Career): ReactElement[] {
  const rows = doubtful.map(period => (
    <DoubtfulWarning key={period.record.id} period={period} />
  ));
  const list = (records: Career['records']): void => {
    for (const record of records)
      rows.push(
        <RecordLine
          key={record.id}
          record={record}
          onPress={() => openRecord(record.id)}
        />
      );
  };
  const { appointments, withoutEnd } = uncovered;
  if (appointments.length > 0)
    rows.push(<UncoveredWarning key="uncovered" uncovered={uncovered} />);
  // With the end that would be used, which the record itself may not state.
  list(appointments.map(({ record, endDate }) => ({ ...record, endDate })));
  if (withoutEnd.length > 0)
    rows.push(<WithoutEndWarning key="endless" count={withoutEnd.length} />);
  list(withoutEnd);
  return rows;
}

export default function ReviewScreen(): ReactElement {
  const { t } = useTranslation();
  const title = t('career.review.title');
  return (
    <CareerFrame title={title}>
      {career => (
        <Screen title={title} scroll={false}>
          <CareerList
            data={rowsOf(career)}
            keyExtractor={row => row.key!}
            renderItem={({ item }) => <View style={styles.row}>{item}</View>}
            header={
              <Card>
                <TotalFigures career={career} />
              </Card>
            }
            ListEmptyComponent={
              <EmptyState
                icon="check-circle-outline"
                title={t('career.review.allClear')}
                message={t('career.review.allClearHint')}
              />
            }
          />
        </Screen>
      )}
    </CareerFrame>
  );
}

const styles = StyleSheet.create({ row: { paddingTop: space.sm } });
