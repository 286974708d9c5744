import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Holiday } from '@trayecto/domain/calendar/holiday';
import { Block } from '@/components/ui/Block';
import { useProfile } from '@/hooks/useAccount';

interface TownNoticeProps {
  year: number;
  holidays: Holiday[];
}

/** Says why none of the year's local days is the teacher's. */
export function TownNotice({
  year,
  holidays,
}: TownNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { municipality, municipalityName: town } = useProfile();
  if (!town)
    return (
      <Block
        title={t('calendar.noTown')}
        onPress={() => router.push('/settings/profile')}
      >
        {t('calendar.noTownHint')}
      </Block>
    );
  if (holidays.some(day => day.municipality === municipality)) return null;
  return (
    <Block tone="warning">{t('calendar.noTownDays', { town, year })}</Block>
  );
}
