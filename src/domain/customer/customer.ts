import type { Cents } from '../money/money';

export interface Customer {
  id: string;
  name: string;
  phone?: string | null;
  cardNumber?: string | null;
  loyaltyPoints: number;
}

/** What a cashier enters for a new customer. */
export interface CustomerEnrollment {
  name: string;
  phone: string;
  cardNumber?: string;
}

export interface LoyaltyReward {
  id: string;
  name: string;
  pointsCost: number;
  value: Cents;
}

export function canAffordReward(customer: Customer, reward: LoyaltyReward): boolean {
  return customer.loyaltyPoints >= reward.pointsCost;
}
