import type { InfiniteData, QueryClient, UseQueryOptions } from '@tanstack/react-query';

import { PERSISTED, PINNED } from '@/api/cache/persistence';
import { setCachedData } from '@/api/cache/set-cached-data';
import { type ApiClient, readData } from '@/api/http/client';
import type { SenderContext } from '@/api/outbox/resource';
import {
  buildPagedQuery,
  type Page,
  type PagedQueryOptions,
  updateCachedLists,
} from '@/api/paged-list';
import type { components } from '@/api/schema';

export type Quote = components['schemas']['Quote'];
export type QuoteSummary = components['schemas']['QuoteSummary'];

export const quoteKeys = {
  all: ['quotes'],
  lists: ['quotes', 'list'],
  list: (leadId?: string) => ['quotes', 'list', leadId ?? null],
  detail: (id: string) => ['quotes', 'detail', id],
  salesSummary: ['quotes', 'sales-summary'],
  customerLists: ['quotes', 'customer-list'],
  customerList: (customerId: string) => ['quotes', 'customer-list', customerId],
};

export function buildQuoteListQuery(
  client: ApiClient,
  leadId?: string,
): PagedQueryOptions<QuoteSummary> {
  return {
    ...(leadId ? PERSISTED : PINNED),
    ...buildPagedQuery(quoteKeys.list(leadId), (cursor) =>
      readData(client.GET('/quotes', { params: { query: { lead_id: leadId, cursor } } })),
    ),
  };
}

export function buildQuoteQuery(client: ApiClient, id: string): UseQueryOptions<Quote> {
  return {
    ...PERSISTED,
    queryKey: quoteKeys.detail(id),
    queryFn: () =>
      readData(client.GET('/quotes/{quote_id}', { params: { path: { quote_id: id } } })),
  };
}

/** Stores the first page of the list and each of its quotes that is missing or has changed. */
export async function prefetchQuotes({ client, queryClient }: SenderContext): Promise<void> {
  await queryClient.prefetchInfiniteQuery(buildQuoteListQuery(client));

  const list = queryClient.getQueryData<InfiniteData<Page<QuoteSummary>>>(quoteKeys.list());
  const outdatedQuotes = (list?.pages[0]?.items ?? []).filter(
    ({ id, updated_at }) =>
      queryClient.getQueryData<Quote>(quoteKeys.detail(id))?.updated_at !== updated_at,
  );

  await Promise.all(
    outdatedQuotes.map(({ id }) => queryClient.prefetchQuery(buildQuoteQuery(client, id))),
  );
}

export function summarizeQuote({ snapshot, ...fields }: Quote): QuoteSummary {
  return {
    ...fields,
    type: snapshot.type,
    size_w: snapshot.size_w,
    net_pln: snapshot.net_pln,
    needs_individual_design: snapshot.individual_design_reason !== null,
  };
}

/** Returns whether `quote` belongs in the list of `leadId`; without one, the list has every quote. */
export function isQuoteInList(quote: Pick<Quote, 'lead_id'>, leadId: unknown): boolean {
  return !leadId || quote.lead_id === leadId;
}

function invalidateDerivedQueries(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: quoteKeys.salesSummary });
  void queryClient.invalidateQueries({ queryKey: quoteKeys.customerLists });
}

/** Puts the server's answer to a write into the detail query and every list. */
export async function cacheQuote(
  { client, queryClient }: SenderContext,
  quote: Quote,
): Promise<void> {
  await queryClient.cancelQueries({ queryKey: quoteKeys.detail(quote.id) });
  setCachedData(queryClient, buildQuoteQuery(client, quote.id), quote);

  await updateCachedLists(queryClient, quoteKeys.lists, quote.id, ([, , leadId]) =>
    isQuoteInList(quote, leadId) ? summarizeQuote(quote) : null,
  );
  invalidateDerivedQueries(queryClient);
}

export async function removeCachedQuote(queryClient: QueryClient, id: string): Promise<void> {
  queryClient.removeQueries({ queryKey: quoteKeys.detail(id) });

  await updateCachedLists(queryClient, quoteKeys.lists, id, () => null);
  invalidateDerivedQueries(queryClient);
}
