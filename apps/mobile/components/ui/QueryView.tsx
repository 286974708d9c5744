import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/hooks/useIsOnline';
import { ApiError, errorMessage } from '@/services/apiError';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { CardsSkeleton } from './Skeleton';

interface PlaceholderProps {
  query: Pick<UseQueryResult, 'error'> & { refetch: () => unknown };
  skeleton?: ReactNode;
}

/** Stands in for data that is not there: offline, failed or still loading. */
export function QueryPlaceholder({
  query,
  skeleton = <CardsSkeleton />,
}: PlaceholderProps): ReactNode {
  const { t } = useTranslation();
  if (!useIsOnline())
    return (
      <EmptyState
        icon="cloud-off-outline"
        title={t('common.offline')}
        message={t('common.offlineEmpty')}
      />
    );
  if (!query.error) return skeleton;
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('common.loadFailed')}
      message={errorMessage(query.error)}
    >
      <Button
        kind="outlined"
        label={t('common.retry')}
        onPress={() => query.refetch()}
      />
    </EmptyState>
  );
}

interface QueryViewProps<Data> extends PlaceholderProps {
  query: PlaceholderProps['query'] & { data: Data | undefined };
  children: (data: Data) => ReactNode;
}

/** Keeps showing the last good data after a failure, unless the thing is gone. */
export function QueryView<Data>({
  query,
  skeleton,
  children,
}: QueryViewProps<Data>): ReactElement {
  const isGone = query.error instanceof ApiError && query.error.status === 404;
  if (query.data === undefined || isGone)
    return <QueryPlaceholder query={query} skeleton={skeleton} />;
  return <>{children(query.data)}</>;
}
