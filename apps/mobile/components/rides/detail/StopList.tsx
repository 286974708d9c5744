import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Leg, Route } from '@trayecto/domain/rides/route';
import { stopsInOrder } from '@trayecto/domain/rides/stops';
import { departureTime, timeAtStop } from '@trayecto/domain/rides/timetable';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { layout } from '@/components/ui/Layout';
import { InsetGroup } from '@/components/ui/InsetGroup';
import { Touchable } from '@/components/ui/Touchable';
import { space, TOUCH_TARGET } from '@/theme/tokens';

interface StopListProps {
  title: string;
  route: Route;
  leg: Leg;
  chosenId?: string;
  onChoose?: (stopId: string) => void;
}

/** The way back has only its departure's time: the school's distance is not known. */
export function StopList({
  title,
  route,
  leg,
  chosenId,
  onChoose,
}: StopListProps): ReactElement {
  const isReturn = leg === 'return';
  const stops = route.stops.map(({ id, label, offsetMin }) => ({
    id,
    label,
    time: isReturn ? '' : timeAtStop(route.departTime, offsetMin),
  }));
  const school = {
    id: '',
    label: route.schoolName,
    time: isReturn ? departureTime(route, leg) : '',
  };
  const iconOf = (id: string): IconName => {
    if (!id) return 'school-outline';
    if (!onChoose) return 'map-marker-outline';
    return id === chosenId ? 'radiobox-marked' : 'radiobox-blank';
  };
  return (
    <InsetGroup title={title}>
      {stopsInOrder([...stops, school], leg).map(({ id, label, time }) => (
        <Touchable
          key={id}
          role="radio"
          aria-checked={id === chosenId}
          onPress={id && onChoose ? () => onChoose(id) : undefined}
          style={[layout.row, styles.row]}
        >
          <Icon name={iconOf(id)} tone={id ? 'accent' : 'muted'} />
          <AppText style={layout.fill}>{label}</AppText>
          <AppText variant="label">{time}</AppText>
        </Touchable>
      ))}
    </InsetGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});
