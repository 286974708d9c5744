import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ServiceRecord } from '@trayecto/domain/career/record';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { usePalette } from '@/hooks/usePalette';
import { tint } from '@/theme/palette';
import { radius, space } from '@/theme/tokens';
import type { Career } from '@/utils/career';
import { openRecord } from '@/utils/careerNavigation';
import { RecordHeadline } from '../record/RecordHeadline';
import { RecordMarks } from '../record/RecordMarks';
import { TYPE_LOOK } from '../recordTypes';

interface TimelineRowProps {
  record: ServiceRecord;
  career: Career;
  /** The line stops at the last record of a school year. */
  isLast: boolean;
}

const NODE = 32;

export const TimelineRow = memo(function TimelineRow({
  record,
  career,
  isLast,
}: TimelineRowProps): ReactElement {
  const palette = usePalette();
  const { icon, tone } = TYPE_LOOK[record.type];
  return (
    <View style={styles.row}>
      <View style={styles.rail}>
        <View style={[styles.node, { backgroundColor: tint(palette[tone]) }]}>
          <Icon name={icon} size={18} tone={tone} />
        </View>
        {!isLast && (
          <View style={[styles.line, { backgroundColor: palette.divider }]} />
        )}
      </View>
      <Touchable
        testID="career-record"
        onPress={() => openRecord(record.id)}
        style={[layout.fill, styles.card, { backgroundColor: palette.surface }]}
      >
        <RecordHeadline record={record} career={career} />
        {record.note ? (
          <AppText variant="small" numberOfLines={1} style={styles.note}>
            {record.note}
          </AppText>
        ) : null}
        <RecordMarks record={record} career={career} />
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  rail: { alignItems: 'center', paddingTop: space.xs, gap: space.xs },
  node: {
    width: NODE,
    height: NODE,
    borderRadius: NODE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  line: { flex: 1, width: 2 },
  card: {
    marginBottom: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.block,
  },
  note: { fontStyle: 'italic' },
});
