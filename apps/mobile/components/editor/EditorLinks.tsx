import { router } from 'expo-router';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import type { SourceStatus } from '@trayecto/domain/bulletins/source';
import { InsetGroup } from '@/components/ui/InsetGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useSources } from '@/hooks/useEditor';

const isFailing = ({ lastCheck }: SourceStatus): boolean =>
  lastCheck !== null && lastCheck.outcome !== 'ok';

function summaryOf(sources: SourceStatus[]): string {
  const count = sources.filter(isFailing).length;
  if (count > 0) return t('editor.sources.failing', { count });
  const isAnyOn = sources.some(source => source.address);
  return t(`editor.sources.${isAnyOn ? 'noFailures' : 'allOff'}`);
}

export function EditorLinks(): ReactElement {
  const sources = useSources().data;
  const hasFailures = sources?.some(isFailing);
  return (
    <InsetGroup>
      <ListRow
        icon={hasFailures ? 'alert-circle-outline' : 'rss'}
        title={t('editor.sources.title')}
        description={sources && summaryOf(sources)}
        destructive={hasFailures}
        onPress={() => router.push('/editor/sources')}
      />
      <ListRow
        icon="calendar-edit"
        title={t('editor.holidays')}
        onPress={() => router.push('/editor/holidays')}
      />
      <ListRow
        icon="flag-outline"
        title={t('editor.reports')}
        onPress={() => router.push('/editor/reports')}
      />
    </InsetGroup>
  );
}
