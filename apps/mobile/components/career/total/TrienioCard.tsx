import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Trienio } from '@trayecto/domain/career/estimate';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { usePalette } from '@/hooks/usePalette';
import { radius, space } from '@/theme/tokens';
import {
  formatServiceTime,
  formatTrienio,
  trienioName,
} from '@/utils/careerText';

const TRIENIO_MONTHS = 36;

export function TrienioCard({ trienio }: { trienio: Trienio }): ReactElement {
  const { t } = useTranslation();
  const { primary, divider } = usePalette();
  const { years, months, days } = trienio.remaining;
  const served = 1 - (years * 12 + months + days / 30) / TRIENIO_MONTHS;
  return (
    <Card icon="medal-outline" title={t('career.time.nextTrienio')}>
      <AppText variant="strong" tone="accent">
        {trienio.date ? formatTrienio(trienio) : trienioName(trienio)}
      </AppText>
      <View aria-hidden style={[styles.bar, { backgroundColor: divider }]}>
        <View
          style={[
            styles.bar,
            { width: `${served * 100}%`, backgroundColor: primary },
          ]}
        />
      </View>
      <Column gap="xs">
        <AppText variant="small">
          {t('career.time.remaining', {
            time: formatServiceTime(trienio.remaining),
          })}
        </AppText>
        <AppText variant="caption" tone="muted">
          {t(`career.time.${trienio.date ? 'ifUnbroken' : 'notServing'}`)}
        </AppText>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { height: space.sm, borderRadius: radius.control },
});
