import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { SyncOptions, SyncRun } from '@trayecto/domain/career/sync';
import { api } from '@/services/api';
import { KEPT_OFFLINE } from '@/services/queryCache';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export const RUNS_KEY = ['sync-runs'];

export function useSyncRuns(): PagedQuery<SyncRun> {
  return usePagedQuery({
    key: RUNS_KEY,
    url: '/sync-runs',
    params: { limit: 5 },
    keptOffline: true,
    // A run may have begun a moment before the app was closed.
    staleTime: 0,
  });
}

export function useSyncOptions(): UseQueryResult<SyncOptions> {
  return useQuery({
    queryKey: ['sync-options'],
    queryFn: () => api.get<SyncOptions>('/sync/options'),
    ...KEPT_OFFLINE,
  });
}
