import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column } from '@/components/ui/Layout';
import { Skeleton } from '@/components/ui/Skeleton';
import { space } from '@/theme/tokens';

const WIDTHS = ['70%', '45%', '55%', '75%'] as const;

export function ThreadSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Column
      fill
      gap="md"
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.thread}
    >
      {WIDTHS.map((width, index) => (
        <View key={width} style={index % 2 === 1 && styles.mine}>
          <Skeleton width={width} height={40} />
        </View>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  thread: { justifyContent: 'flex-end', padding: space.md },
  mine: { alignItems: 'flex-end' },
});
