import { readData } from '@/api/http/client';
import type { PagedList } from '@/api/paged-list';
import type { components } from '@/api/schema';

import { useStaffList, useStaffWrite } from './staff-data';

type Schemas = components['schemas'];

export type AccountSummary = Schemas['AccountSummary'];
export type OpenInvite = Schemas['OpenInvite'];
export type IssuedInvite = Schemas['IssuedInvite'];

export function useAccounts(filter: {
  role: Schemas['Role'] | undefined;
  search: string;
}): PagedList<AccountSummary> {
  return useStaffList(['accounts', filter], (client, cursor) =>
    client.GET('/staff/accounts', { params: { query: { ...filter, cursor } } }),
  );
}

export function useInvites(): PagedList<OpenInvite> {
  return useStaffList(['invites'], (client, cursor) =>
    client.GET('/staff/invites', { params: { query: { cursor } } }),
  );
}

type AccessActions = {
  setAccountDisabled(id: string, isDisabled: boolean): Promise<unknown>;
  createInvite(invite: Schemas['InviteCreate']): Promise<IssuedInvite>;
  revokeInvite(id: string): Promise<unknown>;
};

export function useAccessActions(): AccessActions {
  const write = useStaffWrite();

  return {
    setAccountDisabled: (id, isDisabled) =>
      write((client) =>
        client.PUT('/staff/accounts/{account_id}/status', {
          params: { path: { account_id: id } },
          body: { is_disabled: isDisabled },
        }),
      ),
    createInvite: (body) => write((client) => readData(client.POST('/staff/invites', { body }))),
    revokeInvite: (id) =>
      write((client) =>
        client.DELETE('/staff/invites/{invite_id}', { params: { path: { invite_id: id } } }),
      ),
  };
}
