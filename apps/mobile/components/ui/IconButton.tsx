import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '@/theme/tokens';
import type { TextTone } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  tone?: TextTone;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  tone,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} style={styles.button} {...props}>
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
