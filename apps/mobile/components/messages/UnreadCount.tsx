import { t } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { usePalette } from '@/hooks/usePalette';
import { font, radius } from '@/theme/tokens';

export const shortCount = (count: number): string =>
  count > 99 ? t('messages.manyUnread') : String(count);

export function UnreadCount({ count }: { count: number }): ReactElement {
  return (
    <View
      role="img"
      aria-label={t('messages.unread', { count })}
      style={[styles.dot, { backgroundColor: usePalette().primary }]}
    >
      <AppText variant="caption" tone="onPrimary" center style={styles.count}>
        {shortCount(count)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    minWidth: 20,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radius.hero,
  },
  count: { fontFamily: font.bold },
});
