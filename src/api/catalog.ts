import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import { PINNED } from './cache/persistence';
import { type ApiClient, readData } from './http/client';
import type { components } from './schema';
import { useAccount } from './session/account';

type Catalog = components['schemas']['Catalog'];

type CachedCatalog = {
  catalog: Catalog;
  etag: string | null;
};

const CATALOG_KEY = ['catalog'];

const STALE_TIME_MS = 5 * 60_000;

async function fetchCatalog(client: ApiClient, cached?: CachedCatalog): Promise<CachedCatalog> {
  const request = client.GET('/catalog', { headers: { 'If-None-Match': cached?.etag } });
  const { response } = await request;

  if (cached && response.status === 304) {
    return cached;
  }

  return { catalog: await readData(request), etag: response.headers.get('ETag') };
}

export function buildCatalogQuery(client: ApiClient): UseQueryOptions<CachedCatalog> {
  return {
    ...PINNED,
    queryKey: CATALOG_KEY,
    queryFn: ({ client: queryClient }) =>
      fetchCatalog(client, queryClient.getQueryData(CATALOG_KEY)),
    staleTime: STALE_TIME_MS,
  };
}

function selectCatalog({ catalog }: CachedCatalog): Catalog {
  return catalog;
}

/** Check `data` before `error`: offline, the stored catalog stays while its refresh fails. */
export function useCatalog(): UseQueryResult<Catalog> {
  const { client } = useAccount();

  return useQuery({ ...buildCatalogQuery(client), select: selectCatalog });
}
