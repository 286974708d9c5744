import type { ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { radius, space } from '@/theme/tokens';
import { layout } from './Layout';
import type { SheetFrameProps } from './SheetFrame';

// No gestures here, which keeps the animation libraries out of the first load.
export function SheetFrame({
  title,
  onClose,
  children,
}: SheetFrameProps): ReactElement {
  const { backdrop, background, divider } = usePalette();
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: backdrop }]}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={layout.fill}
      />
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[
          layout.column,
          styles.sheet,
          { backgroundColor: background, borderColor: divider },
        ]}
      >
        <ScrollView>{children}</ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    maxHeight: '90%',
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
  },
});
