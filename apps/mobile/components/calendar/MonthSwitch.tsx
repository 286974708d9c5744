import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Day } from '@trayecto/domain/common/day';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { layout, Row } from '@/components/ui/Layout';
import { monthOf } from '@/utils/calendar';
import { capitalise, formatDay } from '@/utils/format';

interface MonthSwitchProps {
  month: Day;
  onChange: (month: Day) => void;
}

export function MonthSwitch({
  month,
  onChange,
}: MonthSwitchProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row>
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
    </Row>
  );
}
