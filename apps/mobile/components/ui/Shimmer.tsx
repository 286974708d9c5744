import { LinearGradient } from 'expo-linear-gradient';
import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { createShimmerPlaceholder } from 'react-native-shimmer-placeholder';

export interface ShimmerProps {
  shimmerColors?: string[];
  style?: StyleProp<ViewStyle>;
}

export const Shimmer: ComponentType<ShimmerProps> =
  createShimmerPlaceholder(LinearGradient);
