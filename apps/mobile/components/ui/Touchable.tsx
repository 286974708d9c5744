import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TOUCH_TARGET } from '@/theme/tokens';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A thumb-sized button that dims when pressed. Without `onPress`, a plain view. */
export function Touchable({ style, ...props }: TouchableProps): ReactElement {
  if (!props.onPress) return <View style={style}>{props.children}</View>;
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        styles.target,
        style,
        (pressed || props.disabled) && styles.dimmed,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET },
  dimmed: { opacity: 0.6 },
});
