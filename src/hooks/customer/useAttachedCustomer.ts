import { skipToken } from '@reduxjs/toolkit/query';
import { useGetCustomerQuery } from '../../api/customersApi';
import { canAffordReward, type Customer, type LoyaltyReward } from '../../domain/customer/customer';
import { selectRedeemedReward } from '../../store/selectors/cartSelectors';
import { selectCart } from '../../store/slices/cartsSlice';
import { selectLoyaltyRewards } from '../../store/slices/catalogSlice';
import { useAppSelector } from '../app/reduxHooks';

export interface AttachedCustomer {
  /** From the cart, so it is known offline too. */
  name: string;
  /** Null until the server has sent the customer's record and points. */
  customer: Customer | null;
  affordableRewards: LoyaltyReward[];
  redeemedReward: LoyaltyReward | null;
}

/** Returns null when the current cart has no customer. */
export function useAttachedCustomer(): AttachedCustomer | null {
  const customerId = useAppSelector(state => selectCart(state).customerId);
  const customerName = useAppSelector(state => selectCart(state).customerName);
  const rewards = useAppSelector(selectLoyaltyRewards);
  const redeemedReward = useAppSelector(state => selectRedeemedReward(state));
  const { customer } = useGetCustomerQuery(customerId ?? skipToken, {
    selectFromResult: ({ currentData }) => ({ customer: currentData ?? null }),
  });

  if (!customerId) {
    return null;
  }
  return {
    name: customer?.name ?? customerName ?? 'Customer',
    customer,
    affordableRewards: rewards.filter(reward => customer && canAffordReward(customer, reward)),
    redeemedReward,
  };
}
