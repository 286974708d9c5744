import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, type TextTone } from './AppText';
import { Row } from './Layout';
import { Touchable } from './Touchable';

interface FigureProps {
  value: string;
  label: string;
  tone?: TextTone;
  onPress?: () => void;
}

/** A large number over its label. Two or three stand in a `FigureRow`. */
export function Figure({
  value,
  label,
  tone = 'accent',
  onPress,
}: FigureProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.figure}>
      <AppText variant="figure" tone={tone} center>
        {value}
      </AppText>
      <AppText
        variant="caption"
        tone={tone === 'onPrimary' ? tone : 'muted'}
        center
      >
        {label}
      </AppText>
    </Touchable>
  );
}

export function FigureRow({ children }: PropsWithChildren): ReactElement {
  return (
    <Row wrap style={styles.row}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  figure: { flex: 1, minWidth: 80 },
  row: { alignItems: 'flex-start' },
});
