import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';

import { isErrorKind } from '@/api/http/api-error';
import { useApplySalesChanges } from '@/api/leads/quote-changes';
import { usePendingEntities } from '@/api/outbox/hooks';
import {
  mergeRow,
  mergeRows,
  type PendingEntity,
  type WithSync,
} from '@/api/outbox/pending-entities';
import { buildDeleteChange, buildSaveChange } from '@/api/outbox/resource';
import { type PagedList, usePagedList } from '@/api/paged-list';
import type { RecordState } from '@/api/record-state';
import { useAccount } from '@/api/session/account';

import { type QuotePayload, quoteResource } from './outbox-resource';
import {
  buildQuoteListQuery,
  buildQuoteQuery,
  isQuoteInList,
  type Quote,
  type QuoteSummary,
  summarizeQuote,
} from './queries';

/** With an `id`, the whole content of an existing quote; without one, a new quote, stored as `newId` if given. */
export type QuoteInput =
  | (QuotePayload & { id: string })
  | (Partial<QuotePayload> & Pick<QuotePayload, 'snapshot'> & { id?: undefined; newId?: string });

type QuoteResult = RecordState & {
  /** Null while it loads, after an error, and once it is deleted. */
  quote: WithSync<Quote> | null;
};

function buildLocalQuote(
  ownerId: string,
  payload: QuotePayload,
  { id, enqueuedAt }: PendingEntity,
  row: Quote | QuoteSummary | undefined,
): Quote {
  return {
    ...payload,
    id,
    owner_id: row?.owner_id ?? ownerId,
    contact_requested_at: row?.contact_requested_at ?? null,
    created_at: row?.created_at ?? enqueuedAt,
    updated_at: enqueuedAt,
  };
}

/** The user's quotes, or those of one lead, newest first and including the unsent ones. */
export function useQuotes({ leadId }: { leadId?: string } = {}): PagedList<WithSync<QuoteSummary>> {
  const account = useAccount();
  const list = usePagedList(buildQuoteListQuery(account.client, leadId));
  const entities = usePendingEntities(quoteResource);
  const applySalesChanges = useApplySalesChanges();

  const items = useMemo(
    () =>
      mergeRows(list.items, entities, (payload, entity, row) =>
        summarizeQuote(buildLocalQuote(account.id, payload, entity, row)),
      )
        .map(applySalesChanges)
        .filter((quote) => isQuoteInList(quote, leadId)),
    [list.items, entities, account.id, leadId, applySalesChanges],
  );

  function refreshQuotes(): void {
    account.outbox.sendNow();
    list.refresh();
  }

  return { ...list, items, refresh: refreshQuotes };
}

/** Works offline for an unsent quote, the newest page, and any quote opened on this phone. */
export function useQuote(id: string, { isOnServer = true } = {}): QuoteResult {
  const account = useAccount();
  const entity = usePendingEntities(quoteResource).find((candidate) => candidate.id === id);
  const applySalesChanges = useApplySalesChanges();
  const { data, error, isFetching, refetch } = useQuery({
    ...buildQuoteQuery(account.client, id),
    enabled: isOnServer && (entity === undefined || entity.action === 'update'),
  });

  // A refusal means that the quote was deleted or reassigned, so the cached copy is void.
  const row = isErrorKind(error, 'refused') ? undefined : data;
  const quote = useMemo(() => {
    const mergedRow = mergeRow(row, entity, (...parts) => buildLocalQuote(account.id, ...parts));

    return mergedRow && applySalesChanges(mergedRow);
  }, [row, entity, account.id, applySalesChanges]);

  return { quote, isLoading: !quote && isFetching, error: quote ? null : error, refresh: refetch };
}

/** Returns a function that resolves with the quote's ID once the quote is on disk. */
export function useSaveQuote(): (input: QuoteInput) => Promise<string> {
  const { outbox } = useAccount();

  return async (input) => {
    const {
      lead_id = null,
      lead_name = null,
      lead_city = null,
      status = 'draft',
      snapshot,
    } = input;
    const payload = { lead_id, lead_name, lead_city, status, snapshot };
    const id = input.id === undefined ? (input.newId ?? randomUUID()) : input.id;

    await outbox.enqueue(
      buildSaveChange(quoteResource, input.id ? 'update' : 'create', id, payload),
    );

    return id;
  };
}

/** Returns a function that resolves once the deletion is on disk. */
export function useDeleteQuote(): (id: string) => Promise<void> {
  const { outbox } = useAccount();

  return (id) => outbox.enqueue(buildDeleteChange(quoteResource, id));
}
