import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, RefreshControl, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ErrorState } from '@/ui/feedback/error-state';
import { SkeletonList } from '@/ui/feedback/skeleton';
import { Column } from '@/ui/primitives/stack';
import { useColors } from '@/ui/theme/theme';
import { spacing } from '@/ui/theme/tokens';

type PagedQuery<Item> = {
  items: readonly Item[];
  isLoading: boolean;
  error: unknown;
  isRefreshing: boolean;
  refresh: () => unknown;
  isFetchingNextPage: boolean;
  /** Does nothing on the last page, or while a page is being fetched. */
  fetchNextPage: () => unknown;
};

type PagedListProps<Item> = {
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactElement;
  /** Scrolls with the list: the title, search and filters. */
  header?: ReactNode;
  emptyState: ReactElement;
};

const CELL_PADDING = spacing.gap / 2;

/** A list with its loading, error and empty states, pull to refresh and pagination. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  header,
  emptyState,
}: PagedListProps<Item>): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();

  function renderPlaceholder(): ReactElement {
    if (query.isLoading) return <SkeletonList />;
    if (query.error) return <ErrorState onRetry={query.refresh} />;
    return emptyState;
  }

  return (
    <FlashList
      data={query.items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => (
        <View style={{ flexGrow: 1, padding: CELL_PADDING }}>{renderItem(item)}</View>
      )}
      ListHeaderComponent={
        header ? <Column style={{ padding: CELL_PADDING, paddingTop: 4 }}>{header}</Column> : null
      }
      ListEmptyComponent={<View style={{ padding: CELL_PADDING }}>{renderPlaceholder()}</View>}
      ListFooterComponent={
        query.isFetchingNextPage ? <ActivityIndicator color={colors.textMuted} aria-hidden /> : null
      }
      refreshControl={
        <RefreshControl
          refreshing={query.isRefreshing}
          onRefresh={() => query.refresh()}
          tintColor={colors.textMuted}
        />
      }
      onEndReached={query.fetchNextPage}
      onEndReachedThreshold={1}
      // New rows arrive at the top, and anchoring would scroll them out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingHorizontal: spacing.gutter - CELL_PADDING,
        paddingBottom: spacing.gutter + insets.bottom,
      }}
    />
  );
}
