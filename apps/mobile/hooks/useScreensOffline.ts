import { useEffect } from 'react';
import { fetchLargeScreens } from '@/screens/largeScreens';
import { useIsOnline } from './useIsOnline';

/** Long enough for the first screen and the tabs to have been drawn and filled. */
const DELAY_MS = 4000;

/** Makes every screen able to open offline, resuming if it is cut short. */
export function useScreensOffline(): void {
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!isOnline) return undefined;
    const timer = setTimeout(
      () => fetchLargeScreens().catch(() => undefined),
      DELAY_MS
    );
    return () => clearTimeout(timer);
  }, [isOnline]);
}
