import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Booking, RideRole } from '@trayecto/domain/rides/booking';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Column, layout, Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { useContact } from '@/hooks/useConversations';
import { dotted, journeyOf, legAt, shortDay } from '@/utils/rideText';
import { BookingActions } from './BookingActions';
import { StateBadge } from './StateBadge';

interface BookingCardProps {
  booking: Booking;
  /** Who is looking at it. */
  role: RideRole;
}

export function BookingCard({ booking, role }: BookingCardProps): ReactElement {
  const { t } = useTranslation();
  const contact = useContact();
  const { routeId, date, direction } = booking;
  const isDriver = role === 'driver';
  const name = isDriver ? booking.passengerName : booking.driverName;
  const openRoute = (id: string) => (): void =>
    router.push({ pathname: '/rides/[id]', params: { id, date, direction } });
  return (
    <Card>
      <Row>
        <Touchable
          onPress={routeId ? openRoute(routeId) : undefined}
          style={layout.fill}
        >
          <Column gap="xs">
            <AppText variant="strong">
              {dotted(shortDay(date), legAt(direction, booking.pickupTime))}
            </AppText>
            <AppText variant="small">{journeyOf(booking)}</AppText>
            <Row wrap>
              <StateBadge state={booking.state} />
              {name && (
                <AppText variant="small" tone="muted" style={layout.shrink}>
                  {t(isDriver ? 'rides.passenger' : 'rides.driver', { name })}
                </AppText>
              )}
            </Row>
          </Column>
        </Touchable>
        {routeId && name && (
          <IconButton
            icon="message-text-outline"
            tone="accent"
            label={t('rides.write', { name })}
            disabled={contact.isPending}
            needsNetwork
            onPress={() =>
              contact.open({
                contextType: 'route',
                contextId: routeId,
                withUid: isDriver ? booking.passengerUid : undefined,
              })
            }
          />
        )}
      </Row>
      <BookingActions booking={booking} role={role} />
    </Card>
  );
}
