import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { specialtyName } from '@trayecto/domain/catalogue/bodies';
import { provinceName } from '@trayecto/domain/catalogue/provinces';
import type { OfferFilter } from '@trayecto/domain/swaps/finding';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, layout } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { useOutlook } from '@/hooks/useSwaps';
import { cappedCount } from '@/utils/swapText';
import { DemandMap } from './DemandMap';

/** Where the offers that want the teacher's province are, each a tap from its list. */
export function DemandCard({
  onFilter,
}: {
  onFilter: (filter: OfferFilter) => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const { basis, demand = [] } = useOutlook().data ?? {};
  if (!basis) return null;
  const { body, specialty, province: home } = basis;
  const names = {
    province: provinceName(home),
    specialty: specialtyName(body, specialty),
  };
  const title = t('swaps.outlook.mapTitle', names);
  return (
    <Card icon="map-outline" title={title}>
      <AppText variant="small" tone="muted">
        {t(
          demand.length ? 'swaps.outlook.mapCaption' : 'swaps.outlook.mapEmpty',
          names
        )}
      </AppText>
      <DemandMap home={home} demand={demand} label={title} />
      <Column>
        {demand.map(({ province, count }) => (
          <Touchable
            key={province}
            style={layout.row}
            onPress={() =>
              onFilter({ body, specialty, province, targetProvince: home })
            }
          >
            <AppText style={layout.fill}>{provinceName(province)}</AppText>
            <AppText variant="small" tone="muted">
              {t('swaps.outlook.offers', { count, n: cappedCount(count) })}
            </AppText>
            <Icon name="chevron-right" size={20} tone="muted" />
          </Touchable>
        ))}
      </Column>
    </Card>
  );
}
