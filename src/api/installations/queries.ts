import type { InfiniteData, QueryClient, UseQueryOptions } from '@tanstack/react-query';

import { PERSISTED, PINNED } from '@/api/cache/persistence';
import { type ApiClient, readData } from '@/api/http/client';
import { buildPagedQuery, type Page, type PagedQueryOptions } from '@/api/paged-list';
import type { components } from '@/api/schema';

export type Installation = components['schemas']['Installation'];
export type InstallationSummary = components['schemas']['InstallationSummary'];
export type InstallationDocument = components['schemas']['Document'];
export type EquipmentItem = components['schemas']['EquipmentItem'];

// The server's maximum. The report form needs all of a customer's installations at once.
const PAGE_SIZE = 100;

export const installationKeys = {
  all: ['installations'],
  lists: ['installations', 'list'],
  list: (customerId?: string) => ['installations', 'list', customerId ?? null],
  detail: (id: string) => ['installations', 'detail', id],
};

/** Without `customerId`, the user's own. That list is pinned, since an offline report needs it. */
export function buildInstallationListQuery(
  client: ApiClient,
  customerId?: string,
): PagedQueryOptions<Installation> {
  return {
    ...(customerId ? PERSISTED : PINNED),
    ...buildPagedQuery(installationKeys.list(customerId), (cursor) => {
      const query = { customer_id: customerId, cursor, limit: PAGE_SIZE };

      return readData(client.GET('/installations', { params: { query } }));
    }),
  };
}

export function buildInstallationQuery(
  client: ApiClient,
  id: string,
): UseQueryOptions<Installation> {
  const params = { path: { installation_id: id } };

  return {
    queryKey: installationKeys.detail(id),
    queryFn: () => readData(client.GET('/installations/{installation_id}', { params })),
    // A list may have announced a new document since this was fetched.
    staleTime: 0,
  };
}

export function findListedInstallation(
  queryClient: QueryClient,
  id: string,
): Installation | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<Installation>>>({ queryKey: installationKeys.lists })
    .flatMap(([, data]) => data?.pages.flatMap((page) => page.items) ?? [])
    .find((installation) => installation.id === id);
}
