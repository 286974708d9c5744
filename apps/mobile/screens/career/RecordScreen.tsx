import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ServiceRecord } from '@trayecto/domain/career/record';
import { RecordActions } from '@/components/career/record/RecordActions';
import { RecordFrame } from '@/components/career/record/RecordFrame';
import { RecordHeadline } from '@/components/career/record/RecordHeadline';
import { RecordStanding } from '@/components/career/record/RecordStanding';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { withoutCode } from '@/utils/careerText';

function EditButton({
  record: { id, source, note },
}: {
  record: ServiceRecord;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      kind="outlined"
      icon="pencil-outline"
      label={
        source === 'manual'
          ? t('common.edit')
          : t(`career.record.${note ? 'editNote' : 'addNote'}`)
      }
      onPress={() =>
        router.push({ pathname: '/career/[id]/edit', params: { id } })
      }
      needsNetwork
    />
  );
}

export default function RecordScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <RecordFrame>
      {(record, career) => (
        <Screen
          title={t('career.record.title')}
          footer={<EditButton record={record} />}
        >
          <Column gap="xs">
            <RecordHeadline record={record} career={career} isLarge />
          </Column>
          <RecordStanding record={record} career={career} />
          <Card>
            {withoutCode(record.schoolName) !== record.schoolName && (
              <DetailRow
                label={t('career.record.school')}
                value={record.schoolName}
              />
            )}
            <DetailRow
              label={t('career.record.locality')}
              value={record.locality}
            />
            <DetailRow label={t('common.specialty')} value={record.specialty} />
            <DetailRow label={t('career.record.note')} value={record.note} />
            <DetailRow
              label={t('career.record.sourceLabel')}
              value={t(`career.record.source.${record.source}`)}
            />
          </Card>
          <RecordActions record={record} />
        </Screen>
      )}
    </RecordFrame>
  );
}
