import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { usePalette } from '@/hooks/usePalette';
import { tint } from '@/theme/palette';
import { radius, space } from '@/theme/tokens';
import type { Career } from '@/utils/career';
import { openRecord } from '@/utils/careerNavigation';
import type { RecordItem } from '@/utils/timeline';
import { RecordHeadline } from '../record/RecordHeadline';
import { TYPE_LOOK } from '../recordTypes';
import { Companions } from './Companions';
import { RecordMarks } from './RecordMarks';

interface TimelineRowProps {
  item: RecordItem;
  career: Career;
}

const NODE = 32;

export const TimelineRow = memo(function TimelineRow({
  item: { record, companions, isLast },
  career,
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
      <View
        style={[layout.fill, styles.card, { backgroundColor: palette.surface }]}
      >
        <Touchable
          testID="career-record"
          onPress={() => openRecord(record.id)}
          style={styles.body}
        >
          <RecordHeadline record={record} career={career} />
          {record.note ? (
            <AppText variant="small" numberOfLines={1} style={styles.note}>
              {record.note}
            </AppText>
          ) : null}
          <RecordMarks
            record={record}
            companions={companions}
            career={career}
          />
        </Touchable>
        {companions && <Companions records={companions} />}
      </View>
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
  card: { marginBottom: space.sm, borderRadius: radius.block },
  body: { paddingHorizontal: space.md, paddingVertical: space.sm },
  note: { fontStyle: 'italic' },
});
