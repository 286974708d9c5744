import { useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { tripQuerySchema } from '@trayecto/domain/rides/route';
import { DriverView } from '@/components/rides/detail/DriverView';
import { PassengerView } from '@/components/rides/detail/PassengerView';
import { RouteFrame } from '@/components/rides/RouteFrame';
import { useProfile } from '@/hooks/useAccount';
import { RIDES_KEY, useRoute } from '@/hooks/useRoutes';

export default function RouteScreen(): ReactElement {
  const client = useQueryClient();
  const { uid } = useProfile();
  const { id, ...params } = useLocalSearchParams<{ id: string }>();
  const asked = tripQuerySchema.safeParse(params).data;
  const [date, setDate] = useState(asked?.date);
  const query = useRoute(id, date);
  return (
    <RouteFrame query={query}>
      {route => {
        const view = {
          route,
          date: date ?? route.date,
          onDateChange: setDate,
          onRefresh: () => client.invalidateQueries({ queryKey: RIDES_KEY }),
        };
        return route.driverUid === uid ? (
          <DriverView {...view} />
        ) : (
          <PassengerView {...view} wanted={asked?.direction} />
        );
      }}
    </RouteFrame>
  );
}
