import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  recordInputSchema,
  type RecordInput,
} from '@trayecto/domain/career/record';
import { ChoiceField } from '@/components/fields/ChoiceField';
import { DateField } from '@/components/fields/DateField';
import { PlaceField } from '@/components/fields/PlaceField';
import { TextField } from '@/components/fields/TextField';
import { FormScreen } from '@/components/ui/FormScreen';
import { useProfile } from '@/hooks/useAccount';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { toast } from '@/services/feedback';
import { goBack } from '@/utils/navigation';
import { typeOptions } from '../recordTypes';

interface RecordFormProps {
  title: string;
  initial: RecordInput;
  schema?: typeof recordInputSchema;
  onSave: (input: RecordInput) => Promise<void>;
}

export function RecordForm({
  title,
  initial,
  schema = recordInputSchema,
  onSave,
}: RecordFormProps): ReactElement {
  const { t } = useTranslation();
  const { province } = useProfile();
  const form = useSchemaForm(schema, initial);
  const { type, startDate, endDate } = form.values;
  const end = form.field('endDate');
  // A termination is one day, unless it already has two.
  const isOneDay = type === 'termination' && !endDate;
  const optional = (label: string): string =>
    t('career.record.optional', { label });
  return (
    <FormScreen
      title={title}
      form={form}
      onSubmit={form.handle(async input => {
        await onSave(input);
        toast(t('career.record.saved'));
        goBack();
      })}
    >
      <ChoiceField
        label={t('career.record.type')}
        hint={t(
          `career.record.${type === 'service_period' ? 'counts' : 'doesNotCount'}`
        )}
        options={typeOptions('type')}
        {...form.field('type')}
      />
      <PlaceField
        label={t('career.record.school')}
        kind="school"
        province={province}
        {...form.field('schoolName')}
        onChange={(text, school) => {
          form.field('schoolName').onChange(text);
          if (school) form.field('locality').onChange(school.municipalityName);
        }}
      />
      <DateField
        label={t(`career.record.${isOneDay ? 'terminationDay' : 'start'}`)}
        {...form.field('startDate')}
      />
      {!isOneDay && (
        <DateField
          label={t('career.record.end')}
          hint={
            schema === recordInputSchema
              ? t('career.record.endHint')
              : undefined
          }
          min={startDate || undefined}
          onClear={() => end.onChange(null)}
          {...end}
        />
      )}
      <TextField
        label={optional(t('common.specialty'))}
        {...form.field('specialty')}
      />
      <TextField
        label={optional(t('career.record.locality'))}
        autoCapitalize="words"
        {...form.field('locality')}
      />
      <TextField
        label={optional(t('career.record.note'))}
        multiline
        {...form.field('note')}
      />
    </FormScreen>
  );
}
