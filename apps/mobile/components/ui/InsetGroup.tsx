import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { usePalette } from '@/hooks/usePalette';
import { radius, space } from '@/theme/tokens';
import { AppText } from './AppText';
import { Column } from './Layout';

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <AppText variant="label" tone="muted" role="heading" style={styles.title}>
      {children}
    </AppText>
  );
}

interface InsetGroupProps {
  title?: string;
  children: ReactNode;
}

/** Rows on one rounded surface, with a line between each two. */
export function InsetGroup({ title, children }: InsetGroupProps): ReactElement {
  return (
    <Column gap="sm">
      {title ? <SectionTitle>{title}</SectionTitle> : null}
      <View style={[styles.group, { backgroundColor: usePalette().surface }]}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { textTransform: 'uppercase', marginLeft: space.lg },
  group: { borderRadius: radius.card, overflow: 'hidden' },
  divider: { marginLeft: space.lg },
});
