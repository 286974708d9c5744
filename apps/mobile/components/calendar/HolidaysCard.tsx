import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { nextHoliday } from '@trayecto/domain/calendar/daysOff';
import { dayParts } from '@trayecto/domain/common/day';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column, layout } from '@/components/ui/Layout';
import { QueryView } from '@/components/ui/QueryView';
import { LinesSkeleton } from '@/components/ui/Skeleton';
import { useProfile } from '@/hooks/useAccount';
import { useComingHolidays } from '@/hooks/useHolidays';
import { useToday } from '@/hooks/useToday';
import { space } from '@/theme/tokens';
import { calendarDay } from '@/utils/calendar';
import { DayCell } from './DayCell';
import { HolidayBlock } from './HolidayBlock';
import { WeekdayNames, weekFrom } from './WeekdayNames';

export function HolidaysCard(): ReactElement {
  const { t } = useTranslation();
  const { province, municipality } = useProfile();
  const today = useToday();
  const { query, holidays } = useComingHolidays(province, dayParts(today)[0]);
  const next = nextHoliday(holidays, municipality, today);
  return (
    <Card
      icon="calendar-month-outline"
      title={t('calendar.next')}
      onPress={() => router.push('/calendar')}
    >
      <QueryView query={query} skeleton={<LinesSkeleton />}>
        {() => (
          <>
            {next ? (
              <HolidayBlock holiday={next} />
            ) : (
              <AppText tone="muted">{t('calendar.noNext')}</AppText>
            )}
            <Column
              gap="xs"
              role="group"
              aria-label={t('calendar.week')}
              style={styles.week}
            >
              <WeekdayNames first={today} />
              <View style={layout.row}>
                {weekFrom(today).map(day => (
                  <Column key={day} fill>
                    <DayCell
                      {...calendarDay(holidays, municipality, day)}
                      elsewhere={[]}
                      isToday={day === today}
                      onPress={() => router.push(`/calendar?day=${day}`)}
                    />
                  </Column>
                ))}
              </View>
            </Column>
          </>
        )}
      </QueryView>
    </Card>
  );
}

// Into the card's padding, so that seven thumbs fit on a small phone.
const styles = StyleSheet.create({ week: { marginHorizontal: -space.sm } });
