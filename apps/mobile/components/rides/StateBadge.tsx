import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BookingState } from '@trayecto/domain/rides/booking';
import { Badge } from '@/components/ui/Badge';
import type { Tone } from '@/theme/palette';

const TONES: Record<BookingState, Tone> = {
  pending: 'warning',
  accepted: 'success',
  declined: 'danger',
  cancelled: 'muted',
  expired: 'muted',
};

export function StateBadge({ state }: { state: BookingState }): ReactElement {
  const { t } = useTranslation();
  return (
    <Badge tone={TONES[state]} label={t(`rides.booking.state.${state}`)} />
  );
}
