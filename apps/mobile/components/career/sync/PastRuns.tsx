import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SyncRun } from '@trayecto/domain/career/sync';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { InsetGroup } from '@/components/ui/InsetGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useSyncRuns } from '@/hooks/useSyncRuns';
import { outcomeOf } from '@/services/portalSync';
import { openRecord } from '@/utils/careerNavigation';
import { formatInstant } from '@/utils/format';
import { SyncChanges, SyncTallies } from './SyncChanges';
import { SYNC_LOOK, syncDigest } from './syncDigest';

export function PastRuns(): ReactElement | null {
  const { t } = useTranslation();
  const runs = useSyncRuns();
  const [opened, setOpened] = useState<SyncRun | null>(null);
  if (!runs.data?.length) return null;
  return (
    <>
      <InsetGroup title={t('career.sync.past')}>
        {runs.data.map(run => {
          const { icon, tone } = SYNC_LOOK[run.status];
          return (
            <ListRow
              key={run.id}
              leading={<Icon name={icon} tone={tone} />}
              title={syncDigest(
                outcomeOf(run) ?? { status: 'running', stage: run.stage }
              )}
              description={formatInstant(run.startedAt)}
              onPress={run.changes.length ? () => setOpened(run) : undefined}
            />
          );
        })}
      </InsetGroup>
      {runs.hasNextPage && (
        <Button
          kind="text"
          label={t('common.loadMore')}
          onPress={() => void runs.fetchNextPage()}
          loading={runs.isFetchingNextPage}
          needsNetwork
        />
      )}
      {opened && (
        <Sheet
          isOpen
          title={formatInstant(opened.startedAt)}
          onClose={() => setOpened(null)}
        >
          <SyncTallies report={opened} />
          <SyncChanges
            report={opened}
            onOpen={id => {
              setOpened(null);
              openRecord(id);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
