import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { Column } from './Layout';
import { getVisibleData, QueryFallback, type QueryState } from './QueryView';
import { useContentStyle, useRefreshControl } from './screenContent';

interface PagedQueryState extends QueryState<unknown> {
  hasNextPage?: boolean;
  isFetching?: boolean;
  fetchNextPage?(): Promise<unknown>;
}

interface QueryListProps<Item> {
  query: PagedQueryState;
  items: readonly Item[] | undefined;
  /** Rows are recycled, so they must keep no state of their own. */
  renderItem(item: Item, index: number): ReactElement | null;
  getKey(item: Item): string;
  /** Needed when rows differ in structure, such as section headers among cards. */
  getItemType?(item: Item): string;
  empty: EmptyStateProps;
  /** Scrolls with the list. Put a search field in the screen's `toolbar` instead. */
  header?: ReactElement | false;
}

/** A virtualized list with paging, pull-to-refresh and every state. Put it in a `Screen` with `scrolls={false}`. */
export function QueryList<Item>({
  query,
  items,
  renderItem,
  getKey,
  getItemType,
  empty,
  header,
}: QueryListProps<Item>) {
  const contentStyle = useContentStyle();
  const refreshControl = useRefreshControl(query.refetch);
  const hasData = getVisibleData(query) !== undefined;
  return (
    <FlashList
      data={hasData ? items : []}
      keyExtractor={getKey}
      getItemType={getItemType}
      renderItem={({ item, index }) => <View style={styles.item}>{renderItem(item, index)}</View>}
      ListHeaderComponent={header ? <Column style={styles.header}>{header}</Column> : null}
      ListEmptyComponent={hasData ? <EmptyState {...empty} /> : <QueryFallback query={query} />}
      contentContainerStyle={contentStyle}
      // The default anchors the first visible row, which hides a row that is added above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
      onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage?.()}
      onEndReachedThreshold={1}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: 12 },
  item: { paddingBottom: 8 },
});
