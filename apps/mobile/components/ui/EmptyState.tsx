import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Column gap="sm" style={styles.state}>
      <Icon name={icon} size={44} tone="muted" />
      <AppText variant="strong" center>
        {title}
      </AppText>
      <AppText variant="small" tone="muted" center>
        {message}
      </AppText>
      {children && (
        <Column gap="sm" style={styles.actions}>
          {children}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', padding: space.lg },
  actions: { marginTop: space.sm, maxWidth: '100%' },
});
