import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { tint, type Tone } from '@/theme/palette';
import { radius, space } from '@/theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, layout, Row } from './Layout';
import { Touchable } from './Touchable';

interface BlockProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  onPress?: () => void;
  /** A string is set as small text. */
  children?: ReactNode;
}

/** A tinted panel with a stripe: an item inside a card, a hint or a warning. */
export function Block({
  tone = 'accent',
  icon,
  title,
  onPress,
  children,
}: BlockProps): ReactElement {
  const color = usePalette()[tone];
  return (
    <Touchable
      onPress={onPress}
      style={[
        layout.row,
        styles.block,
        { backgroundColor: tint(color), borderLeftColor: color },
      ]}
    >
      <Column gap="xs" fill>
        {title ? (
          <Row>
            {icon && <Icon name={icon} size={20} tone={tone} />}
            <AppText variant="strong" tone={tone} style={layout.fill}>
              {title}
            </AppText>
          </Row>
        ) : null}
        {typeof children === 'string' ? (
          <AppText variant="small">{children}</AppText>
        ) : (
          children
        )}
      </Column>
      {onPress && <Icon name="chevron-right" size={20} tone="muted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  block: {
    padding: space.md,
    gap: space.sm,
    borderRadius: radius.block,
    borderLeftWidth: 4,
  },
});
