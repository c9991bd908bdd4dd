import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { PINNED } from '@/api/cache/persistence';
import { readData } from '@/api/http/client';
import { usePendingEntities } from '@/api/outbox/hooks';
import { SYNCED, type SyncState } from '@/api/outbox/item';
import { buildSaveChange } from '@/api/outbox/resource';
import { type OpenQuote, useQuoteEditor } from '@/api/quotes/open-quote';
import { type Quote, quoteKeys } from '@/api/quotes/queries';
import type { components } from '@/api/schema';
import { useAccount } from '@/api/session/account';

import {
  type ContactRequest,
  contactRequestResource,
  quoteStatusResource,
} from './outbox-resources';
import type { Lead } from './queries';

/** The state of the quote's contact request; null if there is none. */
export function useContactRequestState({ id, saved }: OpenQuote): SyncState | null {
  const entity = usePendingEntities(contactRequestResource).find((request) => request.id === id);

  return saved?.contact_requested_at ? SYNCED : (entity?.sync ?? null);
}

/** Returns a function that saves the quote and queues its contact request. */
export function useRequestContact(quote: OpenQuote): (request: ContactRequest) => Promise<void> {
  const { outbox } = useAccount();
  const { saveQuote } = useQuoteEditor(quote);

  return async (body) => {
    if (!quote.saved) await saveQuote();

    await outbox.enqueue(
      buildSaveChange(contactRequestResource, 'create', quote.id, { quoteId: quote.id, body }),
    );
  };
}

/** Returns a function that saves the quote with `lead`. */
export function useAssignQuote(
  quote: OpenQuote,
): (lead: Pick<Lead, 'id' | 'name' | 'city'>) => Promise<void> {
  const { saveQuote } = useQuoteEditor(quote);

  return ({ id, name, city }) => saveQuote({ lead_id: id, lead_name: name, lead_city: city });
}

export function useSetQuoteStatus(quote: OpenQuote): (status: Quote['status']) => Promise<void> {
  const { outbox } = useAccount();
  const { saveQuote } = useQuoteEditor(quote);

  return (status) =>
    quote.isOwn
      ? saveQuote({ status })
      : outbox.enqueue(buildSaveChange(quoteStatusResource, 'update', quote.id, { status }));
}

export function useSalesSummary(): UseQueryResult<components['schemas']['SalesSummary']> {
  const { client } = useAccount();

  return useQuery({
    ...PINNED,
    queryKey: quoteKeys.salesSummary,
    queryFn: () => readData(client.GET('/sales/summary')),
  });
}
