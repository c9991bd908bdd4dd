import { z } from 'zod';

import type { components } from '@/api/schema';
import { createIntegerField } from '@/core/input/fields';
import { createLocalizedTextField, toLocalizedValues } from '@/core/manage/localized-text';

export const rewardSchema = z.object({
  name: createLocalizedTextField({ max: 80, isRequired: true }),
  description: createLocalizedTextField({ max: 500, isRequired: false }),
  image_key: z.string().nullable(),
  points_cost: createIntegerField({ min: 1, max: 1_000_000 }),
  stock: createIntegerField({ min: 0, max: 100_000 }),
  active: z.boolean(),
});

export type RewardValues = z.input<typeof rewardSchema>;
export type RewardFields = z.output<typeof rewardSchema>;

export function toRewardValues(reward: components['schemas']['Reward'] | null): RewardValues {
  return {
    name: toLocalizedValues(reward?.name),
    description: toLocalizedValues(reward?.description),
    image_key: reward?.image_key ?? null,
    points_cost: String(reward?.points_cost ?? ''),
    stock: String(reward?.stock ?? ''),
    active: reward?.active ?? true,
  };
}
