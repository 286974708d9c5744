import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type {
  Holiday,
  HolidayYear,
  LocalHoliday,
} from '@trayecto/domain/calendar/holiday';
import { api } from '@/services/api';
import { KEPT_OFFLINE } from '@/services/queryCache';
import { useWrite, type Write } from './useWrite';

const HOLIDAYS_KEY = ['holidays'];

/** Holidays seldom change, so what merely shows them in passing asks seldom. */
const SELDOM = { staleTime: 60 * 60_000 };

export function useHolidayYear(
  province: string,
  year: number,
  freshness?: typeof SELDOM
): UseQueryResult<HolidayYear> {
  return useQuery({
    queryKey: [...HOLIDAYS_KEY, province, year],
    queryFn: () => api.get<HolidayYear>('/holidays', { province, year }),
    ...KEPT_OFFLINE,
    ...freshness,
  });
}

/** This year and the next, which the dashboard thereby stores for offline use. */
export function useComingHolidays(
  province: string,
  year: number
): { query: UseQueryResult<HolidayYear>; holidays: Holiday[] } {
  const query = useHolidayYear(province, year, SELDOM);
  const next = useHolidayYear(province, year + 1, SELDOM);
  return { query, holidays: itemsOf(query, next) };
}

/** A year with its neighbours, into which a long weekend may run. */
export function useHolidaysAround(
  province: string,
  year: number
): { query: UseQueryResult<HolidayYear>; holidays: Holiday[] } {
  const previous = useHolidayYear(province, year - 1, SELDOM);
  const query = useHolidayYear(province, year);
  const next = useHolidayYear(province, year + 1, SELDOM);
  return { query, holidays: itemsOf(previous, query, next) };
}

function itemsOf(...years: UseQueryResult<HolidayYear>[]): Holiday[] {
  return years.flatMap(year => year.data?.items ?? []);
}

export function useAddHoliday(): Write<LocalHoliday, void> {
  return useWrite(input => api.post('/holidays', input), [HOLIDAYS_KEY]);
}

export function useCorrectHoliday(id: string): Write<LocalHoliday, void> {
  return useWrite(input => api.patch(`/holidays/${id}`, input), [HOLIDAYS_KEY]);
}

export function useRemoveHoliday(id: string): Write<void, void> {
  return useWrite(() => api.delete(`/holidays/${id}`), [HOLIDAYS_KEY]);
}
