import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { schoolYearLabel } from '@trayecto/domain/career/schoolYear';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Layout';
import { space } from '@/theme/tokens';
import { formatDays } from '@/utils/careerText';
import type { YearItem } from '@/utils/timeline';

export function YearHeading({
  item: { first, last, days },
}: {
  item: YearItem;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Row wrap style={styles.heading}>
      <AppText variant="title" role="heading">
        {first === last
          ? t('career.schoolYear', { label: schoolYearLabel(first) })
          : t('career.timeline.schoolYears', {
              first: schoolYearLabel(first),
              last: schoolYearLabel(last),
            })}
      </AppText>
      {days !== null && (
        <AppText variant="label" tone="muted">
          {formatDays(days)}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: {
    justifyContent: 'space-between',
    alignItems: 'baseline',
    paddingVertical: space.sm,
  },
});
