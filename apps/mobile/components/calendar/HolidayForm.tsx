import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  localHolidaySchema,
  type Holiday,
  type LocalHoliday,
} from '@trayecto/domain/calendar/holiday';
import { DateField } from '@/components/fields/DateField';
import { MunicipalityField } from '@/components/fields/MunicipalityField';
import { TextField } from '@/components/fields/TextField';
import { FormScreen } from '@/components/ui/FormScreen';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { toast } from '@/services/feedback';
import { goBack } from '@/utils/navigation';

interface HolidayFormProps {
  title: string;
  /** Its towns are suggested first. */
  province?: string;
  holiday?: Holiday;
  onSave: (input: LocalHoliday) => Promise<void>;
}

export function HolidayForm({
  title,
  province,
  holiday,
  onSave,
}: HolidayFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(localHolidaySchema, {
    municipality: holiday?.municipality ?? null,
    date: holiday?.date ?? '',
    name: holiday?.name ?? '',
  });
  return (
    <FormScreen
      title={title}
      form={form}
      onSubmit={form.handle(async input => {
        await onSave(input);
        toast(t('calendar.editor.saved'));
        goBack();
      })}
    >
      <MunicipalityField
        label={t('calendar.editor.town')}
        name={holiday?.locality}
        province={province}
        {...form.field('municipality')}
      />
      <DateField label={t('calendar.editor.date')} {...form.field('date')} />
      <TextField label={t('calendar.editor.name')} {...form.field('name')} />
    </FormScreen>
  );
}
