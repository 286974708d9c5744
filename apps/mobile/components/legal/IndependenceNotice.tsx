import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SHORT_NOTICE } from '@trayecto/domain/legal/disclaimer';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/theme/tokens';

/** Stands wherever the app could be taken for official. */
export function IndependenceNotice(): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      role="link"
      onPress={() => router.push('/legal')}
      style={[layout.row, styles.notice]}
    >
      <Icon name="information-outline" size={18} tone="muted" />
      <AppText variant="caption" tone="muted" style={layout.fill}>
        {SHORT_NOTICE}{' '}
        <AppText variant="caption" tone="accent" style={styles.link}>
          {t('legal.learnMore')}
        </AppText>
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: { gap: space.sm },
  link: { textDecorationLine: 'underline' },
});
