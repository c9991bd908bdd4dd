import {
  type InfiniteData,
  type QueryClient,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryOptions,
} from '@tanstack/react-query';
import { useMemo, useState } from 'react';

export type Page<Row> = {
  items: Row[];
  next_cursor: string | null;
};

export type PagedList<Row> = {
  items: Row[];
  /** True until the first page is known or has failed. */
  isLoading: boolean;
  /** Set when the first page could not be loaded. Cached rows hide a failed refresh. */
  error: Error | null;
  /** True only during a refresh that the user asked for. */
  isRefreshing: boolean;
  refresh(): void;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage(): void;
};

type Cursor = string | null;
type PagedData<Row> = InfiniteData<Page<Row>>;

export type PagedQueryOptions<Row> = UseInfiniteQueryOptions<
  Page<Row>,
  Error,
  PagedData<Row>,
  QueryKey,
  Cursor
>;

/** Builds the options of a query over a list endpoint that returns `{ items, next_cursor }`. */
export function buildPagedQuery<Row>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<Page<Row>>,
): PagedQueryOptions<Row> {
  return {
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null,
    getNextPageParam: (page) => page.next_cursor,
  };
}

export function usePagedList<Row>(options: PagedQueryOptions<Row>): PagedList<Row> {
  const { data, error, isFetching, isFetchingNextPage, hasNextPage, fetchNextPage, refetch } =
    useInfiniteQuery(options);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const items = useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);

  function refreshList(): void {
    setIsRefreshing(true);
    void refetch().finally(() => setIsRefreshing(false));
  }

  function fetchNextPageOnce(): void {
    if (hasNextPage && !isFetchingNextPage) {
      void fetchNextPage();
    }
  }

  return {
    items,
    isLoading: data === undefined && isFetching,
    error: data === undefined ? error : null,
    isRefreshing,
    refresh: refreshList,
    hasNextPage,
    isFetchingNextPage,
    fetchNextPage: fetchNextPageOnce,
  };
}

function replaceRow<Row extends { id: string }>(
  data: PagedData<Row>,
  id: string,
  row: Row | null,
): PagedData<Row> {
  const isListed = data.pages.some((page) => page.items.some((item) => item.id === id));
  const replacement = row ? [row] : [];

  const pages = data.pages.map((page, pageIndex) => {
    const items = page.items.flatMap((item) => (item.id === id ? replacement : [item]));

    return { ...page, items: pageIndex === 0 && !isListed ? [...replacement, ...items] : items };
  });

  return { ...data, pages };
}

/**
 * Applies a confirmed write to every cached list under `queryKey`, then refetches them. `getRow`
 * returns the row as the list with `listKey` should hold it, or null if it does not belong there.
 */
export async function updateCachedLists<Row extends { id: string }>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  id: string,
  getRow: (listKey: QueryKey) => Row | null,
): Promise<void> {
  const incompleteLists = queryClient
    .getQueryCache()
    .findAll({ queryKey })
    .filter(({ state }) => state.data === undefined || state.fetchStatus === 'fetching');

  // A response already in flight may predate the write.
  await queryClient.cancelQueries({ queryKey });

  for (const [listKey, data] of queryClient.getQueriesData<PagedData<Row>>({ queryKey })) {
    const row = getRow(listKey);
    const emptyData = { pages: [{ items: [], next_cursor: null }], pageParams: [null] };

    if (data || row) {
      queryClient.setQueryData(listKey, replaceRow(data ?? emptyData, id, row));
    }
  }

  void queryClient.invalidateQueries({ queryKey });
  // Invalidation refetches only the lists on screen, and an interrupted prefetch is not one.
  void queryClient.refetchQueries({
    type: 'inactive',
    predicate: (query) => incompleteLists.includes(query),
  });
}
