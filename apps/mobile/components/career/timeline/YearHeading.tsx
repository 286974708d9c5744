import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { schoolYearLabel } from '@trayecto/domain/career/schoolYear';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Layout';
import { space } from '@/theme/tokens';
import { counted } from '@/utils/careerText';

interface YearHeadingProps {
  schoolYear: number;
  /** Served in that year, up to today. */
  days: number;
}

export function YearHeading({
  schoolYear,
  days,
}: YearHeadingProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row wrap style={styles.heading}>
      <AppText variant="title" role="heading">
        {t('career.schoolYear', { label: schoolYearLabel(schoolYear) })}
      </AppText>
      <AppText variant="label" tone="muted">
        {t('career.timeline.served', counted(days))}
      </AppText>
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
