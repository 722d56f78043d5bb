import { buildCartLine, buildPricingRule, buildReward } from '../../../tests/support/builders';
import { getRewardProgress, getUnusedRewardAmount } from './loyalty';
import { calculateTotals } from '../pricing/pricing';

const REWARDS = [
  buildReward({ id: 'large', pointsCost: 200 }),
  buildReward({ id: 'small', pointsCost: 50 }),
];

test.each([
  [40, 'small', 10, 0.8],
  [50, 'large', 150, 0.25],
  [-10, 'small', 60, 0],
])('with %i points the next reward is %s, %i points away', (points, id, missing, fraction) => {
  const progress = getRewardProgress({ id: 'c', name: 'Maya', loyaltyPoints: points }, REWARDS);

  expect(progress).toMatchObject({ nextReward: { id }, missingPoints: missing, fraction });
});

test('has no next reward when every reward is affordable', () => {
  expect(getRewardProgress({ id: 'c', name: 'Maya', loyaltyPoints: 200 }, REWARDS)).toBeNull();
});

test('counts as unused what exceeds the discounted lines, whatever the fees and tax', () => {
  const lines = [buildCartLine({ unitPrice: 400, taxRate: 0.2 })];
  const rules = [
    buildPricingRule({ id: 'discount', value: 25 }),
    buildPricingRule({ id: 'fee', kind: 'delivery_fee', mode: 'fixed', value: 450 }),
  ];
  const reward = buildReward({ value: 500 });

  expect(getUnusedRewardAmount(reward, lines, calculateTotals({ lines, rules, reward }))).toBe(200);
});

test('counts nothing as unused when the order covers the reward', () => {
  const lines = [buildCartLine({ unitPrice: 501 })];
  const totals = calculateTotals({ lines, rules: [] });

  expect(getUnusedRewardAmount(buildReward({ value: 500 }), lines, totals)).toBe(0);
});

test('counts as unused what only an exempt line could take', () => {
  const lines = [
    buildCartLine({ unitPrice: 100 }),
    buildCartLine({ id: 'exempt', unitPrice: 2_000, isExemptFromRules: true }),
  ];
  const reward = buildReward({ value: 500 });
  const totals = calculateTotals({ lines, rules: [], reward });

  expect(getUnusedRewardAmount(reward, lines, totals)).toBe(400);
});
