import { createContext, use, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
// The package's index would bring its agenda, timeline and lists along.
import Calendar from 'react-native-calendars/src/calendar';
import { addDays, weekdayOf, type Day } from '@trayecto/domain/common/day';
import { Column } from '@/components/ui/Layout';
import { WeekdayNames } from './WeekdayNames';

type RenderDay = (day: Day) => ReactElement | null;

const MONDAY = 1;
const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1 };

// The library memoises its days, which only a context gets past.
const DayRenderer = createContext<RenderDay>(() => null);

function GridDay({
  date,
}: {
  date?: { dateString: Day };
}): ReactElement | null {
  return date ? use(DayRenderer)(date.dateString) : null;
}

const NoHeader = (): null => null;

interface MonthGridProps {
  month: Day;
  renderDay: RenderDay;
}

/** Only the library's layout is used, since its own labels are in English. */
export function MonthGrid({ month, renderDay }: MonthGridProps): ReactElement {
  return (
    <Column gap="xs">
      <WeekdayNames first={addDays(month, MONDAY - weekdayOf(month))} />
      <DayRenderer value={renderDay}>
        <Calendar
          key={month}
          current={month}
          firstDay={MONDAY}
          hideExtraDays
          customHeader={NoHeader}
          dayComponent={GridDay}
          theme={THEME}
          style={styles.grid}
        />
      </DayRenderer>
    </Column>
  );
}

const styles = StyleSheet.create({ grid: { paddingLeft: 0, paddingRight: 0 } });
