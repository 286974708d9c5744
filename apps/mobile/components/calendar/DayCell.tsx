import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { dayParts, weekdayOf } from '@trayecto/domain/common/day';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { usePalette } from '@/hooks/usePalette';
import { tint } from '@/theme/palette';
import { radius } from '@/theme/tokens';
import { scopeText, type CalendarDay } from '@/utils/calendar';
import { formatWeekday } from '@/utils/format';
import { MARKS } from './marks';

const MARK_SIZE = 14;
const FRIDAY = 5;

interface DayCellProps extends CalendarDay {
  isToday: boolean;
  isSelected?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function DayCell({
  day,
  own,
  elsewhere,
  isToday,
  isSelected,
  disabled,
  onPress,
}: DayCellProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const tone = own[0] && MARKS[own[0].scope].tone;
  const marks = own.map(({ scope }) => MARKS[scope]);
  if (!tone && elsewhere.length > 0) marks.push(MARKS.elsewhere);
  const label = [
    formatWeekday(day),
    isToday && t('common.today'),
    ...own.map(holiday => `${scopeText(holiday)}: ${holiday.name}`),
    elsewhere.length && t('calendar.elsewhere', { count: elsewhere.length }),
  ];
  const outline = isToday ? palette.outline : 'transparent';
  return (
    <Touchable
      aria-label={label.filter(Boolean).join('. ')}
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      disabled={disabled}
      style={[
        styles.cell,
        { borderColor: isSelected ? palette.primary : outline },
        tone && { backgroundColor: tint(palette[tone]) },
      ]}
    >
      <AppText
        variant={tone || isToday ? 'strong' : 'body'}
        tone={tone ?? (disabled || weekdayOf(day) > FRIDAY ? 'muted' : 'text')}
        maxFontSizeMultiplier={1.6}
      >
        {dayParts(day)[2]}
      </AppText>
      <View style={styles.marks}>
        {marks.map(mark => (
          <Icon
            key={mark.icon}
            name={mark.icon}
            tone={mark.tone}
            size={MARK_SIZE}
          />
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.control,
  },
  marks: { flexDirection: 'row', minHeight: MARK_SIZE + 2 },
});
