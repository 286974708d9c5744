import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePalette } from '@/hooks/usePalette';
import { tint } from '@/theme/palette';
import { space } from '@/theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { layout, Row } from './Layout';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const backgroundColor = tint(usePalette().warning);
  if (useIsOnline()) return null;
  return (
    <Row role="alert" style={[styles.banner, { backgroundColor }]}>
      <Icon name="cloud-off-outline" size={16} tone="warning" />
      <AppText variant="caption" tone="warning" style={layout.shrink}>
        {t('common.offlineBanner')}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
});
