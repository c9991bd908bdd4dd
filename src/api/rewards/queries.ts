import type { QueryClient, UseQueryOptions } from '@tanstack/react-query';

import { type ApiClient, readData } from '@/api/http/client';
import { PROFILE_KEY } from '@/api/profile/queries';
import { REFERRALS_KEY } from '@/api/referrals/hooks';
import type { components } from '@/api/schema';

type Schemas = components['schemas'];

export type Reward = Schemas['Reward'];
export type Redemption = Schemas['Redemption'];
export type RedemptionStatus = Schemas['RedemptionStatus'];
export type PointsEntry = Schemas['PointsEntry'];

export const rewardKeys = {
  all: ['rewards'],
  store: ['rewards', 'store'],
  detail: (id: string) => ['rewards', 'detail', id],
  pointsHistory: ['rewards', 'points-history'],
  ownRedemptions: ['rewards', 'own-redemptions'],
  staffRedemptions: (status: RedemptionStatus) => ['rewards', 'staff-redemptions', status],
  redemption: (id: string) => ['rewards', 'redemption', id],
};

export function buildRedemptionQuery(client: ApiClient, id: string): UseQueryOptions<Redemption> {
  return {
    queryKey: rewardKeys.redemption(id),
    queryFn: () =>
      readData(
        client.GET('/redemptions/{redemption_id}', { params: { path: { redemption_id: id } } }),
      ),
  };
}

/** Refetches the balance together with everything that explains it or depends on it. */
export async function refreshRewardData(queryClient: QueryClient): Promise<void> {
  await Promise.all(
    [PROFILE_KEY, REFERRALS_KEY, rewardKeys.all].map((queryKey) =>
      queryClient.invalidateQueries({ queryKey }),
    ),
  );
}
