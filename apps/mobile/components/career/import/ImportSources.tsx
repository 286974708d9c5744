import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { PastedTable } from '@trayecto/domain/career/import';
import { FieldError } from '@/components/fields/FieldError';
import { TextField } from '@/components/fields/TextField';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import type { CareerImport } from '@/hooks/useCareerImport';
import type { SchemaForm } from '@/hooks/useSchemaForm';
import { MAX_IMPORT_MB } from '@/services/careerImport';
import { space } from '@/theme/tokens';

interface ImportSourcesProps {
  importing: CareerImport;
  paste: SchemaForm<PastedTable, PastedTable>;
}

export function ImportSources({
  importing: { error, isReading, pickFile, read },
  paste,
}: ImportSourcesProps): ReactElement {
  const { t } = useTranslation();
  const [way, setWay] = useState<'file' | 'paste'>('file');
  const text = paste.field('text');
  return (
    <>
      <Card icon="file-upload-outline" title={t('career.import.file')}>
        <AppText variant="small" tone="muted">
          {t('career.import.fileHint', { size: MAX_IMPORT_MB })}
        </AppText>
        <FieldError message={way === 'file' ? error : undefined} />
        <Button
          label={t('career.import.pick')}
          onPress={() => {
            setWay('file');
            void pickFile();
          }}
          loading={isReading && way === 'file'}
          disabled={isReading}
          needsNetwork
        />
        <AppText variant="caption" tone="muted" center>
          {t('career.import.privacy')}
        </AppText>
      </Card>
      <Card icon="content-paste" title={t('career.import.paste')}>
        <TextField
          label={t('career.import.pasteLabel')}
          hint={t('career.import.pasteHint')}
          multiline
          autoCorrect={false}
          autoCapitalize="none"
          style={styles.table}
          {...text}
          error={text.error ?? (way === 'paste' ? error : undefined)}
        />
        <Button
          kind="outlined"
          label={t('career.import.read')}
          onPress={paste.handle(source => {
            setWay('paste');
            return read({ source });
          })}
          loading={isReading && way === 'paste'}
          disabled={isReading}
          needsNetwork
        />
      </Card>
    </>
  );
}

// A long table scrolls inside its field, so that the button stays in reach.
const styles = StyleSheet.create({
  table: { height: 120, paddingVertical: space.md, textAlignVertical: 'top' },
});
