import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SourceCard } from '@/components/editor/SourceCard';
import { AppText } from '@/components/ui/AppText';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useSources } from '@/hooks/useEditor';

export default function SourcesScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useSources();
  return (
    <Screen title={t('editor.sources.title')} onRefresh={query.refetch}>
      <AppText variant="small" tone="muted">
        {t('editor.sources.intro')}
      </AppText>
      <QueryView query={query}>
        {sources =>
          sources.map((source, index) => (
            <SourceCard key={index} source={source} />
          ))
        }
      </QueryView>
    </Screen>
  );
}
