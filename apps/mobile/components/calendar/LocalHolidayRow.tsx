import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Holiday } from '@trayecto/domain/calendar/holiday';
import { dayParts } from '@trayecto/domain/common/day';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { useRemoveHoliday } from '@/hooks/useHolidays';
import { confirm, toast } from '@/services/feedback';
import { formatDay, formatWeekday } from '@/utils/format';

export function LocalHolidayRow({
  holiday,
}: {
  holiday: Holiday;
}): ReactElement {
  const { t } = useTranslation();
  const { id, date, name, province, locality } = holiday;
  const remove = useRemoveHoliday(id);
  const words = { day: formatDay(date), town: locality ?? '' };

  async function askToRemove(): Promise<void> {
    const isSure = await confirm({
      title: t('calendar.editor.removeTitle'),
      message: t('calendar.editor.removeMessage', words),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isSure)
      remove.run(undefined, () => toast(t('calendar.editor.removed')));
  }

  return (
    <Row gap="xs">
      <Column fill>
        <ListRow
          title={words.town}
          description={`${formatWeekday(date)} · ${name}`}
          onPress={() =>
            router.push({
              pathname: '/editor/holidays/[id]',
              params: { id, province, year: dayParts(date)[0] },
            })
          }
        />
      </Column>
      <IconButton
        icon="trash-can-outline"
        tone="danger"
        label={t('calendar.editor.remove', words)}
        disabled={remove.isPending}
        needsNetwork
        onPress={() => void askToRemove()}
      />
    </Row>
  );
}
