import type { QueryClient } from '@tanstack/react-query';

import { hasErrorCode } from '@/api/http/api-error';
import { readData } from '@/api/http/client';
import { cacheQuoteAndRefreshLeads } from '@/api/leads/queries';
import { getEntityKey } from '@/api/outbox/item';
import { ignoreDeletedError, type OutboxResource } from '@/api/outbox/resource';

import { type Quote, quoteKeys, removeCachedQuote } from './queries';

/** The lead's name and city are not sent. They label the quote while it waits. */
export type QuotePayload = Pick<
  Quote,
  'lead_id' | 'lead_name' | 'lead_city' | 'status' | 'snapshot'
>;

/** Rethrows `error`. A `quote_locked` refusal shows that the cached status is out of date. */
function refreshLockedQuote(queryClient: QueryClient, error: unknown): never {
  if (hasErrorCode(error, 'quote_locked')) {
    void queryClient.invalidateQueries({ queryKey: quoteKeys.all });
  }

  throw error;
}

export const quoteResource: OutboxResource<QuotePayload> = {
  name: 'quote',

  getDependencyKeys: ({ lead_id }) =>
    lead_id ? [getEntityKey({ resource: 'lead', entityId: lead_id })] : [],

  async sendCreate(context, id, { lead_id, status, snapshot }) {
    const body = { id, lead_id, status, snapshot };

    await readData(context.client.POST('/quotes', { body })).then(
      (quote) => cacheQuoteAndRefreshLeads(context, quote),
      ignoreDeletedError,
    );
  },

  async sendUpdate(context, id, { lead_id, status, snapshot }) {
    const request = context.client.PUT('/quotes/{quote_id}', {
      params: { path: { quote_id: id } },
      body: { lead_id, status, snapshot },
    });

    await readData(request).then(
      (quote) => cacheQuoteAndRefreshLeads(context, quote),
      (error: unknown) => refreshLockedQuote(context.queryClient, error),
    );
  },

  async sendDelete({ client, queryClient }, id) {
    await client
      .DELETE('/quotes/{quote_id}', { params: { path: { quote_id: id } } })
      .catch((error: unknown) => refreshLockedQuote(queryClient, error));
    await removeCachedQuote(queryClient, id);
  },
};
