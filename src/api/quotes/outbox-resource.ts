import { readData } from '@/api/http/client';
import { getEntityKey } from '@/api/outbox/item';
import { ignoreDeletedError, type OutboxResource } from '@/api/outbox/resource';

import { cacheQuote, type Quote, removeCachedQuote } from './queries';

/** The lead's name and city are not sent. They label the quote while it waits. */
export type QuotePayload = Pick<
  Quote,
  'lead_id' | 'lead_name' | 'lead_city' | 'status' | 'snapshot'
>;

export const quoteResource: OutboxResource<QuotePayload> = {
  name: 'quote',

  getDependencyKeys: ({ lead_id }) =>
    lead_id ? [getEntityKey({ resource: 'lead', entityId: lead_id })] : [],

  async sendCreate(context, id, { lead_id, status, snapshot }) {
    const body = { id, lead_id, status, snapshot };

    await readData(context.client.POST('/quotes', { body })).then(
      (quote) => cacheQuote(context, quote),
      ignoreDeletedError,
    );
  },

  async sendUpdate(context, id, { lead_id, status, snapshot }) {
    const request = context.client.PUT('/quotes/{quote_id}', {
      params: { path: { quote_id: id } },
      body: { lead_id, status, snapshot },
    });

    await cacheQuote(context, await readData(request));
  },

  async sendDelete({ client, queryClient }, id) {
    await client.DELETE('/quotes/{quote_id}', { params: { path: { quote_id: id } } });
    await removeCachedQuote(queryClient, id);
  },
};
