import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Day } from '@trayecto/domain/common/day';
import type { Route } from '@trayecto/domain/rides/route';
import { neighbourDay } from '@trayecto/domain/rides/timetable';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Column, layout, Row } from '@/components/ui/Layout';
import { useToday } from '@/hooks/useToday';
import { capitalise, formatWeekday } from '@/utils/format';
import { TripBadges } from '../TripBadges';

export interface DayChoiceProps {
  route: Route;
  /** It runs ahead of `route.date` while that day's seats load. */
  date: Day;
  onDateChange: (date: Day) => void;
}

/** Steps through the days that the route runs, and shows the chosen one's seats. */
export function DayChoice({
  route,
  date,
  onDateChange,
}: DayChoiceProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const previous = neighbourDay(route, date, -1);
  return (
    <Column gap="xs">
      <Row>
        <AppText variant="strong" aria-live="polite" style={layout.fill}>
          {capitalise(formatWeekday(date))}
        </AppText>
        <IconButton
          icon="chevron-left"
          tone={previous < today ? 'muted' : 'accent'}
          label={t('rides.route.previousDay')}
          disabled={previous < today}
          onPress={() => onDateChange(previous)}
        />
        <IconButton
          icon="chevron-right"
          tone="accent"
          label={t('rides.route.nextDay')}
          onPress={() => onDateChange(neighbourDay(route, date, 1))}
        />
      </Row>
      {route.date === date && route.trips.length > 0 ? (
        <TripBadges trips={route.trips} />
      ) : (
        <AppText variant="small" tone="muted">
          {t(route.date === date ? 'rides.route.noTrips' : 'common.loading')}
        </AppText>
      )}
    </Column>
  );
}
