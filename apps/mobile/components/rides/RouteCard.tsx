import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { Direction, Route } from '@trayecto/domain/rides/route';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { capitalise, formatWeekday } from '@/utils/format';
import { RouteHeadline } from './RouteHeadline';
import { TripBadges } from './TripBadges';

interface RouteCardProps {
  route: Route;
  /** The one that was searched for. */
  direction?: Direction;
}

export function RouteCard({ route, direction }: RouteCardProps): ReactElement {
  const { id, date, trips } = route;
  const params = { id, date, ...(direction && { direction }) };
  return (
    <Card onPress={() => router.push({ pathname: '/rides/[id]', params })}>
      <RouteHeadline route={route} />
      <Column gap="xs">
        <AppText variant="label">{capitalise(formatWeekday(date))}</AppText>
        <TripBadges
          trips={trips.filter(
            trip => !direction || trip.direction === direction
          )}
        />
      </Column>
    </Card>
  );
}
