import {
  keepPreviousData,
  type QueryKey,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { type ApiClient, readData } from '@/api/http/client';
import { buildPagedQuery, type Page, type PagedList, usePagedList } from '@/api/paged-list';
import { useAccount } from '@/api/session/account';

type ApiRequest<Data> = Promise<{ data?: Data; response: Response }>;

export function useStaffList<Row>(
  key: QueryKey,
  requestPage: (client: ApiClient, cursor: string | undefined) => ApiRequest<Page<Row>>,
): PagedList<Row> {
  const { client } = useAccount();

  return usePagedList({
    ...buildPagedQuery(['manage', ...key], (cursor) => readData(requestPage(client, cursor))),
    placeholderData: keepPreviousData,
  });
}

/** Never cached: a form that started from an old copy would undo a colleague's changes. */
export function useStaffRecord<Data>(
  key: QueryKey,
  request: (client: ApiClient) => ApiRequest<Data>,
): UseQueryResult<Data> {
  const { client } = useAccount();

  return useQuery({
    queryKey: ['manage', 'record', ...key],
    queryFn: () => readData(request(client)),
    gcTime: 0,
  });
}

type StaffWrite = <Result>(send: (client: ApiClient) => Promise<Result>) => Promise<Result>;

/** Writes need a connection. Each can show on any screen, so all queries are refreshed after it. */
export function useStaffWrite(): StaffWrite {
  const { client, queryClient } = useAccount();

  return async (send) => {
    try {
      return await send(client);
    } finally {
      void queryClient.invalidateQueries();
    }
  };
}
