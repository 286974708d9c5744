import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {
  Chain,
  FoundOffer,
  OfferDetail,
  OfferFilter,
  Outlook,
} from '@trayecto/domain/swaps/finding';
import type {
  OfferInput,
  OfferStatus,
  OwnOffer,
} from '@trayecto/domain/swaps/offer';
import { api } from '@/services/api';
import { hasCode } from '@/services/apiError';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { useWrite, type Write } from './useWrite';

const SWAPS_KEY = ['swaps'];
const MINE = '/swap-offers/mine';
const PAGE_SIZE = 20;

/** Its data is null for a teacher who has never published. */
export function useOwnOffer(): UseQueryResult<OwnOffer | null> {
  return useQuery({
    queryKey: [...SWAPS_KEY, 'mine'],
    queryFn: () =>
      api.get<OwnOffer>(MINE).catch((error: unknown) => {
        if (hasCode(error, 'NOT_FOUND')) return null;
        throw error;
      }),
  });
}

export function useOffers(
  filter: OfferFilter & { matchesOnly?: boolean }
): PagedQuery<FoundOffer> {
  return usePagedQuery({
    key: [...SWAPS_KEY, 'offers'],
    url: '/swap-offers',
    params: { ...filter, limit: PAGE_SIZE },
  });
}

export function useChains(length: number): PagedQuery<Chain> {
  return usePagedQuery({
    key: [...SWAPS_KEY, 'chains'],
    url: '/swap-chains',
    params: { length, limit: PAGE_SIZE },
  });
}

export function useOffer(id: string): UseQueryResult<OfferDetail> {
  return useQuery({
    queryKey: [...SWAPS_KEY, 'offer', id],
    queryFn: () =>
      api.get<OfferDetail>(`/swap-offers/${encodeURIComponent(id)}`),
  });
}

export function useOutlook(): UseQueryResult<Outlook> {
  return useQuery({
    queryKey: [...SWAPS_KEY, 'outlook'],
    queryFn: () => api.get<Outlook>('/swap-offers/outlook'),
  });
}

export function useRefreshSwaps(): () => Promise<void> {
  const client = useQueryClient();
  return () => client.invalidateQueries({ queryKey: SWAPS_KEY });
}

export function useSaveOffer(): Write<OfferInput, OwnOffer> {
  return useWrite(input => api.put<OwnOffer>(MINE, input), [SWAPS_KEY]);
}

/** Making it active also renews it. */
export function useSetOfferStatus(): Write<OfferStatus, OwnOffer> {
  return useWrite(status => api.patch<OwnOffer>(MINE, { status }), [SWAPS_KEY]);
}
