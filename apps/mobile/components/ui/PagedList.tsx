import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { space } from '@/theme/tokens';
import { Button } from './Button';
import { Column } from './Layout';
import { ListCell } from './ListCell';
import { QueryPlaceholder } from './QueryView';

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** Scrolls away with the list: filters, notices. */
  header?: ReactNode;
  empty: ReactElement;
  /** Shown once the last page has loaded. */
  footer?: ReactNode;
  /** When pulling down should reload more than the list. */
  onRefresh?: () => Promise<unknown>;
}

/** A list of cards that loads pages as it scrolls, for a `<Screen scroll={false}>`. */
export function PagedList<Item>({
  query,
  keyOf,
  renderItem,
  header,
  empty,
  footer,
  onRefresh = query.refetch,
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const loadMore = (): void => {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  };
  return (
    <FlashList
      CellRendererComponent={ListCell}
      data={query.data}
      keyExtractor={keyOf}
      renderItem={({ item }) => (
        <View style={styles.item}>{renderItem(item)}</View>
      )}
      onEndReached={loadMore}
      refreshControl={useRefreshControl(onRefresh)}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        header ? (
          <Column gap="md" style={styles.item}>
            {header}
          </Column>
        ) : null
      }
      ListEmptyComponent={
        query.data ? empty : <QueryPlaceholder query={query} />
      }
      ListFooterComponent={
        query.hasNextPage ? (
          <Button
            kind="text"
            label={t('common.loadMore')}
            onPress={loadMore}
            loading={query.isFetchingNextPage}
            needsNetwork
          />
        ) : (
          <Column gap="md">{query.data && footer}</Column>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: space.lg },
  item: { paddingBottom: space.md },
});
