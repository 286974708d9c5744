import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ServiceRecord } from '@trayecto/domain/career/record';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { layout, Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { usePalette } from '@/hooks/usePalette';
import { space } from '@/theme/tokens';
import { openRecord } from '@/utils/careerNavigation';
import { formatRecordDates } from '@/utils/careerText';
import { TYPE_LOOK } from '../recordTypes';

/** A period's appointment and termination, at the foot of its card. */
export function Companions({
  records,
}: {
  records: ServiceRecord[];
}): ReactElement {
  const { t } = useTranslation();
  const borderTopColor = usePalette().divider;
  return (
    <Row wrap gap="xs" style={[styles.foot, { borderTopColor }]}>
      {records.map(record => {
        const name = t(`career.type.${record.type}`);
        const { icon, tone } = TYPE_LOOK[record.type];
        return (
          <Touchable
            key={record.type}
            aria-label={`${name}, ${formatRecordDates(record)}`}
            onPress={() => openRecord(record.id)}
            style={[layout.row, styles.link]}
          >
            <Icon name={icon} size={16} tone={tone} />
            <AppText variant="small" tone={tone}>
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  foot: { borderTopWidth: StyleSheet.hairlineWidth },
  link: { gap: space.xs, paddingHorizontal: space.md },
});
