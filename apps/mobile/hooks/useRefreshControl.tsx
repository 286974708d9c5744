import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useIsOnline } from './useIsOnline';
import { usePalette } from './usePalette';

/** Pull to refresh, which spins only for a pull and not for background reloads. */
export function useRefreshControl(
  refresh: (() => Promise<unknown>) | undefined
): ReactElement<RefreshControlProps> | undefined {
  const palette = usePalette();
  const isOnline = useIsOnline();
  const [isRefreshing, setRefreshing] = useState(false);
  if (!refresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      onRefresh={() => {
        setRefreshing(true);
        void refresh().finally(() => setRefreshing(false));
      }}
      colors={[palette.primary]}
      tintColor={palette.primary}
      progressBackgroundColor={palette.surface}
    />
  );
}
