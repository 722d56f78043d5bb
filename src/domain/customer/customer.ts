import { z } from 'zod';
import { amountSchema } from '../money/money';
import { idSchema } from '../primitives';

export const customerSchema = z.object({
  id: idSchema,
  name: z.string(),
  phone: z.string().nullish(),
  cardNumber: z.string().nullish(),
  loyaltyPoints: z.int(),
});

export type Customer = z.infer<typeof customerSchema>;

export const loyaltyRewardSchema = z.object({
  id: idSchema,
  name: z.string(),
  pointsCost: z.int().min(0),
  value: amountSchema,
});

export type LoyaltyReward = z.infer<typeof loyaltyRewardSchema>;

export function canAffordReward(customer: Customer, reward: LoyaltyReward): boolean {
  return customer.loyaltyPoints >= reward.pointsCost;
}
