import { madridTime } from '@trayecto/domain/common/madrid';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { usePalette } from '@/hooks/usePalette';
import { radius, space } from '@/theme/tokens';
import type { ThreadRow } from '@/utils/threadRows';

const MARKS = {
  sending: 'clock-outline',
  sent: 'check',
  failed: 'alert-circle',
} as const;

interface BubbleProps {
  row: ThreadRow;
  onPress?: () => void;
}

export function Bubble({ row, onPress }: BubbleProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { isMine, opensTurn, outgoing } = row;
  const status = outgoing?.status ?? 'sent';
  const tone = isMine ? 'onPrimary' : 'muted';
  return (
    <Touchable
      onPress={onPress}
      onLongPress={onPress}
      hitSlop={space.xs}
      style={[
        styles.bubble,
        isMine ? styles.mine : styles.theirs,
        opensTurn && (isMine ? styles.myFirst : styles.theirFirst),
        { backgroundColor: isMine ? palette.primary : palette.raised },
      ]}
    >
      <AppText
        tone={isMine ? 'onPrimary' : 'text'}
        selectable={!onPress}
        style={styles.text}
      >
        {row.text}
      </AppText>
      <Row gap="xs" style={styles.stamp}>
        <AppText variant="caption" tone={tone}>
          {madridTime(row.at)}
        </AppText>
        {isMine && (
          <View accessible role="img" aria-label={t(`messages.${status}`)}>
            <Icon name={MARKS[status]} size={14} tone={tone} />
          </View>
        )}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The time shares a short message's line, and wraps under a long one.
  bubble: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: space.sm,
    maxWidth: '85%',
    minHeight: 0,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  mine: { alignSelf: 'flex-end' },
  theirs: { alignSelf: 'flex-start' },
  myFirst: { marginTop: space.sm, borderTopRightRadius: space.xs },
  theirFirst: { marginTop: space.sm, borderTopLeftRadius: space.xs },
  text: { maxWidth: '100%' },
  stamp: { marginLeft: 'auto' },
});
