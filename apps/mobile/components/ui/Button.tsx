import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePalette } from '@/hooks/usePalette';
import { space, TOUCH_TARGET } from '@/theme/tokens';
import { AppText, type TextTone } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout } from './Layout';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: 'primary' | 'outlined' | 'text' | 'danger';
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  /** A write: offline it is disabled and says "Sin conexión". */
  needsNetwork?: boolean;
}

// Not Paper's button, whose label is cut to one line when text is enlarged.
export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  loading = false,
  disabled = false,
  needsNetwork = false,
}: ButtonProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const isCutOff = !useIsOnline() && needsNetwork && !loading;
  const tone = TONES[kind];
  const shownIcon = isCutOff ? 'cloud-off-outline' : icon;
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled || loading || isCutOff}
      style={[
        layout.row,
        styles.button,
        kind === 'text' ? styles.text : styles.outlined,
        { borderColor: kind === 'outlined' ? palette.outline : palette[tone] },
        kind === 'primary' && {
          backgroundColor: palette.primary,
          borderColor: palette.primary,
        },
      ]}
    >
      {loading ? (
        <ActivityIndicator size={18} color={palette[tone]} aria-hidden />
      ) : (
        shownIcon && <Icon name={shownIcon} size={18} tone={tone} />
      )}
      <AppText variant="label" tone={tone} center style={layout.shrink}>
        {isCutOff ? `${label} · ${t('common.offline')}` : label}
      </AppText>
    </Touchable>
  );
}

const TONES: Record<NonNullable<ButtonProps['kind']>, TextTone> = {
  primary: 'onPrimary',
  outlined: 'accent',
  text: 'accent',
  danger: 'danger',
};

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingVertical: space.sm,
    borderRadius: TOUCH_TARGET / 2,
  },
  outlined: { borderWidth: 1, paddingHorizontal: space.lg },
  text: { paddingHorizontal: space.md },
});
