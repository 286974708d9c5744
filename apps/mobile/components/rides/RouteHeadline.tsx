import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Route } from '@trayecto/domain/rides/route';
import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Layout';
import { useProfile } from '@/hooks/useAccount';
import { costOf, destinationOf, dotted, originOf } from '@/utils/rideText';

export function RouteHeadline({ route }: { route: Route }): ReactElement {
  const { t } = useTranslation();
  const driver =
    route.driverUid === useProfile().uid
      ? t('rides.youDrive')
      : t('rides.driver', { name: route.driverName });
  return (
    <Column gap="xs">
      <AppText variant="strong">{destinationOf(route)}</AppText>
      <AppText variant="small">{originOf(route)}</AppText>
      <AppText variant="small" tone="muted">
        {dotted(driver, costOf(route))}
      </AppText>
    </Column>
  );
}
