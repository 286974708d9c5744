import { focusManager, useQueryClient } from '@tanstack/react-query';
import { router, usePathname, type Href } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { staleKeys } from '@/services/push/destinations';
import { pushGateway } from '@/services/push/gateway';
import { tray } from '@/services/push/tray';
import { currentSession } from '@/services/session';
import { useIsOnline } from './useIsOnline';

const POLL_MS = 15_000;

/** Collects notifications while the app is in front, and opens a tapped one. */
export function usePushDelivery(): void {
  const client = useQueryClient();
  const isOnline = useIsOnline();
  const screen = usePathname();

  const collect = useEffectEvent(() => {
    // What a failed collection missed, the next one brings.
    if (focusManager.isFocused())
      pushGateway.collect(screen).catch(() => undefined);
  });

  useEffect(() => {
    if (!isOnline) return undefined;
    collect();
    const timer = setInterval(() => collect(), POLL_MS);
    const stopWatching = focusManager.subscribe(() => collect());
    return () => {
      clearInterval(timer);
      stopWatching();
    };
  }, [isOnline]);

  useEffect(
    () =>
      pushGateway.onReceive(notifications => {
        for (const queryKey of staleKeys(notifications))
          void client.invalidateQueries({ queryKey });
      }),
    [client]
  );

  useEffect(
    () =>
      tray.onTap(({ uid, href }) => {
        if (uid === currentSession()?.uid) router.navigate(href as Href);
      }),
    []
  );
}
