import { useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

/** Screens stay mounted behind others, so coming back reloads what has gone stale. */
export function useRefreshOnReturn(): void {
  const client = useQueryClient();
  const hasBeenShown = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (hasBeenShown.current)
        void client.refetchQueries(
          { type: 'active', stale: true },
          { cancelRefetch: false }
        );
      hasBeenShown.current = true;
    }, [client])
  );
}
