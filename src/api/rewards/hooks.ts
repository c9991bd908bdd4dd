import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { PERSISTED } from '@/api/cache/persistence';
import { setCachedData } from '@/api/cache/set-cached-data';
import { readData } from '@/api/http/client';
import { buildPagedQuery, type PagedList, usePagedList } from '@/api/paged-list';
import type { components } from '@/api/schema';
import { useAccount } from '@/api/session/account';

import {
  buildRedemptionQuery,
  type PointsEntry,
  type Redemption,
  type RedemptionStatus,
  refreshRewardData,
  type Reward,
  rewardKeys,
} from './queries';

export function useRewards(): PagedList<Reward> {
  const { client } = useAccount();

  return usePagedList(
    buildPagedQuery(rewardKeys.store, (cursor) =>
      readData(client.GET('/rewards', { params: { query: { cursor } } })),
    ),
  );
}

export function useReward(id: string): UseQueryResult<Reward> {
  const { client } = useAccount();

  return useQuery({
    queryKey: rewardKeys.detail(id),
    queryFn: () =>
      readData(client.GET('/rewards/{reward_id}', { params: { path: { reward_id: id } } })),
  });
}

export function usePointsHistory(): PagedList<PointsEntry> {
  const { client } = useAccount();

  return usePagedList({
    ...buildPagedQuery(rewardKeys.pointsHistory, (cursor) =>
      readData(client.GET('/points/history', { params: { query: { cursor } } })),
    ),
    ...PERSISTED,
  });
}

export function useRedemptions(): PagedList<Redemption> {
  const { client } = useAccount();

  return usePagedList({
    ...buildPagedQuery(rewardKeys.ownRedemptions, (cursor) =>
      readData(client.GET('/redemptions', { params: { query: { cursor } } })),
    ),
    ...PERSISTED,
  });
}

export function useStaffRedemptions(status: RedemptionStatus): PagedList<Redemption> {
  const { client } = useAccount();

  return usePagedList(
    buildPagedQuery(rewardKeys.staffRedemptions(status), (cursor) =>
      readData(client.GET('/staff/redemptions', { params: { query: { status, cursor } } })),
    ),
  );
}

export function useRedemption(id: string): UseQueryResult<Redemption> {
  return useQuery(buildRedemptionQuery(useAccount().client, id));
}

type RedemptionActions = {
  /** Safe to repeat with the same `body.id`. */
  redeemReward(body: components['schemas']['RedemptionCreate']): Promise<void>;
  cancelRedemption(id: string): Promise<void>;
  shipRedemption(id: string): Promise<void>;
};

export function useRedemptionActions(): RedemptionActions {
  const { client, queryClient } = useAccount();

  async function applyResponse(response: Promise<Redemption>): Promise<void> {
    try {
      const redemption = await response;

      setCachedData(queryClient, buildRedemptionQuery(client, redemption.id), redemption);
    } finally {
      // A refusal means that the cost, stock, balance or status on the screen is stale.
      void refreshRewardData(queryClient);
    }
  }

  function postAction(
    path: '/redemptions/{redemption_id}/cancel' | '/staff/redemptions/{redemption_id}/ship',
    id: string,
  ): Promise<void> {
    return applyResponse(readData(client.POST(path, { params: { path: { redemption_id: id } } })));
  }

  return {
    redeemReward: (body) => applyResponse(readData(client.POST('/redemptions', { body }))),
    cancelRedemption: (id) => postAction('/redemptions/{redemption_id}/cancel', id),
    shipRedemption: (id) => postAction('/staff/redemptions/{redemption_id}/ship', id),
  };
}
