import { readData } from '@/api/http/client';
import { buildPagedQuery, type PagedList, usePagedList } from '@/api/paged-list';
import type { components } from '@/api/schema';
import { useAccount } from '@/api/session/account';

import { cacheLead } from './queries';

export type Salesperson = components['schemas']['Salesperson'];

export function useSalespeople(): PagedList<Salesperson> {
  const { client } = useAccount();

  return usePagedList(
    buildPagedQuery(['salespeople'], (cursor) =>
      readData(client.GET('/staff/salespeople', { params: { query: { cursor } } })),
    ),
  );
}

/** Returns a function that hands a lead and its quotes to a salesperson. It needs a connection. */
export function useAssignLead(): (leadId: string, salesId: string) => Promise<void> {
  const account = useAccount();

  return async (leadId, salesId) => {
    const request = account.client.PUT('/staff/leads/{lead_id}/assignment', {
      params: { path: { lead_id: leadId } },
      body: { sales_id: salesId },
    });

    await cacheLead(account, await readData(request));
  };
}
