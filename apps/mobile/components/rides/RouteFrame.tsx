import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Route } from '@trayecto/domain/rides/route';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryPlaceholder } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { hasCode } from '@/services/apiError';

interface RouteFrameProps {
  query: UseQueryResult<Route>;
  /** Draws the whole screen. */
  children: (route: Route) => ReactElement;
}

/** A screen about one route, which may be loading, out of reach or gone. */
export function RouteFrame({ query, children }: RouteFrameProps): ReactElement {
  const { t } = useTranslation();
  const isGone = hasCode(query.error, 'NOT_FOUND');
  if (query.data && !isGone) return children(query.data);
  return (
    <Screen title={t('rides.route.title')}>
      {isGone ? (
        <EmptyState
          icon="car-off"
          title={t('rides.route.gone')}
          message={t('rides.route.goneMessage')}
        />
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </Screen>
  );
}
