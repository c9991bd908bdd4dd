import { randomUUID } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';

import type { components } from '@/api/schema';

import { queryDatabase } from './database';
import { expectData, generatePhone, type TestUser } from './users';

type Schemas = components['schemas'];

export function referFriend(
  customer: TestUser,
  overrides: Partial<Schemas['ReferralCreate']> = {},
): Promise<Schemas['Referral']> {
  const body = { friend_name: 'Ewa Nowak', friend_phone: generatePhone(), ...overrides };

  return expectData(customer.api.POST('/referrals', { body: { ...body, consent: true } }));
}

export async function confirmReferral(staff: TestUser, referralId: string): Promise<void> {
  await expectData(
    staff.api.PUT('/staff/referrals/{referral_id}/status', {
      params: { path: { referral_id: referralId } },
      body: { status: 'contracted' },
    }),
  );
}

/** For a balance that referrals of 500 points cannot produce. It writes no ledger row. */
export async function setPointsBalance(customer: TestUser, points: number): Promise<void> {
  await queryDatabase('UPDATE profiles SET points_balance = $1 WHERE id = $2', [
    points,
    customer.profile.id,
  ]);
}

/** The demo store's cheapest reward, which costs 500 points. */
export async function fetchCheapestReward(user: TestUser): Promise<Schemas['Reward']> {
  const [reward] = (await expectData(user.api.GET('/rewards'))).items;

  if (reward === undefined) throw new Error('GET /rewards returned no reward');
  return reward;
}

/** Call it before each redemption, so that a long-lived stack never runs out. */
export async function restockReward(rewardId: string): Promise<void> {
  await queryDatabase('UPDATE rewards SET stock = stock + 1 WHERE id = $1', [rewardId]);
}

export async function redeemCheapestReward(customer: TestUser): Promise<Schemas['Redemption']> {
  const reward = await fetchCheapestReward(customer);
  const body = {
    id: randomUUID(),
    reward_id: reward.id,
    points: reward.points_cost,
    address: 'Lipowa 8/2\n95-100 Zgierz',
  };

  await restockReward(reward.id);
  return expectData(customer.api.POST('/redemptions', { body }));
}

/** The staff queues list the oldest first, and parallel tests fill them. */
export async function moveToFrontOfQueue(
  table: 'referrals' | 'redemptions',
  id: string,
): Promise<void> {
  await queryDatabase(
    `UPDATE ${table} SET created_at = (SELECT min(created_at) - interval '1 minute' FROM ${table})
     WHERE id = $1`,
    [id],
  );
}

export function getBalance(page: Page, points: number): Locator {
  return page.getByRole('group', { name: `Your points: ${points}`, exact: true });
}
