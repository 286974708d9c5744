import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { todaysRides } from '@trayecto/domain/rides/today';
import { AppText } from '@/components/ui/AppText';
import { Block } from '@/components/ui/Block';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { QueryPlaceholder } from '@/components/ui/QueryView';
import { useBookings } from '@/hooks/useBookings';
import { useOwnRoutes } from '@/hooks/useRoutes';
import { useToday } from '@/hooks/useToday';
import { destinationOf, journeyOf, legAt } from '@/utils/rideText';
import { StateBadge } from './StateBadge';

export function TodaysRidesCard(): ReactElement {
  const { t } = useTranslation();
  const routes = useOwnRoutes();
  const received = useBookings('driver');
  const sent = useBookings('passenger');
  const missing = [routes, received, sent].find(query => !query.data);
  const rides = todaysRides(useToday(), {
    routes: routes.data ?? [],
    received: received.data ?? [],
    sent: sent.data ?? [],
  });
  const openInbox = (): void => router.push('/rides/mine');

  return (
    <Card
      icon="car"
      title={t('rides.today.title')}
      onPress={() => router.push('/rides')}
    >
      {missing && (
        <QueryPlaceholder
          query={missing}
          skeleton={<AppText tone="muted">{t('common.loading')}</AppText>}
        />
      )}
      {!missing && rides.length === 0 && (
        <AppText tone="muted">{t('rides.today.none')}</AppText>
      )}
      {rides.map(ride =>
        'booking' in ride ? (
          <Block
            key={ride.booking.id}
            title={legAt(ride.direction, ride.time)}
            onPress={() => router.push('/rides/bookings')}
          >
            <AppText variant="small">{journeyOf(ride.booking)}</AppText>
            <Row>
              <StateBadge state={ride.booking.state} />
            </Row>
          </Block>
        ) : (
          <Block
            key={ride.route.id + ride.direction}
            title={legAt(ride.direction, ride.time)}
            onPress={openInbox}
          >
            {`${destinationOf(ride.route)}\n${t('rides.today.passengers', { count: ride.passengers })}`}
          </Block>
        )
      )}
      {received.data?.some(booking => booking.state === 'pending') && (
        <Block
          tone="warning"
          title={t('rides.today.requests')}
          onPress={openInbox}
        />
      )}
    </Card>
  );
}
