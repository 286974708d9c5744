import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddWays } from '@/components/career/AddWays';
import { CareerActions } from '@/components/career/CareerActions';
import { SyncStatus } from '@/components/career/sync/SyncStatus';
import { Timeline } from '@/components/career/timeline/Timeline';
import { TotalCard } from '@/components/career/total/TotalCard';
import { TotalWarnings } from '@/components/career/total/TotalWarnings';
import { IndependenceNotice } from '@/components/legal/IndependenceNotice';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useCareer } from '@/hooks/useCareer';

export default function CareerScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useCareer();
  const career = query.data;
  const title = t('shell.tabs.career');

  if (!career?.recordCount)
    return (
      <Screen kind="tab" title={title} onRefresh={query.refetch}>
        <SyncStatus />
        <QueryView query={query}>
          {() => (
            <>
              <EmptyState
                icon="timeline-text-outline"
                title={t('career.add.empty')}
                message={t('career.add.intro')}
              />
              <AddWays title={t('career.add.title')} />
              <IndependenceNotice />
            </>
          )}
        </QueryView>
      </Screen>
    );

  return (
    <Screen kind="tab" title={title} actions={<CareerActions />} scroll={false}>
      <Timeline career={career} onRefresh={query.refetch}>
        <SyncStatus />
        <TotalCard career={career} />
        <TotalWarnings career={career} />
        <IndependenceNotice />
      </Timeline>
    </Screen>
  );
}
