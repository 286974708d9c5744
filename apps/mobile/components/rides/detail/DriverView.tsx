import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { legsOf } from '@trayecto/domain/rides/timetable';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { RouteMap } from '../map/RouteMap';
import { DayChoice, type DayChoiceProps } from './DayChoice';
import { RouteEndings } from './RouteEndings';
import { RouteSummary } from './RouteSummary';
import { StopList } from './StopList';

interface DriverViewProps extends DayChoiceProps {
  onRefresh: () => Promise<unknown>;
}

export function DriverView({
  onRefresh,
  ...day
}: DriverViewProps): ReactElement {
  const { t } = useTranslation();
  const { route } = day;
  const isOpen = route.status !== 'closed';
  const edit = (): void =>
    router.push({ pathname: '/rides/edit', params: { id: route.id } });
  return (
    <Screen
      title={t('rides.route.title')}
      onRefresh={onRefresh}
      footer={
        isOpen && (
          <Button icon="pencil" label={t('rides.route.edit')} onPress={edit} />
        )
      }
    >
      <RouteSummary route={route} />
      {isOpen && <DayChoice {...day} />}
      <StopList
        title={t('rides.route.stops')}
        route={route}
        leg={legsOf(route.direction)[0]!}
      />
      <RouteMap routes={[route]} />
      <RouteEndings route={route} />
    </Screen>
  );
}
