import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Trip } from '@trayecto/domain/rides/route';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Layout';
import { dotted, legAt } from '@/utils/rideText';

/** A day's departures, each with its time and its free seats. */
export function TripBadges({ trips }: { trips: Trip[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row wrap>
      {trips.map(({ direction, time, freeSeats: count }) => (
        <Badge
          key={direction}
          tone={count > 0 ? 'success' : 'danger'}
          label={dotted(
            legAt(direction, time),
            t('rides.freeSeats', { count })
          )}
        />
      ))}
    </Row>
  );
}
