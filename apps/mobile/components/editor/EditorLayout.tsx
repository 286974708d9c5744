import { Redirect, Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useProfile } from '@/hooks/useAccount';

/** Spares others a screen of refusals: the server is what guards editing. */
export default function EditorLayout(): ReactElement {
  if (!useProfile().isEditor) return <Redirect href="/" />;
  return <Stack screenOptions={{ headerShown: false }} />;
}
