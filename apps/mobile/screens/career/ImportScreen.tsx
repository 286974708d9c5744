import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { pastedTableSchema } from '@trayecto/domain/career/import';
import { ImportPreview } from '@/components/career/import/ImportPreview';
import { ImportSources } from '@/components/career/import/ImportSources';
import { FieldError } from '@/components/fields/FieldError';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useCareerImport, type ImportDraft } from '@/hooks/useCareerImport';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { toast } from '@/services/feedback';
import { showHistory } from '@/utils/careerNavigation';
import { counted } from '@/utils/careerText';

export default function ImportScreen(): ReactElement {
  const { t } = useTranslation();
  const importing = useCareerImport();
  const paste = useSchemaForm(pastedTableSchema, { text: '' });
  const { draft, error, isReading, isSaving } = importing;
  const count = draft ? draft.preview.added + draft.preview.updated : 0;
  useLeaveGuard(draft ? count > 0 && !isSaving : paste.values.text !== '');

  async function save(confirmed: ImportDraft): Promise<void> {
    const saved = await importing.save(confirmed);
    if (!saved) return;
    toast(t('career.import.saved', counted(saved.added + saved.updated)));
    showHistory();
  }

  if (!draft)
    return (
      <Screen title={t('career.import.title')}>
        <ImportSources importing={importing} paste={paste} />
      </Screen>
    );

  return (
    <Screen
      title={t('career.import.preview')}
      scroll={false}
      footer={
        <>
          <FieldError message={error} />
          <Button
            label={
              count
                ? t('career.import.confirm', counted(count))
                : t('career.import.nothingNew')
            }
            onPress={() => void save(draft)}
            disabled={count === 0}
            loading={isReading || isSaving}
            needsNetwork
          />
        </>
      }
    >
      <ImportPreview draft={draft} importing={importing} />
    </Screen>
  );
}
