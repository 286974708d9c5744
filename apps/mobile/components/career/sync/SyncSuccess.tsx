import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IndependenceNotice } from '@/components/legal/IndependenceNotice';
import { Block } from '@/components/ui/Block';
import { Card } from '@/components/ui/Card';
import { useCareer } from '@/hooks/useCareer';
import type { SyncReport } from '@/services/portalSync';
import { openRecord } from '@/utils/careerNavigation';
import { ReviewPrompt } from '../total/ReviewPrompt';
import { TotalFigures } from '../total/TotalFigures';
import { SyncChanges, SyncTallies } from './SyncChanges';
import { SYNC_LOOK, TALLIES } from './syncDigest';

export function SyncSuccess({ report }: { report: SyncReport }): ReactElement {
  const { t } = useTranslation();
  const career = useCareer().data;
  const hasChanged = TALLIES.some(tally => report[tally] > 0);
  const hasSynced = career?.records.some(record => record.source === 'sync');
  const ifUnchanged = hasSynced === false ? 'emptyPortal' : 'upToDate';
  return (
    <>
      <View role="alert">
        <Block {...SYNC_LOOK.ok} title={t('career.sync.status.ok')}>
          {hasChanged ? null : t(`career.sync.${ifUnchanged}`)}
        </Block>
      </View>
      <SyncTallies report={report} />
      {career && hasSynced && (
        <>
          <Card>
            <TotalFigures career={career} />
          </Card>
          <ReviewPrompt career={career} />
          <IndependenceNotice />
        </>
      )}
      <SyncChanges report={report} onOpen={openRecord} />
    </>
  );
}
