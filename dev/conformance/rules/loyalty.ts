import { randomUUID } from 'node:crypto';
import { expect } from 'expect';
import { saleSchema } from '../../../src/api/schemas/sales';
import type { Customer, LoyaltyReward } from '../../../src/domain/customer/customer';
import { findCustomer, readCustomer } from '../client/customers';
import type { Register } from '../client/register';
import { isSuccess, readBody, sendConcurrently } from '../client/responses';
import {
  buildSale,
  buildUntaxedFields,
  expectRejection,
  recordSale,
  sendSale,
  type SaleAttempt,
} from '../client/sales';
import { requirePrecondition, type RuleGroup } from '../rule';

function getCheapestReward({ catalog }: Register): LoyaltyReward {
  const [reward] = [...catalog.loyaltyRewards].sort((a, b) => a.pointsCost - b.pointsCost);
  return requirePrecondition(reward, 'a loyalty reward');
}

/** The fields of a sale that `reward` pays in full. */
function buildRewardFields(
  register: Register,
  reward: LoyaltyReward,
  customer?: Customer,
): Partial<SaleAttempt> {
  const fields = buildUntaxedFields(register, reward.value, reward.value);
  return { ...fields, reward, customerId: customer?.id };
}

function findCustomerWithPoints(
  register: Register,
  min: number,
  max = Infinity,
): Promise<Customer> {
  return findCustomer(
    register,
    `a customer with ${min} to ${max} points`,
    ({ loyaltyPoints }) => loyaltyPoints >= min && loyaltyPoints <= max,
  );
}

export const loyaltyRules: RuleGroup = {
  name: 'Loyalty',
  rules: [
    {
      name: 'a repeated attempt spends and earns points once',
      quote: 'update the points',
      async check({ register }) {
        const reward = getCheapestReward(register);
        const customer = await findCustomerWithPoints(register, reward.pointsCost);
        const totals = buildUntaxedFields(register, reward.value + 10_000, reward.value);
        const attempt = buildSale(register, { ...totals, reward, customerId: customer.id });
        const { pointsEarned } = await recordSale(register, attempt);
        await recordSale(register, attempt);
        const { loyaltyPoints } = await readCustomer(register, customer.id);
        expect(loyaltyPoints).toBe(customer.loyaltyPoints - reward.pointsCost + pointsEarned);
      },
    },
    {
      name: 'rejects a reward that costs more than the balance, whatever its snapshot says',
      quote: "The balance is below the reward's cost",
      async check({ register }) {
        const reward = getCheapestReward(register);
        const customer = await findCustomerWithPoints(register, 0, reward.pointsCost - 1);
        const fields = buildRewardFields(register, { ...reward, pointsCost: 0 }, customer);
        await expectRejection(register, fields, 409, 'insufficient_points');
      },
    },
    {
      name: 'concurrent sales do not spend the same points',
      quote: "The balance is below the reward's cost",
      async check({ register }) {
        const reward = getCheapestReward(register);
        const { pointsCost } = reward;
        const customer = await findCustomerWithPoints(register, pointsCost, 2 * pointsCost - 1);
        const responses = await sendConcurrently(() =>
          sendSale(register, buildSale(register, buildRewardFields(register, reward, customer))),
        );
        const sales = responses.filter(isSuccess).map(response => readBody(response, saleSchema));
        const expectedPoints = sales.reduce(
          (points, { pointsEarned }) => points - pointsCost + pointsEarned,
          customer.loyaltyPoints,
        );
        expect(sales.length).toBeGreaterThan(0);
        expect(expectedPoints).toBeGreaterThanOrEqual(0);
        expect((await readCustomer(register, customer.id)).loyaltyPoints).toBe(expectedPoints);
      },
    },
    {
      name: 'rejects a reward without a customer',
      quote: 'The id is unknown, or a reward has no customer',
      async check({ register }) {
        const fields = buildRewardFields(register, getCheapestReward(register));
        await expectRejection(register, fields, 422, 'unknown_customer');
      },
    },
    {
      name: 'rejects an unknown reward',
      quote: 'It was withdrawn',
      async check({ register }) {
        const reward = { id: randomUUID(), name: 'Unknown', pointsCost: 0, value: 500 };
        const fields = buildRewardFields(register, reward, await findCustomer(register));
        await expectRejection(register, fields, 409, 'reward_unavailable');
      },
    },
  ],
};
