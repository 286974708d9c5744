import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { layout } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { fieldStyles } from './Field';

interface ValueButtonProps {
  label: string;
  text: string;
  icon: IconName;
  onPress: () => void;
}

/** Shows a field's value, and opens the picker that changes it. */
export function ValueButton({
  label,
  text,
  icon,
  onPress,
}: ValueButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      aria-valuetext={text}
      onPress={onPress}
      style={[fieldStyles.control, layout.row]}
    >
      <AppText style={layout.fill}>{text}</AppText>
      <Icon name={icon} tone="muted" />
    </Touchable>
  );
}
