import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryCache, QueryClient } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import { accountStorage } from './accountStorage';
import { ApiError, hasCode } from './apiError';

/** Spread into a query's options to keep it on the device for offline reading. */
export const KEPT_OFFLINE = { meta: { keptOffline: true }, gcTime: Infinity };

export const ACCOUNT_KEY = ['account'];

/** How much of a paged list is stored: Android gives an app 6 MB in all. */
const STORED_PAGES = 4;

function firstPages(data: unknown): unknown {
  const { pages, pageParams } = (data ?? {}) as Record<string, unknown>;
  if (!Array.isArray(pages) || !Array.isArray(pageParams)) return data;
  return {
    pages: pages.slice(0, STORED_PAGES),
    pageParams: pageParams.slice(0, STORED_PAGES),
  };
}

/** Stores each query's last good answer, even if its latest refresh failed. */
function serialize(stored: PersistedClient): string {
  const queries = stored.clientState.queries.map(query => ({
    ...query,
    promise: undefined,
    state: {
      ...query.state,
      data: firstPages(query.state.data),
      status: 'success',
      error: null,
      fetchFailureReason: null,
    },
  }));
  return JSON.stringify({ ...stored, clientState: { mutations: [], queries } });
}

const isRefusal = (error: Error): boolean =>
  error instanceof ApiError && error.status >= 400 && error.status < 500;

/** A query client and its storage, for one account or (null) for nobody. */
export function createQueryCache(
  uid: string | null
): Omit<PersistQueryClientProviderProps, 'children'> {
  const client: QueryClient = new QueryClient({
    queryCache: new QueryCache({
      onError(error) {
        if (hasCode(error, 'DISCLAIMER_REQUIRED'))
          void client.invalidateQueries({ queryKey: ACCOUNT_KEY });
      },
    }),
    defaultOptions: {
      queries: {
        staleTime: 5000,
        retry: (failures, error) => failures < 1 && !isRefusal(error),
      },
      // A write is never queued for later, and its input is not kept.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  return {
    client,
    // What was stored is shown at once and reloaded, however recent it is.
    onSuccess: () => client.invalidateQueries({ refetchType: 'none' }),
    persistOptions: {
      persister: createAsyncStoragePersister({
        storage: accountStorage(uid),
        key: 'queries',
        serialize,
      }),
      maxAge: Infinity,
      hydrateOptions: { defaultOptions: { queries: KEPT_OFFLINE } },
      dehydrateOptions: {
        shouldDehydrateMutation: () => false,
        shouldDehydrateQuery: query =>
          query.meta?.keptOffline === true && query.state.data !== undefined,
      },
    },
  };
}
