import { useQueryClient } from '@tanstack/react-query';
import { useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useRef } from 'react';

/** The screen is drawn first: starting a dozen requests takes several frames. */
const DELAY_MS = 250;

/** Screens stay mounted behind others, so coming to one reloads what has gone stale. */
export function useRefreshOnReturn(): void {
  const client = useQueryClient();
  // One that is born in front has only just asked for its data.
  const isNew = useRef(useNavigation().isFocused());
  useFocusEffect(
    useCallback(() => {
      if (isNew.current) {
        isNew.current = false;
        return undefined;
      }
      const timer = setTimeout(
        () =>
          client.refetchQueries(
            { type: 'active', stale: true },
            { cancelRefetch: false }
          ),
        DELAY_MS
      );
      return () => clearTimeout(timer);
    }, [client])
  );
}
