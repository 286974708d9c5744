import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { daysOff } from '@trayecto/domain/calendar/daysOff';
import { longWeekends } from '@trayecto/domain/calendar/longWeekends';
import { provinceName } from '@trayecto/domain/catalogue/provinces';
import { dayParts, isDay, type Day } from '@trayecto/domain/common/day';
import { DayCell } from '@/components/calendar/DayCell';
import { DayList, MonthList } from '@/components/calendar/HolidayLists';
import { Legend } from '@/components/calendar/Legend';
import { LongWeekendList } from '@/components/calendar/LongWeekendList';
import { MonthGrid } from '@/components/calendar/MonthGrid';
import { MonthSwitch } from '@/components/calendar/MonthSwitch';
import { TownNotice } from '@/components/calendar/TownNotice';
import { IndependenceNotice } from '@/components/legal/IndependenceNotice';
import { AppText } from '@/components/ui/AppText';
import { Block } from '@/components/ui/Block';
import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/Layout';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useProfile } from '@/hooks/useAccount';
import { useHolidaysAround } from '@/hooks/useHolidays';
import { useToday } from '@/hooks/useToday';
import { calendarDay, monthOf } from '@/utils/calendar';

/** With `day`, it opens on that day's list. */
export default function CalendarScreen(): ReactElement {
  const { t } = useTranslation();
  const { province, municipality, municipalityName } = useProfile();
  const today = useToday();
  const { day: asked = '' } = useLocalSearchParams<{ day?: string }>();
  const [selected, select] = useState(isDay(asked) ? asked : null);
  const [month, setMonth] = useState(monthOf(selected ?? today));
  const [year] = dayParts(month);
  const { query, holidays } = useHolidaysAround(province, year);

  function showMonth(day: Day): void {
    setMonth(monthOf(day));
    select(null);
  }

  return (
    <Screen
      title={t('calendar.title')}
      onRefresh={query.refetch}
      actions={
        <IconButton
          icon="calendar-today"
          label={t('calendar.goToToday')}
          onPress={() => showMonth(today)}
        />
      }
    >
      <Column>
        <AppText variant="strong">
          {t('calendar.heading', { province: provinceName(province) })}
        </AppText>
        <AppText variant="caption" tone="muted">
          {t('calendar.notSchool')}
        </AppText>
      </Column>
      <MonthSwitch
        month={month}
        needsRoom={selected !== null}
        onChange={showMonth}
      />
      <QueryView query={query}>
        {({ items, hasOfficialTable }) => (
          <>
            {!hasOfficialTable && (
              <Block tone="warning" title={t('calendar.noTable', { year })}>
                {t('calendar.noTableHint')}
              </Block>
            )}
            <MonthGrid
              month={month}
              renderDay={day => (
                <DayCell
                  {...calendarDay(items, municipality, day)}
                  isToday={day === today}
                  isSelected={day === selected}
                  onPress={() => select(day === selected ? null : day)}
                />
              )}
            />
            <Legend town={municipalityName} />
            {selected ? (
              <DayList
                {...calendarDay(items, municipality, selected)}
                onClose={() => select(null)}
              />
            ) : (
              <MonthList month={month} daysOff={daysOff(items, municipality)} />
            )}
            {hasOfficialTable && (
              <>
                <TownNotice year={year} holidays={items} />
                <LongWeekendList
                  year={year}
                  weekends={longWeekends(holidays, municipality, year)}
                />
              </>
            )}
            <AppText variant="caption" tone="muted">
              {t('calendar.credit')}
            </AppText>
            <IndependenceNotice />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
