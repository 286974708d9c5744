import { useQuery } from '@tanstack/react-query';
import { t } from 'i18next';
import type {
  AdjustmentInput,
  CoverInput,
  CoverResult,
  RecordInput,
  RecordPatch,
  ServiceRecord,
} from '@trayecto/domain/career/record';
import { api } from '@/services/api';
import { KEPT_OFFLINE } from '@/services/queryCache';
import { saveFile } from '@/services/saveFile';
import { careerOf, type Career } from '@/utils/career';
import { useToday } from './useToday';
import { useWrite, type Write } from './useWrite';

export const RECORDS_KEY = ['service-records'];

const BOM = '\ufeff';

export interface CareerQuery {
  data: Career | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** The whole history: totals, filters and details then need no connection. */
export function useCareer(): CareerQuery {
  const today = useToday();
  const { data, error, refetch } = useQuery({
    queryKey: RECORDS_KEY,
    queryFn: async () =>
      (await api.get<{ items: ServiceRecord[] }>('/service-records/all')).items,
    ...KEPT_OFFLINE,
  });
  return { data: data && careerOf(data, today), error, refetch };
}

export function useAddRecord(): Write<RecordInput, void> {
  return useWrite(input => api.post('/service-records', input), [RECORDS_KEY]);
}

export function useEditRecord(id: string): Write<RecordPatch, void> {
  return useWrite(
    patch => api.patch(`/service-records/${id}`, patch),
    [RECORDS_KEY]
  );
}

export function useDeleteRecord(): Write<string, void> {
  return useWrite(id => api.delete(`/service-records/${id}`), [RECORDS_KEY]);
}

export function useAdjustPeriod(id: string): Write<AdjustmentInput, void> {
  return useWrite(
    input => api.post(`/service-records/${id}/adjustment`, input),
    [RECORDS_KEY]
  );
}

export function useCoverAppointments(): Write<CoverInput, CoverResult> {
  return useWrite(
    input => api.post<CoverResult>('/service-records/cover', input),
    [RECORDS_KEY]
  );
}

export function useExportCareer(): Write<void, void> {
  const day = useToday();
  return useWrite(async () => {
    const csv = await api.get<string>('/service-records/export');
    // Decoding may drop the mark, without which Excel garbles every accent.
    const marked = csv.startsWith(BOM) ? csv : BOM + csv;
    await saveFile(t('career.exportFile', { day }), marked, 'text/csv');
  });
}
