import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * FlashList's `CellRendererComponent`. A row's size arrives late, and the list
 * throws if by then it has shrunk past that row, so only a live row reports it.
 */
export function ListCell({ onLayout, ...props }: ViewProps): ReactElement {
  const report = useRef(onLayout);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => {
      report.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={event => report.current?.(event)} />;
}
