import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { usePalette } from '@/hooks/usePalette';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column
      fill
      style={{
        justifyContent: 'center',
        backgroundColor: usePalette().background,
      }}
    >
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.loadFailed')}
        message={t('common.unexpected')}
      >
        <Button label={t('common.retry')} onPress={() => void retry()} />
      </EmptyState>
    </Column>
  );
}
