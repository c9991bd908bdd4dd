import { readData } from '@/api/http/client';
import { getEntityKey } from '@/api/outbox/item';
import { ignoreDeletedError, type OutboxResource } from '@/api/outbox/resource';
import { cacheQuote, type Quote } from '@/api/quotes/queries';
import type { components } from '@/api/schema';

import { cacheLead, cacheQuoteAndRefreshLeads, removeCachedLead } from './queries';

export type LeadPayload = components['schemas']['LeadUpdate'];
export type ContactRequest = Required<components['schemas']['ContactRequestCreate']>;

export const leadResource: OutboxResource<LeadPayload> = {
  name: 'lead',

  async sendCreate(context, id, payload) {
    const body = { id, ...payload };

    await readData(context.client.POST('/leads', { body })).then(
      (lead) => cacheLead(context, lead),
      ignoreDeletedError,
    );
  },

  async sendUpdate(context, id, body) {
    const params = { path: { lead_id: id } };

    await cacheLead(
      context,
      await readData(context.client.PUT('/leads/{lead_id}', { params, body })),
    );
  },

  async sendDelete({ client, queryClient }, id) {
    await client.DELETE('/leads/{lead_id}', { params: { path: { lead_id: id } } });
    await removeCachedLead(queryClient, id);
  },
};

/** Its ID is the quote's, so a quote has at most one. */
export const contactRequestResource: OutboxResource<{ quoteId: string; body: ContactRequest }> = {
  name: 'contact_request',

  getParentKey: ({ quoteId }) => getEntityKey({ resource: 'quote', entityId: quoteId }),

  async sendCreate(context, id, { body }) {
    const request = context.client.POST('/quotes/{quote_id}/contact-request', {
      params: { path: { quote_id: id } },
      body,
    });

    await cacheQuote(context, await readData(request));
  },
};

/** The status of someone else's quote, under the quote's ID. An owner saves it with the quote. */
export const quoteStatusResource: OutboxResource<Pick<Quote, 'status'>> = {
  name: 'quote_status',

  async sendUpdate(context, id, body) {
    const request = context.client.PUT('/quotes/{quote_id}/status', {
      params: { path: { quote_id: id } },
      body,
    });

    await cacheQuoteAndRefreshLeads(context, await readData(request));
  },
};
