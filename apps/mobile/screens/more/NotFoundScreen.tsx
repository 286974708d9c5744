import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { goHome } from '@/utils/navigation';

export default function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('shell.appName')}>
      <EmptyState
        icon="map-marker-question-outline"
        title={t('shell.notFound')}
        message={t('shell.notFoundMessage')}
      >
        <Button label={t('shell.goHome')} onPress={goHome} />
      </EmptyState>
    </Screen>
  );
}
