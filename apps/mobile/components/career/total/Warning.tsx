import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Block } from '@/components/ui/Block';
import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import type { Tone } from '@/theme/palette';
import { space } from '@/theme/tokens';

interface WarningProps {
  title: string;
  message: string;
  tone?: Tone;
  icon?: IconName;
  /** The buttons that settle it. */
  children?: ReactNode;
}

export function Warning({
  title,
  message,
  tone = 'warning',
  icon = 'alert-outline',
  children,
}: WarningProps): ReactElement {
  return (
    <Block tone={tone} icon={icon} title={title}>
      <AppText variant="small">{message}</AppText>
      {children ? (
        <Row wrap gap="xs" style={styles.actions}>
          {children}
        </Row>
      ) : null}
    </Block>
  );
}

const styles = StyleSheet.create({ actions: { marginTop: space.xs } });
