import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ServiceRecord } from '@trayecto/domain/career/record';
import { NoteForm } from '@/components/career/record/NoteForm';
import { RecordForm } from '@/components/career/record/RecordForm';
import { RecordFrame } from '@/components/career/record/RecordFrame';
import { useEditRecord } from '@/hooks/useCareer';

function ManualForm({ record }: { record: ServiceRecord }): ReactElement {
  const { t } = useTranslation();
  const edit = useEditRecord(record.id);
  return (
    <RecordForm
      title={t('career.record.editTitle')}
      initial={record}
      onSave={edit.submit}
    />
  );
}

export default function EditRecordScreen(): ReactElement {
  return (
    <RecordFrame>
      {record =>
        record.source === 'manual' ? (
          <ManualForm record={record} />
        ) : (
          <NoteForm record={record} />
        )
      }
    </RecordFrame>
  );
}
