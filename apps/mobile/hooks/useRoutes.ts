import {
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Page } from '@trayecto/domain/common/schemas';
import type {
  Route,
  RouteInput,
  RouteSearch,
} from '@trayecto/domain/rides/route';
import { api } from '@/services/api';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { useWrite, type Write } from './useWrite';

/** Seats tie routes and bookings together, so a write reloads them all. */
export const RIDES_KEY = ['rides'];
const LISTS_KEY = [...RIDES_KEY, 'routes'];

export type RouteFilters = Partial<Omit<RouteSearch, 'cursor' | 'limit'>>;

export function useRouteSearch(filters: RouteFilters): PagedQuery<Route> {
  return usePagedQuery({
    key: LISTS_KEY,
    url: '/routes',
    params: { ...filters, limit: 20 },
  });
}

export function useOwnRoutes(): PagedQuery<Route> {
  return usePagedQuery({
    key: [...LISTS_KEY, 'mine'],
    url: '/routes/mine',
    keptOffline: true,
  });
}

/** Until it loads, or offline, the route is as it was last seen: check its `date`. */
export function useRoute(id: string, date?: string): UseQueryResult<Route> {
  const client = useQueryClient();
  const listed = (): Route | undefined =>
    client
      .getQueriesData<InfiniteData<Page<Route>>>({ queryKey: LISTS_KEY })
      .flatMap(([, list]) => list?.pages.flatMap(page => page.items) ?? [])
      .find(route => route.id === id);
  return useQuery({
    queryKey: [...RIDES_KEY, 'route', id, date],
    queryFn: () =>
      api.get<Route>(`/routes/${encodeURIComponent(id)}`, { date }),
    placeholderData: previous => (previous?.id === id ? previous : listed()),
  });
}

export function useSaveRoute(id?: string): Write<RouteInput, Route> {
  return useWrite(
    input =>
      id
        ? api.put<Route>(`/routes/${id}`, input)
        : api.post<Route>('/routes', input),
    [RIDES_KEY]
  );
}

export function useCloseRoute(id: string): Write<void, void> {
  return useWrite(() => api.post(`/routes/${id}/close`), [RIDES_KEY]);
}

// Not the route itself, whose screen would flash "not found" on its way out.
export function useDeleteRoute(id: string): Write<void, void> {
  return useWrite(
    () => api.delete(`/routes/${id}`),
    [LISTS_KEY, [...RIDES_KEY, 'bookings']]
  );
}
