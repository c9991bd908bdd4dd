import type { UseQueryResult } from '@tanstack/react-query';

import type { PagedList } from '@/api/paged-list';
import type { Reward } from '@/api/rewards/queries';
import type { components } from '@/api/schema';
import type { RewardFields } from '@/core/manage/reward-form';

import { useStaffList, useStaffRecord, useStaffWrite } from './staff-data';

export function useStaffRewards(): PagedList<Reward> {
  return useStaffList(['rewards'], (client, cursor) =>
    client.GET('/staff/rewards', { params: { query: { cursor } } }),
  );
}

export function useStaffReward(id: string): UseQueryResult<Reward> {
  return useStaffRecord(['reward', id], (client) =>
    client.GET('/rewards/{reward_id}', { params: { path: { reward_id: id } } }),
  );
}

type RewardActions = {
  createReward(id: string, fields: RewardFields): Promise<unknown>;
  /** `reward` is the record that the form was opened with. */
  updateReward(reward: Reward, fields: RewardFields): Promise<unknown>;
};

export function useRewardActions(): RewardActions {
  const write = useStaffWrite();

  function putReward(id: string, body: components['schemas']['RewardUpdate']): Promise<unknown> {
    return write((client) =>
      client.PUT('/staff/rewards/{reward_id}', { params: { path: { reward_id: id } }, body }),
    );
  }

  return {
    async createReward(id, fields) {
      await write((client) => client.POST('/staff/rewards', { body: { id, ...fields } }));
      // A retry after a lost response stores nothing, and the form may have been edited since.
      await putReward(id, fields);
    },
    // Sending an unedited stock would undo the orders placed while the form was open.
    updateReward: ({ id, stock }, fields) =>
      putReward(id, { ...fields, stock: fields.stock === stock ? null : fields.stock }),
  };
}
