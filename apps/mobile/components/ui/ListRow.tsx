import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';
import { useIsOnline } from '@/hooks/useIsOnline';
import { space } from '@/theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, layout } from './Layout';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  description?: string;
  icon?: IconName;
  /** In place of the icon. */
  leading?: ReactNode;
  /** In place of the chevron. */
  trailing?: ReactNode;
  destructive?: boolean;
  onPress?: () => void;
  disabled?: boolean;
  /** A write: offline it is disabled and says "Sin conexión". */
  needsNetwork?: boolean;
}

export function ListRow({
  title,
  description,
  icon,
  leading,
  trailing,
  destructive,
  onPress,
  disabled,
  needsNetwork = false,
}: ListRowProps): ReactElement {
  const { t } = useTranslation();
  const isCutOff = !useIsOnline() && needsNetwork;
  const detail = isCutOff ? t('common.offline') : description;
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled || isCutOff}
      style={[layout.row, styles.row]}
    >
      {leading ??
        (icon && <Icon name={icon} tone={destructive ? 'danger' : 'accent'} />)}
      <Column fill>
        <AppText tone={destructive ? 'danger' : 'text'}>{title}</AppText>
        {detail ? (
          <AppText variant="small" tone="muted">
            {detail}
          </AppText>
        ) : null}
      </Column>
      {trailing ??
        (onPress && <Icon name="chevron-right" size={20} tone="muted" />)}
    </Touchable>
  );
}

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'description' | 'icon' | 'disabled' | 'needsNetwork'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({
  value,
  onChange,
  ...row
}: SwitchRowProps): ReactElement {
  const isOnline = useIsOnline();
  return (
    <ListRow
      {...row}
      trailing={
        <Switch
          aria-label={row.title}
          value={value}
          onValueChange={onChange}
          disabled={row.disabled || (row.needsNetwork && !isOnline)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});
