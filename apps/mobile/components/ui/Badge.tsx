import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import type { Tone } from '@/theme/palette';
import { font, radius, space } from '@/theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** Outlined, not tinted, so that it keeps its contrast inside a tinted block. */
export function Badge({
  label,
  tone = 'accent',
  icon,
}: BadgeProps): ReactElement {
  return (
    <Row gap="xs" style={[styles.badge, { borderColor: usePalette()[tone] }]}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <AppText variant="caption" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  label: { fontFamily: font.medium, flexShrink: 1 },
});
