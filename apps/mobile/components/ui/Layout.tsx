import type { ReactElement, Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { COLUMN_WIDTH, space } from '@/theme/tokens';

interface LayoutProps extends ViewProps {
  ref?: Ref<View>;
  gap?: keyof typeof space;
  /** Takes the room that is left in its parent. */
  fill?: boolean;
}

export function Column({
  gap,
  fill,
  style,
  ...props
}: LayoutProps): ReactElement {
  return (
    <View
      style={[gap && { gap: space[gap] }, fill && layout.fill, style]}
      {...props}
    />
  );
}

export function Row({
  gap = 'sm',
  wrap,
  style,
  ...props
}: LayoutProps & { wrap?: boolean }): ReactElement {
  return (
    <Column
      gap={gap}
      style={[layout.row, wrap && layout.wrap, style]}
      {...props}
    />
  );
}

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
});
