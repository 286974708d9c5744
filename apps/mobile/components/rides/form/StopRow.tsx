import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { layout } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { usePalette } from '@/hooks/usePalette';
import { radius, space, TOUCH_TARGET } from '@/theme/tokens';

interface StopRowProps {
  stop: string;
  time: string | null | undefined;
  onDrag: () => void;
  onEdit: () => void;
  /** Left out at the ends of the list. */
  onUp?: () => void;
  onDown?: () => void;
  onRemove: () => void;
}

export function StopRow({
  stop,
  time,
  onDrag,
  onEdit,
  onUp,
  onDown,
  onRemove,
}: StopRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      style={[
        layout.row,
        styles.row,
        { backgroundColor: usePalette().surface },
      ]}
    >
      {/* Screen readers and keyboards have the arrows. */}
      <Pressable
        aria-hidden
        tabIndex={-1}
        testID={`drag ${stop}`}
        onPressIn={onDrag}
        style={styles.handle}
      >
        <Icon name="drag" tone="muted" />
      </Pressable>
      <View style={[layout.row, layout.wrap, layout.fill]}>
        <Touchable
          aria-label={t('rides.form.editStop', { stop })}
          onPress={onEdit}
          style={styles.name}
        >
          <AppText>{stop}</AppText>
          {time ? (
            <AppText variant="small" tone="muted">
              {time}
            </AppText>
          ) : null}
        </Touchable>
        <View style={[layout.row, styles.buttons]}>
          <IconButton
            icon="arrow-up"
            label={t('rides.form.moveUp', { stop })}
            disabled={!onUp}
            onPress={() => onUp?.()}
          />
          <IconButton
            icon="arrow-down"
            label={t('rides.form.moveDown', { stop })}
            disabled={!onDown}
            onPress={() => onDown?.()}
          />
          <IconButton
            icon="close"
            label={t('rides.form.remove', { stop })}
            onPress={onRemove}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: space.xs, borderRadius: radius.block },
  handle: {
    width: TOUCH_TARGET,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  // The buttons go under a name that needs the whole line.
  buttons: { marginLeft: 'auto' },
  name: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: space.sm,
  },
});
