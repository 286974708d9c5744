import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Booking, RideRole } from '@trayecto/domain/rides/booking';
import { allowedStates } from '@trayecto/domain/rides/bookingStates';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { useChangeBooking } from '@/hooks/useBookings';
import { confirm } from '@/services/feedback';

export function BookingActions({
  booking,
  role,
}: {
  booking: Booking;
  role: RideRole;
}): ReactElement | null {
  const { t } = useTranslation();
  const change = useChangeBooking(booking.id);
  if (allowedStates(booking, role, new Date()).length === 0) return null;

  async function cancel(): Promise<void> {
    const isSure = await confirm({
      title: t('rides.booking.cancelTitle'),
      message: t('rides.booking.cancelMessage', {
        name: booking.driverName ?? '',
      }),
      confirmLabel: t('rides.booking.cancel'),
      cancelLabel: t('rides.booking.keep'),
      destructive: true,
    });
    if (isSure) change.run('cancelled');
  }

  const write = { disabled: change.isPending, needsNetwork: true };
  return (
    <Row wrap>
      {role === 'driver' ? (
        <>
          <Button
            {...write}
            label={t('rides.booking.accept')}
            onPress={() => change.run('accepted')}
          />
          <Button
            {...write}
            kind="outlined"
            label={t('rides.booking.decline')}
            onPress={() => change.run('declined')}
          />
        </>
      ) : (
        <Button
          {...write}
          kind="outlined"
          label={t('rides.booking.cancel')}
          onPress={cancel}
        />
      )}
    </Row>
  );
}
