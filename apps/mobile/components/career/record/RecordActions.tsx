import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ServiceRecord } from '@trayecto/domain/career/record';
import { isCounted } from '@trayecto/domain/career/serviceDays';
import { InsetGroup } from '@/components/ui/InsetGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useAdjustPeriod, useDeleteRecord } from '@/hooks/useCareer';
import { confirm, toast } from '@/services/feedback';
import { formatRecordDates, withoutCode } from '@/utils/careerText';
import { goBack } from '@/utils/navigation';
import { ClosePeriodForm } from './ClosePeriodForm';

export function RecordActions({
  record,
}: {
  record: ServiceRecord;
}): ReactElement {
  const { t } = useTranslation();
  const [isClosing, setClosing] = useState(false);
  const adjust = useAdjustPeriod(record.id);
  const deletion = useDeleteRecord();
  const isManual = record.source === 'manual';

  async function remove(): Promise<void> {
    const isSure = await confirm({
      title: t('career.record.deleteTitle'),
      message: t('career.record.deleteMessage', {
        school: withoutCode(record.schoolName),
        dates: formatRecordDates(record),
      }),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!isSure) return;
    deletion.run(record.id, () => {
      toast(t('career.record.deleted'));
      goBack();
    });
  }

  return (
    <>
      <InsetGroup>
        {isCounted(record) && !isManual && !record.endDate && (
          <ListRow
            icon="calendar-end"
            title={t('career.record.closeOn')}
            onPress={() => setClosing(true)}
            needsNetwork
          />
        )}
        {isCounted(record) && !record.adjustment && (
          <ListRow
            icon="calendar-remove-outline"
            title={t('career.record.leaveOut')}
            trailing={false}
            onPress={() =>
              adjust.run({ action: 'leave_out' }, () =>
                toast(t('career.review.adjusted.leave_out'))
              )
            }
            disabled={adjust.isPending}
            needsNetwork
          />
        )}
        {isManual && (
          <ListRow
            destructive
            icon="delete-outline"
            title={t('common.delete')}
            trailing={false}
            onPress={() => void remove()}
            disabled={deletion.isPending}
            needsNetwork
          />
        )}
      </InsetGroup>
      <Sheet
        title={t('career.record.closeOn')}
        isOpen={isClosing}
        onClose={() => setClosing(false)}
      >
        <ClosePeriodForm record={record} onDone={() => setClosing(false)} />
      </Sheet>
    </>
  );
}
