import { useIsFocused } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { layout } from '@/components/ui/Layout';
import type { StackProps } from './stackProps';

const HIDDEN = { visibility: 'hidden' } as ViewStyle;

function HiddenWhenCovered({ children }: PropsWithChildren): ReactElement {
  return (
    <View style={[layout.fill, !useIsFocused() && HIDDEN]}>{children}</View>
  );
}

/** Keeps the keyboard out of a screen or a tab that is behind another. */
export const screenLayout = ({ children }: PropsWithChildren): ReactElement => (
  <HiddenWhenCovered>{children}</HiddenWhenCovered>
);

// Unless the next screen is transparent, a covered one gets `display: none`.
// Its list then measures every row as empty, draws hundreds and loses its place.
export const STACK_PROPS: StackProps = {
  screenOptions: { headerShown: false, presentation: 'transparentModal' },
  screenLayout,
};
