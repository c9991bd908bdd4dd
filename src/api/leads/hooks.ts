import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';

import { isErrorKind } from '@/api/http/api-error';
import { usePendingEntities } from '@/api/outbox/hooks';
import {
  mergeRow,
  mergeRows,
  type PendingEntity,
  type WithSync,
} from '@/api/outbox/pending-entities';
import { buildDeleteChange, buildSaveChange } from '@/api/outbox/resource';
import { type PagedList, usePagedList } from '@/api/paged-list';
import { useQuotes } from '@/api/quotes/hooks';
import type { RecordState } from '@/api/record-state';
import { useAccount } from '@/api/session/account';

import { type LeadPayload, leadResource } from './outbox-resources';
import {
  ALL_LEADS,
  buildLeadListQuery,
  buildLeadQuery,
  isLeadInList,
  type Lead,
  type LeadListParams,
} from './queries';

type LeadResult = RecordState & {
  /** Null while it loads, after an error, and once it is deleted. */
  lead: WithSync<Lead> | null;
};

function buildLocalLead(
  salesId: string,
  payload: LeadPayload,
  { id, enqueuedAt }: PendingEntity,
  row: Lead | undefined,
): Lead {
  return {
    id,
    sales_id: salesId,
    sales_name: null,
    is_contact_request: false,
    is_awaiting_contact: false,
    quote_count: 0,
    created_at: enqueuedAt,
    ...row,
    ...payload,
    updated_at: enqueuedAt,
  };
}

/**
 * Leads, newest first and including the unsent ones. A search runs on the stored leads, and asks
 * the server too if it has more.
 */
export function useLeads(params: Partial<LeadListParams> = {}): PagedList<WithSync<Lead>> {
  const { filter, search } = { ...ALL_LEADS, ...params };
  const account = useAccount();
  const entities = usePendingEntities(leadResource);

  const storedList = usePagedList(buildLeadListQuery(account.client, { filter, search: '' }));
  const serverSearch = storedList.hasNextPage ? search.trim() : '';
  const searchList = usePagedList(
    buildLeadListQuery(account.client, { filter, search: serverSearch }),
  );
  const list = searchList.isLoading || searchList.error ? storedList : searchList;

  const items = useMemo(
    () =>
      mergeRows(list.items, entities, (...parts) => buildLocalLead(account.id, ...parts)).filter(
        (lead) => isLeadInList(lead, filter, search),
      ),
    [list.items, entities, account.id, filter, search],
  );

  function refreshLeads(): void {
    account.outbox.sendNow();
    list.refresh();
  }

  return { ...list, items, isLoading: searchList.isLoading, refresh: refreshLeads };
}

/** Works offline for an unsent lead and for any lead in the stored list. */
export function useLead(id: string): LeadResult {
  const account = useAccount();
  const entity = usePendingEntities(leadResource).find((candidate) => candidate.id === id);
  const { items } = usePagedList(buildLeadListQuery(account.client, ALL_LEADS));
  const { data, error, isFetching, refetch } = useQuery({
    ...buildLeadQuery(account.client, id),
    enabled: entity === undefined || entity.action === 'update',
  });

  const listedRow = items.find((lead) => lead.id === id);
  const isListedRowNewer =
    !data || (listedRow && Date.parse(listedRow.updated_at) > Date.parse(data.updated_at));
  const newestRow = isListedRowNewer ? listedRow : data;

  // A refusal means that the lead was deleted or reassigned, so the cached copies are void.
  const row = isErrorKind(error, 'refused') ? undefined : newestRow;
  const lead = mergeRow(row, entity, (...parts) => buildLocalLead(account.id, ...parts));

  return { lead, isLoading: !lead && isFetching, error: lead ? null : error, refresh: refetch };
}

/** Until the server answers, and offline, the lead's quotes are taken from the stored quote list. */
export function useLeadQuotes(leadId: string): ReturnType<typeof useQuotes> {
  const leadQuotes = useQuotes({ leadId });
  const storedQuotes = useQuotes().items.filter((quote) => quote.lead_id === leadId);

  if (leadQuotes.isLoading || leadQuotes.error) {
    return { ...leadQuotes, items: storedQuotes, error: null };
  }

  return leadQuotes;
}

/** Returns a function that creates a lead, or edits the lead `id`, and resolves with its ID. */
export function useSaveLead(): (payload: LeadPayload, id?: string) => Promise<string> {
  const { outbox } = useAccount();

  return async (payload, id) => {
    const leadId = id ?? randomUUID();

    await outbox.enqueue(buildSaveChange(leadResource, id ? 'update' : 'create', leadId, payload));

    return leadId;
  };
}

export function useDeleteLead(): (id: string) => Promise<void> {
  const { outbox } = useAccount();

  return (id) => outbox.enqueue(buildDeleteChange(leadResource, id));
}
