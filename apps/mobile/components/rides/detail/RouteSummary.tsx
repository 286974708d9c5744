import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Route } from '@trayecto/domain/rides/route';
import { AppText } from '@/components/ui/AppText';
import { Block } from '@/components/ui/Block';
import { Card } from '@/components/ui/Card';
import { dotted, timesOf, weekdaysOf } from '@/utils/rideText';
import { RouteHeadline } from '../RouteHeadline';

export function RouteSummary({ route }: { route: Route }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {route.status === 'closed' && (
        <Block tone="warning" title={t('rides.route.closedTitle')}>
          {t('rides.route.closedMessage')}
        </Block>
      )}
      <Card>
        <RouteHeadline route={route} />
        <AppText variant="small">
          {dotted(
            weekdaysOf(route),
            t('rides.route.seats', { count: route.seats })
          )}
          {'\n'}
          {timesOf(route)}
        </AppText>
      </Card>
    </>
  );
}
