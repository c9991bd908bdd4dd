import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { PERSISTED } from '@/api/cache/persistence';
import { readData } from '@/api/http/client';
import { buildPagedQuery, type PagedList, usePagedList } from '@/api/paged-list';
import type { components } from '@/api/schema';
import { useAccount } from '@/api/session/account';
import { ticketKeys } from '@/api/tickets/queries';

export type QueueTicket = components['schemas']['QueueTicket'];
export type QueueCounts = components['schemas']['QueueCounts'];
export type QueueView = components['schemas']['QueueView'];

export type QueueFilter = {
  view: QueueView;
  category?: QueueTicket['category'];
};

type Queue = PagedList<QueueTicket> & {
  /** Those of the previous filter until the new ones arrive. */
  counts: QueueCounts | undefined;
};

const POLL_INTERVAL_MS = 15_000;

// A poll refetches every loaded page in turn, so a long queue should take few pages.
const PAGE_SIZE = 60;

/**
 * Refetches whenever `isVisible` becomes true, and polls while it is. A `search` covers every
 * ticket, whatever `filter` says.
 */
export function useQueue(filter: QueueFilter, search: string, isVisible: boolean): Queue {
  const { client } = useAccount();
  const query = search ? { view: 'all' as const, search } : filter;
  const options = {
    ...(query.view === 'open' && filter.category === undefined && PERSISTED),
    enabled: isVisible,
    staleTime: 0,
    refetchInterval: POLL_INTERVAL_MS,
  };

  const list = usePagedList({
    ...options,
    ...buildPagedQuery([...ticketKeys.all, 'queue', query], (cursor) =>
      readData(
        client.GET('/staff/tickets', { params: { query: { ...query, cursor, limit: PAGE_SIZE } } }),
      ),
    ),
  });
  const counts = useQuery({
    ...options,
    queryKey: [...ticketKeys.all, 'queue-counts', filter],
    queryFn: () => readData(client.GET('/staff/tickets/counts', { params: { query: filter } })),
    placeholderData: keepPreviousData,
  });

  function refreshQueue(): void {
    list.refresh();
    void counts.refetch();
  }

  return { ...list, refresh: refreshQueue, counts: counts.data };
}
