import { FlashList } from '@shopify/flash-list';
import type { InfiniteData } from '@tanstack/react-query';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useColors } from '@/hooks/use-colors';
import { useRefreshControl } from '@/hooks/use-refresh-control';
import { mergeClasses } from '@/lib/class-names';
import { QueryFallback, StaleNotice, type QueryState } from './query-status';
import { useBottomInset } from './screen';
import { ListSkeleton } from './skeleton';
import { Text } from './text';

interface PagedListProps<Item> {
  query: QueryState & {
    data: InfiniteData<{ items: Item[] }> | undefined;
    hasNextPage: boolean;
    isFetchingNextPage: boolean;
    fetchNextPage(): Promise<unknown>;
  };
  /** Returns a `ListRow`. Rows are recycled, so they must hold no state of their own. */
  renderRow(item: Item): ReactElement;
  /** Consecutive rows with the same title share a card under that title. */
  getGroupTitle?(item: Item): string;
  /** Scrolls with the list, and stays mounted in every state. */
  header?: ReactNode;
  empty: ReactElement | null;
  onRefresh?(): Promise<unknown>;
}

/** A virtualized list of a paged query with all its states. Render it inside a `ScreenFrame`. */
export function PagedList<Item extends { id: string }>({
  query,
  renderRow,
  getGroupTitle,
  header,
  empty,
  onRefresh = query.refetch,
}: PagedListProps<Item>): ReactElement {
  const colors = useColors();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);

  function renderItem({ item, index }: { item: Item; index: number }): ReactElement {
    const groupTitle = getGroupTitle?.(item);
    const isInGroup = (other: Item | undefined) =>
      other !== undefined && getGroupTitle?.(other) === groupTitle;
    const isFirst = !isInGroup(items[index - 1]);
    const isLast = !isInGroup(items[index + 1]);
    return (
      <View className="px-5">
        {isFirst && groupTitle ? (
          <Text
            role="heading"
            variant="label"
            color="muted"
            className={index === 0 ? 'pb-2' : 'pb-2 pt-4'}
          >
            {groupTitle}
          </Text>
        ) : null}
        <View
          className={mergeClasses(
            'overflow-hidden border-x border-b border-border bg-surface',
            isFirst && 'rounded-t-2xl border-t',
            isLast && 'rounded-b-2xl',
          )}
        >
          {renderRow(item)}
        </View>
      </View>
    );
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.id}
      // New rows arrive at the top, and must be seen there.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
      onEndReached={() =>
        query.hasNextPage && !query.isFetching && !query.error && void query.fetchNextPage()
      }
      ListHeaderComponent={
        <View className={mergeClasses('gap-4 px-5 pt-1', header ? 'pb-4' : 'pb-2')}>
          {query.data && <StaleNotice query={query} />}
          {header}
        </View>
      }
      ListEmptyComponent={
        <View className={mergeClasses('px-5', !header && query.data && 'pt-20')}>
          {query.data ? empty : <QueryFallback query={query} skeleton={<ListSkeleton />} />}
        </View>
      }
      ListFooterComponent={
        <View className="pt-4" style={{ paddingBottom: bottomInset + 8 }}>
          {query.isFetchingNextPage && <ActivityIndicator color={colors.muted} />}
        </View>
      }
    />
  );
}
