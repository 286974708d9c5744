import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { layout, Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { usePalette } from '@/hooks/usePalette';
import { radius, space } from '@/theme/tokens';
import type { Career } from '@/utils/career';
import { TotalFigures } from './TotalFigures';

const LINKS = [
  { href: '/career/time', icon: 'chart-bar', label: 'career.time.link' },
  {
    href: '/career/explanation',
    icon: 'calculator-variant-outline',
    label: 'career.explanation.title',
  },
] as const;

export function TotalCard({ career }: { career: Career }): ReactElement {
  const { t } = useTranslation();
  const { primary, surface } = usePalette();
  return (
    <View style={[styles.card, { backgroundColor: surface }]}>
      <View style={[styles.figures, { backgroundColor: primary }]}>
        <TotalFigures career={career} tone="onPrimary" />
      </View>
      <Row wrap gap="xs" style={styles.links}>
        {LINKS.map(({ href, icon, label }) => (
          <Touchable
            key={href}
            onPress={() => router.push(href)}
            style={[layout.row, styles.link]}
          >
            <Icon name={icon} size={18} tone="accent" />
            <AppText variant="label" tone="accent" style={layout.shrink}>
              {t(label)}
            </AppText>
          </Touchable>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.hero },
  figures: { padding: space.lg, borderRadius: radius.hero },
  links: { paddingHorizontal: space.sm },
  link: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    gap: space.xs,
  },
});
