import type { UseQueryOptions } from '@tanstack/react-query';

import { PERSISTED, PINNED } from '@/api/cache/persistence';
import { setCachedData } from '@/api/cache/set-cached-data';
import { type ApiClient, readData } from '@/api/http/client';
import type { SenderContext } from '@/api/outbox/resource';
import { buildPagedQuery, type PagedQueryOptions, updateCachedLists } from '@/api/paged-list';
import type { Ticket, TicketSummary } from '@/core/tickets/types';

/** Every write and every live event invalidates all keys under `all`. */
export const ticketKeys = {
  all: ['tickets'],
  lists: ['tickets', 'list'],
  list: (customerId?: string) => ['tickets', 'list', customerId ?? null],
  detail: (id: string) => ['tickets', 'detail', id],
};

/** Without `customerId`, the user's own. */
export function buildTicketListQuery(
  client: ApiClient,
  customerId?: string,
): PagedQueryOptions<TicketSummary> {
  return {
    ...(customerId ? PERSISTED : PINNED),
    ...buildPagedQuery(ticketKeys.list(customerId), (cursor) =>
      readData(client.GET('/tickets', { params: { query: { customer_id: customerId, cursor } } })),
    ),
  };
}

export function buildTicketQuery(client: ApiClient, id: string): UseQueryOptions<Ticket> {
  return {
    ...PERSISTED,
    queryKey: ticketKeys.detail(id),
    queryFn: () =>
      readData(client.GET('/tickets/{ticket_id}', { params: { path: { ticket_id: id } } })),
  };
}

function summarizeTicket(ticket: Ticket): TicketSummary {
  const { description, customer, installation, attachments, events, ...summary } = ticket;

  return summary;
}

/** Puts the server's answer to a write into the detail query and the customer's lists. */
export async function cacheTicket(
  { client, queryClient }: SenderContext,
  ticket: Ticket,
): Promise<void> {
  await queryClient.cancelQueries({ queryKey: ticketKeys.detail(ticket.id) });
  setCachedData(queryClient, buildTicketQuery(client, ticket.id), ticket);

  await updateCachedLists(queryClient, ticketKeys.lists, ticket.id, ([, , customerId]) =>
    !customerId || customerId === ticket.customer?.id ? summarizeTicket(ticket) : null,
  );

  // The answer can be older than a change that arrived while it was on its way.
  void queryClient.invalidateQueries({ queryKey: ticketKeys.all }, { cancelRefetch: false });
}
