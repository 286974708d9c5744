import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/ui/Layout';
import { ListCell } from '@/components/ui/ListCell';
import { space } from '@/theme/tokens';

interface CareerListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
  header?: ReactNode;
}

/** A history may hold thousands of rows, so only those in view are drawn. */
export function CareerList<Item>({
  header,
  ...list
}: CareerListProps<Item>): ReactElement {
  return (
    <FlashList
      CellRendererComponent={ListCell}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <Column gap="md" style={styles.header}>
          {header}
        </Column>
      }
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: space.lg },
  header: { paddingBottom: space.sm },
});
