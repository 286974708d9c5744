import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '@/hooks/useIsOnline';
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
  /** Offline it is disabled, and its name says "Sin conexión". */
  needsNetwork?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  disabled = false,
  needsNetwork = false,
}: IconButtonProps): ReactElement {
  const { t } = useTranslation();
  const isCutOff = !useIsOnline() && needsNetwork;
  return (
    <Touchable
      aria-label={isCutOff ? `${label} · ${t('common.offline')}` : label}
      onPress={onPress}
      disabled={disabled || isCutOff}
      style={styles.button}
    >
      <Icon name={icon} tone={isCutOff ? 'muted' : tone} />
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
