import { formatCount } from '../../utils/formatCount';
import { getFirstName } from '../../utils/getFirstName';
import { useAttachedCustomer } from './useAttachedCustomer';

export interface RewardOffer {
  /** "Maya has 2 rewards" */
  summary: string;
  actionLabel: string;
  openDialog(): void;
}

/** Returns null unless the attached customer has a reward to redeem, or has redeemed one. */
export function useRewardOffer(openDialog: () => void): RewardOffer | null {
  const attached = useAttachedCustomer();
  if (attached?.redeemedReward) {
    const summary = `${attached.redeemedReward.name} redeemed`;
    return { summary, actionLabel: 'Rewards', openDialog };
  }
  if (!attached || attached.affordableRewards.length === 0) {
    return null;
  }
  const firstName = getFirstName(attached.name);
  const summary = `${firstName} has ${formatCount(attached.affordableRewards.length, 'reward')}`;
  return { summary, actionLabel: 'Redeem', openDialog };
}
