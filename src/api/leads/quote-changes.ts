import { useCallback } from 'react';

import { usePendingEntities } from '@/api/outbox/hooks';
import type { PendingEntity, WithSync } from '@/api/outbox/pending-entities';
import type { Quote } from '@/api/quotes/queries';

import { type LeadPayload, leadResource, quoteStatusResource } from './outbox-resources';

type QuoteFields = WithSync<Pick<Quote, 'id' | 'lead_id' | 'lead_name' | 'lead_city' | 'status'>>;

function getLeadFields(entity: PendingEntity<LeadPayload> | undefined): Partial<QuoteFields> {
  if (entity?.payload) {
    return { lead_name: entity.payload.name, lead_city: entity.payload.city };
  }

  const isDeleted = entity?.sync.status === 'pending';

  return isDeleted ? { lead_id: null, lead_name: null, lead_city: null } : {};
}

/** Returns a function that shows a quote with the unsent changes to its lead and its status. */
export function useApplySalesChanges(): <Row extends QuoteFields>(quote: Row) => Row {
  const leads = usePendingEntities(leadResource);
  const statuses = usePendingEntities(quoteStatusResource);

  return useCallback(
    (quote) => {
      const status = statuses.find((entity) => entity.id === quote.id);

      return {
        ...quote,
        ...getLeadFields(leads.find((entity) => entity.id === quote.lead_id)),
        ...(status && { ...status.payload, sync: status.sync }),
      };
    },
    [leads, statuses],
  );
}
