import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HolidayForm } from '@/components/calendar/HolidayForm';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useCorrectHoliday, useHolidayYear } from '@/hooks/useHolidays';

export default function EditHolidayScreen(): ReactElement {
  const { t } = useTranslation();
  const { id, province, year } =
    useLocalSearchParams<Record<'id' | 'province' | 'year', string>>();
  const query = useHolidayYear(province, Number(year));
  const correct = useCorrectHoliday(id);
  const title = t('calendar.editor.edit');

  // Held, because a holiday that moves to another day changes its id.
  const listed = query.data?.items.find(day => day.id === id);
  const [holiday, hold] = useState(listed);
  if (listed && !holiday) hold(listed);

  if (holiday)
    return (
      <HolidayForm
        title={title}
        province={province}
        holiday={holiday}
        onSave={correct.submit}
      />
    );
  return (
    <Screen title={title}>
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon="calendar-remove-outline"
            title={t('calendar.editor.gone')}
            message={t('calendar.editor.goneHint')}
          />
        )}
      </QueryView>
    </Screen>
  );
}
