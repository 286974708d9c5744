import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { ShimmerProps } from './Shimmer';

// In CSS: here `Animated` renders on every frame, which delays the very content awaited.
export function Shimmer({
  shimmerColors = [],
  style,
}: ShimmerProps): ReactElement {
  const shine = {
    backgroundImage: `linear-gradient(to right, ${shimmerColors.join()})`,
  } as ViewStyle;
  return (
    <View style={[styles.bar, { backgroundColor: shimmerColors[0] }, style]}>
      <View style={[styles.shine, shine]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { overflow: 'hidden' },
  shine: {
    flex: 1,
    animationKeyframes: {
      from: { transform: 'translateX(-100%)' },
      to: { transform: 'translateX(100%)' },
    },
    animationDuration: '1s',
    animationIterationCount: 'infinite',
  } as ViewStyle,
});
