import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { PushHost } from '@/components/push/PushHost';
import { useScreensOffline } from '@/hooks/useScreensOffline';
import { STACK_PROPS } from './stackProps';

export default function SignedInLayout(): ReactElement {
  useScreensOffline();
  return (
    <>
      <PushHost />
      <Stack {...STACK_PROPS} />
    </>
  );
}
