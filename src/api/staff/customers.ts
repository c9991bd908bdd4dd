import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import { PERSISTED } from '@/api/cache/persistence';
import { setCachedData } from '@/api/cache/set-cached-data';
import { type ApiClient, readData } from '@/api/http/client';
import { buildPagedQuery, type PagedList, usePagedList } from '@/api/paged-list';
import { buildQuoteQuery, type Quote, quoteKeys, type QuoteSummary } from '@/api/quotes/queries';
import type { components } from '@/api/schema';
import { useAccount } from '@/api/session/account';
import { buildTicketListQuery } from '@/api/tickets/queries';
import type { TicketSummary } from '@/core/tickets/types';

export type Customer = components['schemas']['Customer'];
export type CustomerDetails = components['schemas']['PersonalDetails'];

export const customerKeys = {
  all: ['staff', 'customers'],
  lists: ['staff', 'customers', 'list'],
  list: (search: string) => ['staff', 'customers', 'list', search],
  detail: (id: string) => ['staff', 'customers', 'detail', id],
};

function buildCustomerQuery(client: ApiClient, id: string): UseQueryOptions<Customer> {
  return {
    ...PERSISTED,
    queryKey: customerKeys.detail(id),
    queryFn: () =>
      readData(
        client.GET('/staff/customers/{customer_id}', { params: { path: { customer_id: id } } }),
      ),
  };
}

export function useCustomers(search: string): PagedList<Customer> {
  const { client } = useAccount();

  return usePagedList({
    ...(search === '' && PERSISTED),
    ...buildPagedQuery(customerKeys.list(search), (cursor) =>
      readData(client.GET('/staff/customers', { params: { query: { search, cursor } } })),
    ),
  });
}

export function useCustomer(id: string): UseQueryResult<Customer> {
  return useQuery(buildCustomerQuery(useAccount().client, id));
}

export function useCustomerTickets(id: string): PagedList<TicketSummary> {
  return usePagedList(buildTicketListQuery(useAccount().client, id));
}

export function useCustomerQuotes(id: string): PagedList<QuoteSummary> {
  const { client } = useAccount();

  return usePagedList(
    buildPagedQuery(quoteKeys.customerList(id), (cursor) =>
      readData(
        client.GET('/staff/customers/{customer_id}/quotes', {
          params: { path: { customer_id: id }, query: { cursor } },
        }),
      ),
    ),
  );
}

export function useFetchQuote(): (id: string) => Promise<Quote> {
  const { client, queryClient } = useAccount();

  return (id) => queryClient.fetchQuery(buildQuoteQuery(client, id));
}

/** Returns a function that creates the account. The server mails its owner a sign-in link. */
export function useCreateCustomer(): (details: CustomerDetails) => Promise<Customer> {
  const { client, queryClient } = useAccount();

  return async (body) => {
    const customer = await readData(client.POST('/staff/customers', { body }));

    setCachedData(queryClient, buildCustomerQuery(client, customer.id), customer);
    void queryClient.invalidateQueries({ queryKey: customerKeys.lists });

    return customer;
  };
}
