import {
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import type {
  Bulletin,
  BulletinKind,
} from '@trayecto/domain/bulletins/bulletin';
import type { Call } from '@trayecto/domain/bulletins/call';
import type { NewsItem } from '@trayecto/domain/bulletins/news';
import type { Page } from '@trayecto/domain/common/schemas';
import { api } from '@/services/api';
import { filterCalls, filterNews, type CallFilter } from '@/utils/bulletins';
import { useProfile } from './useAccount';
import { useIsOnline } from './useIsOnline';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export interface Bulletins {
  calls: Call;
  news: NewsItem;
}

/** Items hold their whole text, and several lists are stored. */
const PAGE_SIZE = 20;

/** Each item of the published lists in the cache, from the freshest that has it. */
function cachedItems<Item extends Bulletin>(
  client: QueryClient,
  kind: BulletinKind
): Item[] {
  const items = client
    .getQueryCache()
    .findAll({ queryKey: [kind, 'published'] })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap(({ state }) => (state.data as InfiniteData<Page<Item>>)?.pages)
    .flatMap(page => page?.items ?? []);
  return items.filter(
    (item, index) => items.findIndex(({ id }) => id === item.id) === index
  );
}

/** Offline, a list that was never loaded is picked out of those that were. */
function usePublished<Item extends Bulletin>(
  kind: BulletinKind,
  filter: CallFilter,
  keptOffline: boolean,
  pick: (stored: Item[]) => Item[]
): PagedQuery<Item> {
  const client = useQueryClient();
  const query = usePagedQuery<Item>({
    key: [kind, 'published'],
    url: `/${kind}`,
    params: { ...filter, status: 'published', limit: PAGE_SIZE },
    keptOffline,
  });
  const stored =
    useIsOnline() || query.data ? [] : cachedItems<Item>(client, kind);
  if (stored.length === 0) return query;
  return { ...query, data: pick(stored) } as PagedQuery<Item>;
}

/** The teacher's own province is kept offline, by category. Searches are not. */
export function useCalls(filter: CallFilter): PagedQuery<Call> {
  const isKept = useProfile().province === filter.province && !filter.q;
  return usePublished<Call>('calls', filter, isKept, stored =>
    filterCalls(stored, filter)
  );
}

export function useNews(q?: string): PagedQuery<NewsItem> {
  return usePublished<NewsItem>('news', { q }, !q, stored =>
    filterNews(stored, q)
  );
}

/** For the dashboard, which thereby stores calls and news for offline reading. */
export function useOwnCalls(): PagedQuery<Call> {
  const { province } = useProfile();
  const client = useQueryClient();
  useNews();
  // What was kept for a former province would otherwise stay for ever.
  useEffect(() => {
    client.removeQueries({
      queryKey: ['calls', 'published'],
      type: 'inactive',
      predicate: ({ queryKey }) =>
        (queryKey[2] as CallFilter).province !== province,
    });
  }, [client, province]);
  return useCalls({ province });
}

export interface BulletinQuery<Item> {
  data: Item | undefined;
  error: Error | null;
  isFetchedAfterMount: boolean;
  refetch: () => Promise<unknown>;
}

/** One item: from the lists at once and offline, then from the server. */
export function useBulletin<Kind extends BulletinKind>(
  kind: Kind,
  id: string
): BulletinQuery<Bulletins[Kind]> {
  const client = useQueryClient();
  const { data, error, isFetchedAfterMount, refetch } = useQuery({
    queryKey: [kind, 'one', id],
    queryFn: () =>
      api.get<Bulletins[Kind]>(`/${kind}/${encodeURIComponent(id)}`),
    staleTime: 0,
  });
  const listed = (): Bulletins[Kind] | undefined =>
    cachedItems<Bulletins[Kind]>(client, kind).find(item => item.id === id);
  return { data: data ?? listed(), error, isFetchedAfterMount, refetch };
}
