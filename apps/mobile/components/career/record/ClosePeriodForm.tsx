import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  END_BEFORE_START,
  type ServiceRecord,
} from '@trayecto/domain/career/record';
import { daySchema } from '@trayecto/domain/common/schemas';
import { z } from '@trayecto/domain/common/zod';
import { DateField } from '@/components/fields/DateField';
import { FieldError } from '@/components/fields/FieldError';
import { Button } from '@/components/ui/Button';
import { useAdjustPeriod } from '@/hooks/useCareer';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { toast } from '@/services/feedback';

interface ClosePeriodFormProps {
  record: ServiceRecord;
  onDone: () => void;
}

/** Gives an end to a period that the portal leaves open. */
export function ClosePeriodForm({
  record: { id, startDate },
  onDone,
}: ClosePeriodFormProps): ReactElement {
  const { t } = useTranslation();
  const adjust = useAdjustPeriod(id);
  const form = useSchemaForm(
    z.object({
      endDate: daySchema.refine(day => day >= startDate, END_BEFORE_START),
    }),
    { endDate: '' }
  );
  return (
    <>
      <DateField
        label={t('career.record.end')}
        min={startDate}
        {...form.field('endDate')}
      />
      <FieldError message={form.error} />
      <Button
        label={t('career.record.close')}
        onPress={form.handle(async ({ endDate }) => {
          await adjust.submit({ action: 'close', endDate });
          toast(t('career.review.adjusted.close'));
          onDone();
        })}
        loading={form.isSubmitting}
        needsNetwork
      />
    </>
  );
}
