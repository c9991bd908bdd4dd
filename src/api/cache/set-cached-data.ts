import type { QueryClient, UseQueryOptions } from '@tanstack/react-query';

/** Like `setQueryData`, but a query that does not exist yet gets the persistence of `options`. */
export function setCachedData<Data>(
  queryClient: QueryClient,
  options: UseQueryOptions<Data>,
  data: NoInfer<Data>,
  updatedAtMs?: number,
): void {
  const query = queryClient
    .getQueryCache()
    .build(queryClient, queryClient.defaultQueryOptions(options));

  query.setData(data, { updatedAt: updatedAtMs, manual: true });
}
