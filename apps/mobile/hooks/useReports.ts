import type {
  ReportCase,
  ReportInput,
  ReportShelf,
  Verdict,
} from '@trayecto/domain/moderation/report';
import { api } from '@/services/api';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { useWrite, type Write } from './useWrite';

const REPORTS_KEY = ['reports'];

export function useFileReport(): Write<ReportInput, void> {
  return useWrite(input => api.post('/reports', input), [REPORTS_KEY]);
}

export function useReportCases(status: ReportShelf): PagedQuery<ReportCase> {
  return usePagedQuery({
    key: REPORTS_KEY,
    url: '/reports',
    params: { status },
  });
}

export function useDecideReport(id: string): Write<Verdict, void> {
  return useWrite(
    status => api.patch(`/reports/${id}`, { status }),
    [REPORTS_KEY]
  );
}
