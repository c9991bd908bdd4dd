import { PERSISTED } from '@/api/cache/persistence';
import { readData } from '@/api/http/client';
import { buildPagedQuery, type PagedList, updateCachedLists, usePagedList } from '@/api/paged-list';
import type { components } from '@/api/schema';
import { useAccount } from '@/api/session/account';

type Schemas = components['schemas'];

export type Referral = Schemas['Referral'];
export type StaffReferral = Schemas['StaffReferral'];
export type ReferralStatus = Schemas['ReferralStatus'];
export type NextReferralStatus = Schemas['ReferralStatusChange']['status'];

export const REFERRALS_KEY = ['referrals'];

const OWN_REFERRALS_KEY = [...REFERRALS_KEY, 'own'];
const STAFF_REFERRALS_KEY = [...REFERRALS_KEY, 'staff'];

export function useReferrals(): PagedList<Referral> {
  const { client } = useAccount();

  return usePagedList({
    ...buildPagedQuery(OWN_REFERRALS_KEY, (cursor) =>
      readData(client.GET('/referrals', { params: { query: { cursor } } })),
    ),
    ...PERSISTED,
  });
}

export function useCreateReferral(): (body: Schemas['ReferralCreate']) => Promise<void> {
  const { client, queryClient } = useAccount();

  return async (body) => {
    const referral = await readData(client.POST('/referrals', { body }));

    await updateCachedLists(queryClient, OWN_REFERRALS_KEY, referral.id, () => referral);
  };
}

export function useStaffReferrals(status: ReferralStatus): PagedList<StaffReferral> {
  const { client } = useAccount();

  return usePagedList(
    buildPagedQuery([...STAFF_REFERRALS_KEY, status], (cursor) =>
      readData(client.GET('/staff/referrals', { params: { query: { status, cursor } } })),
    ),
  );
}

export function useSetReferralStatus(): (id: string, status: NextReferralStatus) => Promise<void> {
  const { client, queryClient } = useAccount();

  return async (id, status) => {
    try {
      await client.PUT('/staff/referrals/{referral_id}/status', {
        params: { path: { referral_id: id } },
        body: { status },
      });
    } finally {
      // A refusal usually means that a colleague has changed the referral.
      await queryClient.invalidateQueries({ queryKey: STAFF_REFERRALS_KEY });
    }
  };
}
