import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { radius, space } from '@/theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout } from './Layout';
import { Touchable } from './Touchable';

interface CardProps {
  title?: string;
  icon?: IconName;
  /**
   * With a title, its row leads somewhere and the content may hold buttons.
   * Without one, the whole card does, and the content must hold none.
   */
  onPress?: () => void;
  children?: ReactNode;
}

export function Card({
  title,
  icon,
  onPress,
  children,
}: CardProps): ReactElement {
  const style = [styles.card, { backgroundColor: usePalette().surface }];
  if (!title)
    return (
      <Touchable onPress={onPress} style={style}>
        {children}
      </Touchable>
    );
  return (
    <View style={style}>
      <Touchable
        onPress={onPress}
        style={[layout.row, styles.header, onPress && styles.linkedHeader]}
      >
        {icon && <Icon name={icon} />}
        <AppText variant="title" role="heading" style={layout.fill}>
          {title}
        </AppText>
        {onPress && <Icon name="chevron-right" tone="muted" />}
      </Touchable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.lg, gap: space.md, borderRadius: radius.card },
  header: { gap: space.sm },
  // The touch target is taller than the title; the title stays where it was.
  linkedHeader: { marginVertical: -space.sm },
});
