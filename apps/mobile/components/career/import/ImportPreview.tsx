import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RecordType } from '@trayecto/domain/career/record';
import { totalServiceDays } from '@trayecto/domain/career/serviceDays';
import { ChoiceField } from '@/components/fields/ChoiceField';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EvenRow } from '@/components/ui/EvenRow';
import { Figure } from '@/components/ui/Figures';
import { Icon } from '@/components/ui/Icon';
import { layout, Row } from '@/components/ui/Layout';
import type { CareerImport, ImportDraft } from '@/hooks/useCareerImport';
import { useToday } from '@/hooks/useToday';
import { counted, formatDays } from '@/utils/careerText';
import { formatCount } from '@/utils/format';
import { CareerList } from '../CareerList';
import { RecordLine } from '../RecordLine';
import { typeOptions } from '../recordTypes';

const TONES = { added: 'accent', updated: 'info', skipped: 'muted' } as const;
const OUTCOMES = ['added', 'updated', 'skipped'] as const;

interface ImportPreviewProps {
  draft: ImportDraft;
  importing: CareerImport;
}

export function ImportPreview({
  draft: { source, preview, types = preview.tables.map(table => table.type) },
  importing: { read, discard, isReading, isSaving },
}: ImportPreviewProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const days = useMemo(
    () => totalServiceDays(preview.records, today),
    [preview, today]
  );

  function retype(table: number, type: RecordType): void {
    if (isReading || isSaving || type === types[table]) return;
    const changed = types.map((old, index) => (index === table ? type : old));
    void read({ source, types: changed });
  }

  return (
    <CareerList
      data={preview.records}
      renderItem={({ item }) => (
        <RecordLine
          record={item}
          aside={
            <Badge
              label={t(`career.import.outcome.${item.outcome}`)}
              tone={TONES[item.outcome]}
            />
          }
        />
      )}
      header={
        <>
          <Card>
            <Row>
              <Icon name="file-document-outline" tone="muted" />
              <AppText variant="strong" numberOfLines={2} style={layout.fill}>
                {'file' in source
                  ? source.file.name
                  : t('career.import.pasted')}
              </AppText>
              <Button
                kind="text"
                label={t('career.import.another')}
                onPress={discard}
                disabled={isReading || isSaving}
              />
            </Row>
            <EvenRow>
              {OUTCOMES.map(outcome => (
                <Figure
                  key={outcome}
                  tone={TONES[outcome]}
                  value={formatCount(preview[outcome])}
                  label={t(`career.import.${outcome}`, {
                    count: preview[outcome],
                  })}
                />
              ))}
            </EvenRow>
            <AppText variant="small" tone={days ? 'muted' : 'warning'} center>
              {days
                ? t('career.import.days', { days: formatDays(days) })
                : t('career.record.doesNotCount')}
            </AppText>
          </Card>
          {preview.tables.map(({ count }, table) => (
            <ChoiceField
              key={table}
              label={t('career.import.table', counted(count))}
              options={typeOptions('types')}
              value={types[table]}
              onChange={type => retype(table, type)}
            />
          ))}
        </>
      }
    />
  );
}
