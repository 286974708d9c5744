import type {
  Booking,
  BookingInput,
  BookingState,
  RideRole,
} from '@trayecto/domain/rides/booking';
import { api } from '@/services/api';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { RIDES_KEY } from './useRoutes';
import { useWrite, type Write } from './useWrite';

/** From today onwards, soonest first; then the past. */
export function useBookings(role: RideRole): PagedQuery<Booking> {
  return usePagedQuery({
    key: [...RIDES_KEY, 'bookings'],
    url: '/bookings',
    params: { role },
    keptOffline: true,
  });
}

export function useRequestSeat(): Write<BookingInput, void> {
  return useWrite(input => api.post('/bookings', input), [RIDES_KEY]);
}

export function useChangeBooking(id: string): Write<BookingState, void> {
  return useWrite(
    state => api.patch(`/bookings/${id}`, { state }),
    [RIDES_KEY]
  );
}
