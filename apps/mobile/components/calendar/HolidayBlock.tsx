import type { ReactElement } from 'react';
import type { Holiday } from '@trayecto/domain/calendar/holiday';
import { AppText } from '@/components/ui/AppText';
import { Block } from '@/components/ui/Block';
import { useToday } from '@/hooks/useToday';
import { scopeText } from '@/utils/calendar';
import { capitalise, formatRelativeDay, formatWeekday } from '@/utils/format';
import { MARKS } from './marks';

export function HolidayBlock({ holiday }: { holiday: Holiday }): ReactElement {
  const today = useToday();
  const { date, name, scope } = holiday;
  return (
    <Block {...MARKS[scope]} title={name}>
      <AppText variant="small">
        {capitalise(formatWeekday(date))}
        {date >= today && ` · ${formatRelativeDay(date, today)}`}
      </AppText>
      <AppText variant="small" tone="muted">
        {scopeText(holiday)}
      </AppText>
    </Block>
  );
}
