import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { Page } from '@trayecto/domain/common/schemas';
import { api } from '@/services/api';
import { KEPT_OFFLINE } from '@/services/queryCache';

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

interface PagedOptions {
  /** The parameters are appended to it. */
  key: QueryKey;
  url: string;
  params?: object;
  keptOffline?: boolean;
  enabled?: boolean | ((query: { isFetched(): boolean }) => boolean);
  refetchInterval?: number;
  staleTime?: number;
}

function flatten<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap(page => page.items);
}

/** A list of the API, whose `data` is the items of all the pages loaded so far. */
export function usePagedQuery<Item>({
  key,
  url,
  params = {},
  keptOffline,
  ...options
}: PagedOptions): PagedQuery<Item> {
  return useInfiniteQuery({
    queryKey: [...key, params],
    queryFn: ({ pageParam }) =>
      api.get<Page<Item>>(url, { ...params, cursor: pageParam }),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    select: flatten<Item>,
    ...(keptOffline && KEPT_OFFLINE),
    ...options,
  });
}
