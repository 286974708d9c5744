import type { Stack } from 'expo-router';
import type { ComponentProps } from 'react';

export type StackProps = ComponentProps<typeof Stack>;

export const STACK_PROPS: StackProps = {
  screenOptions: { headerShown: false },
};
