import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from './Layout';

/** What is left of the line once the gaps are taken out, in percent. */
const SHARED = 90;

/** Figures or buttons that share a line, and stack when large text leaves no room. */
export function EvenRow({ children }: PropsWithChildren): ReactElement {
  const cells = Children.toArray(children);
  const minWidth = `${SHARED / cells.length}%` as const;
  return (
    <Row wrap style={styles.row}>
      {cells.map((cell, index) => (
        <View key={index} style={[styles.cell, { minWidth }]}>
          {cell}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
