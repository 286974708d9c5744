import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isDay } from '@trayecto/domain/common/day';
import type { TripQuery } from '@trayecto/domain/rides/route';
import { RouteMap } from '@/components/rides/map/RouteMap';
import { RouteCard } from '@/components/rides/RouteCard';
import { SearchFields } from '@/components/rides/SearchFields';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { EvenRow } from '@/components/ui/EvenRow';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useRouteSearch } from '@/hooks/useRoutes';
import { useSearchPlace } from '@/hooks/useSearchPlace';

export default function RideSearchScreen(): ReactElement {
  const { t } = useTranslation();
  const where = useSearchPlace();
  const [trip, setTrip] = useState<TripQuery>({});
  // In a browser the day may be half typed.
  const date = trip.date && isDay(trip.date) ? trip.date : undefined;
  const routes = useRouteSearch({ ...where.filters, ...trip, date });
  return (
    <Screen title={t('rides.search.title')} scroll={false}>
      <PagedList
        query={routes}
        keyOf={route => route.id}
        renderItem={route => (
          <RouteCard route={route} direction={trip.direction} />
        )}
        header={
          <>
            <EvenRow>
              <Button
                kind="outlined"
                icon="seat-passenger"
                label={t('rides.booking.title')}
                onPress={() => router.push('/rides/bookings')}
              />
              <Button
                kind="outlined"
                icon="steering"
                label={t('rides.mine.title')}
                onPress={() => router.push('/rides/mine')}
              />
            </EvenRow>
            <SearchFields where={where} trip={trip} onTripChange={setTrip} />
            {routes.data?.length ? <RouteMap routes={routes.data} /> : null}
          </>
        }
        empty={
          <EmptyState
            icon="car"
            title={t('rides.search.empty')}
            message={t('rides.search.emptyMessage')}
          >
            <Button
              label={t('rides.publish')}
              onPress={() => router.push('/rides/edit')}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
