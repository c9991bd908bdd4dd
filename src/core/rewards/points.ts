/** What the server credits for a referral that ends in a contract. */
export const REFERRAL_POINTS = 500;

export type RedeemBlocker =
  { reason: 'out_of_stock' } | { reason: 'missing_points'; missingPoints: number };

/** Returns null if `reward` can be redeemed with `pointsBalance`. */
export function findRedeemBlocker(
  reward: { points_cost: number; stock: number },
  pointsBalance: number,
): RedeemBlocker | null {
  if (reward.stock === 0) return { reason: 'out_of_stock' };

  const missingPoints = reward.points_cost - pointsBalance;
  return missingPoints > 0 ? { reason: 'missing_points', missingPoints } : null;
}
