import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HolidayForm } from '@/components/calendar/HolidayForm';
import { useAddHoliday } from '@/hooks/useHolidays';

export default function NewHolidayScreen(): ReactElement {
  const { t } = useTranslation();
  const { province } = useLocalSearchParams<{ province?: string }>();
  return (
    <HolidayForm
      title={t('calendar.editor.add')}
      province={province}
      onSave={useAddHoliday().submit}
    />
  );
}
