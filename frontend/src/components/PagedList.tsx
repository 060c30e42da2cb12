import { type ReactNode, useState } from "react";
import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native";
import { CONTENT_WIDTH, spacing } from "../theme";
import { Button } from "./Button";
import { Stack } from "./Layout";
import {
  MissingData,
  type QueryResult,
  shownData,
  StaleNotice,
} from "./QueryState";

/** The one in view and three on each side. The default of 21 keeps a slow phone busy after a list opens. */
const SCREENS_KEPT_DRAWN = 7;

interface PagedResult<Page> extends QueryResult<{ pages: Page[] }> {
  hasNextPage?: boolean;
  isFetching: boolean;
  fetchNextPage?: () => unknown;
}

interface Props<Page, Item> {
  /** The result of an RTK Query infinite query, or of a plain one with its reply as the only page. */
  query: PagedResult<Page>;
  itemsOf: (page: Page) => readonly Item[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item, index: number, items: Item[]) => ReactNode;
  empty: ReactNode;
  /** Comes before the first item, and scrolls with the list. */
  header?: ReactNode;
  /** Starts at the bottom, as a conversation does. */
  inverted?: boolean;
  gap?: number;
  /** About how many items fill a phone. They are drawn first, and the rest in later frames. */
  screenful?: number;
  /** Reloads what the header shows when the list is pulled. */
  onRefresh?: () => void;
}

export function PagedList<Page, Item>({
  query,
  itemsOf,
  keyOf,
  renderItem,
  empty,
  header,
  inverted,
  gap = spacing.sm,
  screenful = 14,
  onRefresh,
}: Props<Page, Item>): ReactNode {
  const [refreshing, setRefreshing] = useState(false);
  const data = shownData(query);
  // Reaches to the window's edges, so that the scroll bar sits there and a mouse wheel works anywhere.
  const margin =
    spacing.gutter +
    Math.max(0, useWindowDimensions().width - CONTENT_WIDTH) / 2;
  // An item that moves between two requests can arrive on two pages.
  const loaded = data?.pages.flatMap(itemsOf) ?? [];
  const items = [
    ...new Map(loaded.map((item) => [keyOf(item), item])).values(),
  ];

  async function refresh(): Promise<void> {
    setRefreshing(true);
    onRefresh?.();
    await query.refetch();
    setRefreshing(false);
  }

  function loadMore(): void {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage?.();
  }

  return (
    // Not on the list itself: with pull to refresh, the web applies a list's style twice.
    <View style={[styles.list, { marginHorizontal: -margin }]}>
      <FlatList
        tabIndex={0}
        data={items}
        inverted={inverted && items.length > 0}
        keyExtractor={keyOf}
        renderItem={({ item, index }) => <>{renderItem(item, index, items)}</>}
        initialNumToRender={screenful}
        windowSize={SCREENS_KEPT_DRAWN}
        keyboardShouldPersistTaps="handled"
        refreshing={refreshing}
        onRefresh={inverted ? undefined : () => void refresh()}
        onEndReached={query.error ? undefined : loadMore}
        onEndReachedThreshold={0.5}
        contentContainerStyle={[
          styles.content,
          { gap, paddingHorizontal: margin },
        ]}
        ListHeaderComponent={
          <Stack style={Boolean(header) && styles.header}>
            {header}
            <StaleNotice query={query} />
          </Stack>
        }
        ListEmptyComponent={
          <View style={styles.empty}>
            {data ? empty : <MissingData query={query} />}
          </View>
        }
        ListFooterComponent={
          data && query.hasNextPage ? (
            <Button
              variant="plain"
              size="small"
              label="Show more"
              busy={query.isFetching}
              onPress={loadMore}
            />
          ) : undefined
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: {
    flexGrow: 1,
    paddingBottom: spacing.section,
  },
  header: { paddingBottom: spacing.xs },
  empty: { flexGrow: 1 },
});
