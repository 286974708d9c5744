import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BookingCard } from '@/components/rides/BookingCard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useBookings } from '@/hooks/useBookings';

export default function MyBookingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('rides.booking.title')} scroll={false}>
      <PagedList
        query={useBookings('passenger')}
        keyOf={booking => booking.id}
        renderItem={booking => (
          <BookingCard booking={booking} role="passenger" />
        )}
        empty={
          <EmptyState
            icon="seat-passenger"
            title={t('rides.booking.empty')}
            message={t('rides.booking.emptyMessage')}
          >
            <Button
              label={t('rides.find')}
              onPress={() => router.dismissTo('/rides')}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
