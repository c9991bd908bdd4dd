import type { QueryClient, UseQueryOptions } from '@tanstack/react-query';

import { PERSISTED, PINNED } from '@/api/cache/persistence';
import { setCachedData } from '@/api/cache/set-cached-data';
import { type ApiClient, readData } from '@/api/http/client';
import type { SenderContext } from '@/api/outbox/resource';
import { buildPagedQuery, type PagedQueryOptions, updateCachedLists } from '@/api/paged-list';
import { cacheQuote, type Quote, quoteKeys } from '@/api/quotes/queries';
import type { components } from '@/api/schema';
import { matchesLeadSearch } from '@/core/leads/lead-search';

export type Lead = components['schemas']['Lead'];
export type LeadFilter = components['schemas']['LeadFilter'];

export type LeadListParams = {
  filter: LeadFilter;
  search: string;
};

export const ALL_LEADS: LeadListParams = { filter: 'all', search: '' };

const PAGE_SIZE = 100;
const OFFLINE_PAGE_COUNT = 3;

const leadKeys = {
  all: ['leads'],
  lists: ['leads', 'list'],
  list: ({ filter, search }: LeadListParams) => ['leads', 'list', filter, search],
  detail: (id: string) => ['leads', 'detail', id],
};

export function buildLeadListQuery(
  client: ApiClient,
  params: LeadListParams,
): PagedQueryOptions<Lead> {
  return {
    ...(params.search === '' && PINNED),
    ...buildPagedQuery(leadKeys.list(params), (cursor) =>
      readData(
        client.GET('/leads', { params: { query: { ...params, cursor, limit: PAGE_SIZE } } }),
      ),
    ),
  };
}

export function buildLeadQuery(client: ApiClient, id: string): UseQueryOptions<Lead> {
  return {
    ...PERSISTED,
    queryKey: leadKeys.detail(id),
    queryFn: () => readData(client.GET('/leads/{lead_id}', { params: { path: { lead_id: id } } })),
  };
}

/** Stores the newest leads, so that they can be searched and opened offline. */
export function prefetchLeads({ client, queryClient }: SenderContext): Promise<void> {
  const query = buildLeadListQuery(client, ALL_LEADS);

  return queryClient.prefetchInfiniteQuery({ ...query, pages: OFFLINE_PAGE_COUNT });
}

export function isLeadInList(lead: Lead, filter: unknown, search: unknown): boolean {
  const isFilteredOut =
    (filter === 'unassigned' && lead.sales_id !== null) ||
    (filter === 'contact_requests' && !lead.is_contact_request);

  return !isFilteredOut && matchesLeadSearch(lead, String(search));
}

/** Puts the server's answer to a write into the detail query and every list. */
export async function cacheLead({ client, queryClient }: SenderContext, lead: Lead): Promise<void> {
  await queryClient.cancelQueries({ queryKey: leadKeys.detail(lead.id) });
  setCachedData(queryClient, buildLeadQuery(client, lead.id), lead);

  await updateCachedLists(queryClient, leadKeys.lists, lead.id, ([, , filter, search]) =>
    isLeadInList(lead, filter, search) ? lead : null,
  );

  // Quotes carry their lead's name and city.
  void queryClient.invalidateQueries({ queryKey: quoteKeys.all });
}

/** Caches a written quote and refetches the leads, whose `is_awaiting_contact` depends on it. */
export async function cacheQuoteAndRefreshLeads(
  context: SenderContext,
  quote: Quote,
): Promise<void> {
  await cacheQuote(context, quote);

  if (quote.lead_id) void context.queryClient.invalidateQueries({ queryKey: leadKeys.all });
}

export async function removeCachedLead(queryClient: QueryClient, id: string): Promise<void> {
  queryClient.removeQueries({ queryKey: leadKeys.detail(id) });

  await updateCachedLists(queryClient, leadKeys.lists, id, () => null);
  void queryClient.invalidateQueries({ queryKey: quoteKeys.all });
}
