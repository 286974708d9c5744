import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row, layout } from '@/components/ui/Layout';
import type { Tone } from '@/theme/palette';

interface NoteProps {
  icon: IconName;
  tone?: Tone;
  children: string;
}

/** One short fact beside its icon. */
export function Note({ icon, tone, children }: NoteProps): ReactElement {
  return (
    <Row style={styles.note}>
      <Icon name={icon} size={20} tone={tone ?? 'muted'} />
      <AppText variant="small" tone={tone} style={layout.fill}>
        {children}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ note: { alignItems: 'flex-start' } });
