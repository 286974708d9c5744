import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Place, PlaceQuery } from '@trayecto/domain/catalogue/schemas';
import { api } from '@/services/api';

export function usePlaces(query: PlaceQuery): UseQueryResult<Place[]> {
  return useQuery({
    queryKey: ['places', query],
    queryFn: async () =>
      (await api.get<{ items: Place[] }>('/places', query)).items,
    enabled: query.q !== '',
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}
