import type { Line } from '../cart/cart';
import { sumAmounts, type Cents } from '../money/money';
import { getRuleSubtotal } from '../pricing/getRuleSubtotal';
import type { CartTotals } from '../pricing/pricing';
import { canAffordReward, type Customer, type LoyaltyReward } from './customer';

export interface RewardProgress {
  nextReward: LoyaltyReward;
  missingPoints: number;
  /** From 0 to 1. */
  fraction: number;
}

export function sortRewards(rewards: readonly LoyaltyReward[]): LoyaltyReward[] {
  return [...rewards].sort((a, b) => a.pointsCost - b.pointsCost);
}

export function getMissingPoints(customer: Customer, reward: LoyaltyReward): number {
  return Math.max(0, reward.pointsCost - customer.loyaltyPoints);
}

/** Returns the progress to the cheapest unaffordable reward, or null if there is none. */
export function getRewardProgress(
  customer: Customer,
  rewards: readonly LoyaltyReward[],
): RewardProgress | null {
  const nextReward = sortRewards(rewards).find(reward => !canAffordReward(customer, reward));
  if (!nextReward) {
    return null;
  }
  return {
    nextReward,
    missingPoints: getMissingPoints(customer, nextReward),
    fraction: customer.loyaltyPoints > 0 ? customer.loyaltyPoints / nextReward.pointsCost : 0,
  };
}

/** Returns the part of `reward` that exceeds what the discounts leave of the lines that it applies to. */
export function getUnusedRewardAmount(
  reward: LoyaltyReward,
  lines: readonly Line[],
  { adjustments }: CartTotals,
): Cents {
  const discounts = adjustments.filter(({ kind }) => kind === 'discount');
  const netTotal = getRuleSubtotal(lines) - sumAmounts(discounts.map(({ amount }) => amount));
  return Math.max(0, reward.value - netTotal);
}
