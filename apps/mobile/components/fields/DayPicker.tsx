import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { isDay, type Day } from '@trayecto/domain/common/day';
import { DayCell } from '@/components/calendar/DayCell';
import { MonthGrid } from '@/components/calendar/MonthGrid';
import { MonthSwitch } from '@/components/calendar/MonthSwitch';
import { Column } from '@/components/ui/Layout';
import { useToday } from '@/hooks/useToday';
import { monthOf } from '@/utils/calendar';

interface DayPickerProps {
  /** Either may be half typed. */
  value: string;
  min?: string;
  onPick: (day: Day) => void;
}

export function DayPicker({
  value,
  min = '',
  onPick,
}: DayPickerProps): ReactElement {
  const today = useToday();
  const [month, setMonth] = useState(
    monthOf([value, min].find(isDay) ?? today)
  );
  return (
    <Column gap="sm" style={styles.picker}>
      <MonthSwitch month={month} onChange={setMonth} />
      <MonthGrid
        month={month}
        renderDay={day => (
          <DayCell
            day={day}
            own={[]}
            elsewhere={[]}
            isToday={day === today}
            isSelected={day === value}
            disabled={isDay(min) && day < min}
            onPress={() => onPick(day)}
          />
        )}
      />
    </Column>
  );
}

// Six weeks' worth, so that the arrows stay put from month to month.
const styles = StyleSheet.create({ picker: { minHeight: 350 } });
