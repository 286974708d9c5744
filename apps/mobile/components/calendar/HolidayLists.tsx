import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Holiday } from '@trayecto/domain/calendar/holiday';
import type { Day } from '@trayecto/domain/common/day';
import { AppText } from '@/components/ui/AppText';
import { Block } from '@/components/ui/Block';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { monthOf, type CalendarDay } from '@/utils/calendar';
import { capitalise, formatDay, formatWeekday } from '@/utils/format';
import { HolidayBlock } from './HolidayBlock';
import { MARKS } from './marks';

const blocksOf = (holidays: Holiday[]): ReactElement[] =>
  holidays.map(holiday => <HolidayBlock key={holiday.id} holiday={holiday} />);

interface MonthListProps {
  month: Day;
  daysOff: Holiday[];
}

export function MonthList({ month, daysOff }: MonthListProps): ReactElement {
  const { t } = useTranslation();
  const inMonth = daysOff.filter(({ date }) => monthOf(date) === month);
  return (
    <Card title={t('calendar.ofMonth', { month: formatDay(month, 'MMMM') })}>
      {blocksOf(inMonth)}
      {inMonth.length === 0 && (
        <AppText tone="muted">{t('calendar.noneInMonth')}</AppText>
      )}
    </Card>
  );
}

export function DayList({
  day,
  own,
  elsewhere,
  onClose,
}: CalendarDay & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={capitalise(formatWeekday(day))}>
      {blocksOf(own)}
      {elsewhere.length > 0 && (
        <Block
          tone={MARKS.elsewhere.tone}
          title={t('calendar.elsewhere', { count: elsewhere.length })}
        >
          {elsewhere.map(({ locality }) => locality).join(' · ')}
        </Block>
      )}
      {own.length + elsewhere.length === 0 && (
        <AppText tone="muted">{t('calendar.noneOnDay')}</AppText>
      )}
      <Button kind="text" label={t('calendar.wholeMonth')} onPress={onClose} />
    </Card>
  );
}
