import { t } from 'i18next';
import type { ReactElement } from 'react';
import type { LongWeekend } from '@trayecto/domain/calendar/longWeekends';
import { AppText } from '@/components/ui/AppText';
import { Block } from '@/components/ui/Block';
import { Card } from '@/components/ui/Card';
import { useToday } from '@/hooks/useToday';
import { monthOf } from '@/utils/calendar';
import { formatDay } from '@/utils/format';

const DAY_AND_MONTH = "d 'de' MMMM";

function spanText({ startDate, endDate }: LongWeekend): string {
  const isOneMonth = monthOf(startDate) === monthOf(endDate);
  return t('calendar.span', {
    from: formatDay(startDate, isOneMonth ? 'd' : DAY_AND_MONTH),
    to: formatDay(endDate, DAY_AND_MONTH),
  });
}

function lengthText({ dayCount: count, bridgeDay }: LongWeekend): string {
  return bridgeDay
    ? t('calendar.withBridge', { count, day: formatDay(bridgeDay, 'EEEE d') })
    : t('calendar.freeDays', { count });
}

interface LongWeekendListProps {
  year: number;
  weekends: LongWeekend[];
}

export function LongWeekendList({
  year,
  weekends,
}: LongWeekendListProps): ReactElement {
  const today = useToday();
  return (
    <Card icon="beach" title={t('calendar.longWeekends', { year })}>
      {weekends.map(weekend => {
        const isPast = weekend.endDate < today;
        const tone = weekend.needBridgeDay ? 'warning' : 'accent';
        return (
          <Block
            key={weekend.startDate + weekend.endDate}
            tone={isPast ? 'muted' : tone}
            title={spanText(weekend)}
          >
            {lengthText(weekend) + (isPast ? ` · ${t('calendar.past')}` : '')}
          </Block>
        );
      })}
      {weekends.length === 0 && (
        <AppText tone="muted">{t('calendar.noLongWeekends')}</AppText>
      )}
    </Card>
  );
}
