import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type {
  BulletinKind,
  Review,
  ReviewResult,
} from '@trayecto/domain/bulletins/bulletin';
import type { CallPatch } from '@trayecto/domain/bulletins/call';
import type { NewsPatch } from '@trayecto/domain/bulletins/news';
import type { SourceStatus } from '@trayecto/domain/bulletins/source';
import { api } from '@/services/api';
import type { Bulletins } from './useBulletins';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { useWrite, type Write } from './useWrite';

export function useDrafts<Kind extends BulletinKind>(
  kind: Kind
): PagedQuery<Bulletins[Kind]> {
  return usePagedQuery({
    key: [kind, 'drafts'],
    url: `/${kind}`,
    params: { status: 'draft' },
  });
}

/** Without an id, it writes a new one. */
export function useSaveBulletin(
  kind: BulletinKind,
  id?: string
): Write<CallPatch | NewsPatch, void> {
  return useWrite(
    input =>
      id ? api.patch(`/${kind}/${id}`, input) : api.post(`/${kind}`, input),
    [[kind]]
  );
}

export function useReview(kind: BulletinKind): Write<Review, ReviewResult> {
  return useWrite(
    review => api.post<ReviewResult>(`/${kind}/review`, review),
    [[kind]]
  );
}

export function useSources(): UseQueryResult<SourceStatus[]> {
  return useQuery({
    queryKey: ['sources'],
    queryFn: async () =>
      (await api.get<{ items: SourceStatus[] }>('/sources')).items,
  });
}
