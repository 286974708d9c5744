import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Day } from '@trayecto/domain/common/day';
import { Column, layout } from '@/components/ui/Layout';
import { mondaysOf, monthOf } from '@/utils/calendar';
import { weekFrom, WeekdayNames } from './WeekdayNames';

interface MonthGridProps {
  month: Day;
  renderDay: (day: Day) => ReactElement;
}

export function MonthGrid({ month, renderDay }: MonthGridProps): ReactElement {
  const mondays = mondaysOf(month);
  return (
    <Column style={styles.grid}>
      <WeekdayNames first={mondays[0]!} />
      {mondays.map(monday => (
        <View key={monday} style={layout.row}>
          {weekFrom(monday).map(day => (
            <View key={day} style={layout.fill}>
              {monthOf(day) === month && renderDay(day)}
            </View>
          ))}
        </View>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ grid: { gap: 2 } });
