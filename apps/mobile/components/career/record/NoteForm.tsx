import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  recordPatchSchema,
  type ServiceRecord,
} from '@trayecto/domain/career/record';
import { TextField } from '@/components/fields/TextField';
import { FormScreen } from '@/components/ui/FormScreen';
import { InsetGroup } from '@/components/ui/InsetGroup';
import { useEditRecord } from '@/hooks/useCareer';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { toast } from '@/services/feedback';
import { goBack } from '@/utils/navigation';
import { RecordLine } from '../RecordLine';

const noteSchema = recordPatchSchema.pick({ note: true });

/** All that can be edited in a synced record. */
export function NoteForm({ record }: { record: ServiceRecord }): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(noteSchema, { note: record.note ?? '' });
  const edit = useEditRecord(record.id);
  return (
    <FormScreen
      title={t('career.record.note')}
      form={form}
      onSubmit={form.handle(async input => {
        await edit.submit(input);
        toast(t('career.record.noteSaved'));
        goBack();
      })}
    >
      <InsetGroup>
        <RecordLine record={record} />
      </InsetGroup>
      <TextField
        label={t('career.record.note')}
        hint={t('career.record.noteHint')}
        multiline
        autoFocus
        {...form.field('note')}
      />
    </FormScreen>
  );
}
