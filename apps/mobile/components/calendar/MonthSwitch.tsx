import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Day } from '@trayecto/domain/common/day';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { layout } from '@/components/ui/Layout';
import { useBringToTop } from '@/components/ui/Scroller';
import { monthOf } from '@/utils/calendar';
import { capitalise, formatDay } from '@/utils/format';

interface MonthSwitchProps {
  month: Day;
  /** Scrolls the month to the top, to bring what is under it into view. */
  needsRoom?: boolean;
  onChange: (month: Day) => void;
}

export function MonthSwitch({
  month,
  needsRoom = false,
  onChange,
}: MonthSwitchProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View ref={useBringToTop(needsRoom)} style={layout.row}>
      <IconButton
        icon="chevron-left"
        label={t('calendar.previousMonth')}
        onPress={() => onChange(monthOf(month, -1))}
      />
      <AppText
        variant="title"
        role="heading"
        aria-live="polite"
        center
        style={layout.fill}
      >
        {capitalise(formatDay(month, "MMMM 'de' yyyy"))}
      </AppText>
      <IconButton
        icon="chevron-right"
        label={t('calendar.nextMonth')}
        onPress={() => onChange(monthOf(month, 1))}
      />
    </View>
  );
}
