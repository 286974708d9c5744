import type { Stack } from 'expo-router';
import type { ComponentProps } from 'react';

export type StackProps = ComponentProps<typeof Stack>;

/** A phone hides the screens behind the one in front by itself. */
export const screenLayout = undefined;

export const STACK_PROPS: StackProps = {
  screenOptions: { headerShown: false },
};
