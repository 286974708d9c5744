import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Direction } from '@trayecto/domain/rides/route';
import { legsOf } from '@trayecto/domain/rides/timetable';
import { Button } from '@/components/ui/Button';
import { Pills } from '@/components/ui/Pills';
import { Screen } from '@/components/ui/Screen';
import { useContact } from '@/hooks/useConversations';
import { RouteMap } from '../map/RouteMap';
import { DayChoice, type DayChoiceProps } from './DayChoice';
import { RequestBar } from './RequestBar';
import { RouteSummary } from './RouteSummary';
import { StopList } from './StopList';

interface PassengerViewProps extends DayChoiceProps {
  /** The direction that was searched for. */
  wanted?: Direction;
  onRefresh: () => Promise<unknown>;
}

export function PassengerView({
  wanted,
  onRefresh,
  ...day
}: PassengerViewProps): ReactElement {
  const { t } = useTranslation();
  const contact = useContact();
  const { route, date } = day;
  const [chosen, setChosen] = useState(wanted);
  const [stopId, setStopId] = useState<string>();

  const legs = route.trips.map(trip => trip.direction);
  const offered: Direction[] = legs.length > 1 ? [...legs, 'both'] : legs;
  const direction = offered.find(each => each === chosen) ?? offered.at(-1);
  const leg = legsOf(direction ?? route.direction)[0]!;
  const stop = route.stops.find(each => each.id === stopId) ?? route.stops[0]!;

  return (
    <Screen
      title={t('rides.route.title')}
      onRefresh={onRefresh}
      footer={
        direction && (
          <RequestBar
            route={route}
            date={date}
            direction={direction}
            stop={stop}
          />
        )
      }
    >
      <RouteSummary route={route} />
      {route.status !== 'closed' && <DayChoice {...day} />}
      {offered.length > 1 && (
        <Pills
          wrap
          label={t('rides.directionLabel')}
          options={offered.map(value => ({
            value,
            label: t(`rides.direction.${value}`),
          }))}
          value={direction}
          onChange={setChosen}
        />
      )}
      <StopList
        title={t(
          direction ? `rides.route.question.${leg}` : 'rides.route.stops'
        )}
        route={route}
        leg={leg}
        chosenId={stop.id}
        onChoose={direction && setStopId}
      />
      <RouteMap routes={[route]} />
      <Button
        kind="outlined"
        icon="message-text-outline"
        label={t('rides.write', { name: route.driverName })}
        loading={contact.isPending}
        onPress={() =>
          contact.open({ contextType: 'route', contextId: route.id })
        }
        needsNetwork
      />
    </Screen>
  );
}
