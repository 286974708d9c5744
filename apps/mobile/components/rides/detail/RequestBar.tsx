import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Day } from '@trayecto/domain/common/day';
import { LIVE_STATES } from '@trayecto/domain/rides/bookingStates';
import type { Direction, Route, Stop } from '@trayecto/domain/rides/route';
import { legsOf } from '@trayecto/domain/rides/timetable';
import { FieldError } from '@/components/fields/FieldError';
import { Block } from '@/components/ui/Block';
import { Button } from '@/components/ui/Button';
import { useBookings, useRequestSeat } from '@/hooks/useBookings';
import { dotted, legAt } from '@/utils/rideText';

interface RequestBarProps {
  route: Route;
  date: Day;
  direction: Direction;
  stop: Stop;
}

/** The button that asks for a seat, or why there is no point in pressing it. */
export function RequestBar({
  route,
  date,
  direction,
  stop,
}: RequestBarProps): ReactElement {
  const { t } = useTranslation();
  const request = useRequestSeat();
  const legs = legsOf(direction);
  const held = useBookings('passenger').data?.filter(
    each =>
      each.date === date &&
      legs.includes(each.direction) &&
      LIVE_STATES.includes(each.state)
  );
  if (held?.length) {
    const isHere = held.every(each => each.routeId === route.id);
    return (
      <Block
        title={t(isHere ? 'rides.route.booked' : 'rides.route.bookedElsewhere')}
        onPress={() => router.push('/rides/bookings')}
      >
        {held
          .map(each =>
            dotted(
              legAt(each.direction, each.pickupTime),
              t(`rides.booking.state.${each.state}`)
            )
          )
          .join('\n')}
      </Block>
    );
  }

  const isFull =
    route.date === date &&
    route.trips.some(
      trip => legs.includes(trip.direction) && trip.freeSeats === 0
    );
  return (
    <>
      <FieldError message={isFull ? t('rides.route.noSeats') : undefined} />
      <Button
        label={t(`rides.route.request.${legs[0]!}`, { stop: stop.label })}
        disabled={isFull}
        loading={request.isPending}
        onPress={() =>
          request.run({ routeId: route.id, stopId: stop.id, date, direction })
        }
        needsNetwork
      />
    </>
  );
}
