import { getQuickCashAmounts } from './quickCashAmounts';

test.each([
  [3_280, [3_500, 4_000, 5_000]],
  [2_280, [2_500, 3_000, 4_000]],
  [215, [500, 1_000, 2_000]],
  [1_980, [2_000, 5_000, 10_000]],
])('rounds %i cents up to %j', (amountDue, expected) => {
  expect(getQuickCashAmounts(amountDue)).toEqual(expected);
});

test('omits the amount that Exact already offers', () => {
  expect(getQuickCashAmounts(2_000)).toEqual([5_000, 10_000, 20_000]);
});

test('offers nothing above the largest tender', () => {
  expect(getQuickCashAmounts(99_999_999)).toEqual([]);
});
