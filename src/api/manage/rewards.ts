import type { UseQueryResult } from '@tanstack/react-query';

import type { RewardFields } from '@/core/manage/reward-form';

import type { PagedList } from '../paged-list';
import type { components } from '../schema';
import { useStaffList, useStaffRecord, useStaffWrite } from './staff-data';

export type Reward = components['schemas']['Reward'];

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

interface RewardActions {
  createReward(id: string, fields: RewardFields): Promise<unknown>;
  /** `reward` is the record that the form was opened with. */
  updateReward(reward: Reward, fields: RewardFields): Promise<unknown>;
}

export function useRewardActions(): RewardActions {
  const write = useStaffWrite();

  return {
    createReward: (id, fields) =>
      write((client) => client.POST('/staff/rewards', { body: { id, ...fields } })),
    updateReward: (reward, fields) =>
      write((client) =>
        client.PUT('/staff/rewards/{reward_id}', {
          params: { path: { reward_id: reward.id } },
          // Sending an unedited stock would undo the orders placed while the form was open.
          body: { ...fields, stock: fields.stock === reward.stock ? null : fields.stock },
        }),
      ),
  };
}
