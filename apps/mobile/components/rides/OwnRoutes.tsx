import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Route } from '@trayecto/domain/rides/route';
import { Badge } from '@/components/ui/Badge';
import { InsetGroup } from '@/components/ui/InsetGroup';
import { ListRow } from '@/components/ui/ListRow';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { destinationOf, timesOf, weekdaysOf } from '@/utils/rideText';

export function OwnRoutes({
  query,
}: {
  query: PagedQuery<Route>;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <InsetGroup>
      {query.data?.map(route => (
        <ListRow
          key={route.id}
          title={destinationOf(route)}
          description={`${weekdaysOf(route)}\n${timesOf(route)}`}
          trailing={
            route.status === 'open' ? undefined : (
              <Badge tone="muted" label={t(`rides.status.${route.status}`)} />
            )
          }
          onPress={() =>
            router.push({ pathname: '/rides/[id]', params: { id: route.id } })
          }
        />
      ))}
      {query.hasNextPage && (
        <ListRow
          title={t('common.loadMore')}
          onPress={() => query.fetchNextPage()}
          needsNetwork
        />
      )}
    </InsetGroup>
  );
}
