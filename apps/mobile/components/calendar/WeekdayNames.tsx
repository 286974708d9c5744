import type { ReactElement } from 'react';
import { View } from 'react-native';
import { addDays, type Day } from '@trayecto/domain/common/day';
import { AppText } from '@/components/ui/AppText';
import { layout } from '@/components/ui/Layout';
import { formatDay } from '@/utils/format';

export const weekFrom = (first: Day): Day[] =>
  Array.from({ length: 7 }, (_, index) => addDays(first, index));

/** Screen readers skip it: each day's own label names its weekday. */
export function WeekdayNames({ first }: { first: Day }): ReactElement {
  return (
    <View aria-hidden style={layout.row}>
      {weekFrom(first).map(day => (
        <AppText
          key={day}
          variant="caption"
          tone="muted"
          center
          maxFontSizeMultiplier={1.6}
          style={layout.fill}
        >
          {formatDay(day, 'EEE')}
        </AppText>
      ))}
    </View>
  );
}
