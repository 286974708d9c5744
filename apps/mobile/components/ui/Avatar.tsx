import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { AppText } from './AppText';

interface AvatarProps {
  name: string;
  size?: number;
}

export function Avatar({ name, size = 44 }: AvatarProps): ReactElement {
  const backgroundColor = usePalette().primary;
  const [initial = ''] = name;
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor }]}
    >
      <AppText variant="title" tone="onPrimary" allowFontScaling={false}>
        {initial.toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { borderRadius: 999, alignItems: 'center', justifyContent: 'center' },
});
