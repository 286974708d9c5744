import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Column, layout, Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/theme/tokens';
import {
  formatRecordDates,
  withoutCode,
  type RecordOutline,
} from '@/utils/careerText';
import { TYPE_LOOK } from './recordTypes';

interface RecordLineProps {
  record: RecordOutline;
  /** Stands opposite the record's type. */
  aside?: ReactNode;
  onPress?: () => void;
}

/** A record in brief, for the lists of a sync, an import or a review. */
export function RecordLine({
  record,
  aside,
  onPress,
}: RecordLineProps): ReactElement {
  const { t } = useTranslation();
  const { icon, tone } = TYPE_LOOK[record.type];
  return (
    <Touchable onPress={onPress} style={[layout.row, styles.line]}>
      <Icon name={icon} tone={tone} />
      <Column fill>
        <Row wrap style={styles.top}>
          <AppText variant="caption" tone={tone}>
            {t(`career.type.${record.type}`)}
          </AppText>
          {aside}
        </Row>
        <AppText>{withoutCode(record.schoolName)}</AppText>
        <AppText variant="small" tone="muted">
          {formatRecordDates(record)}
        </AppText>
      </Column>
      {onPress && <Icon name="chevron-right" size={20} tone="muted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  top: { justifyContent: 'space-between' },
});
